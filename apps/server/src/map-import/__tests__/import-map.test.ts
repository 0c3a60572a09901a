import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { createAsciiMap } from '../../../test/ascii-map.ts';
import { importTestMap, startTestServer } from '../../../test/test-server.ts';
import { runWithDatabaseLock } from '../../database/data-source.ts';
import { DatasetService } from '../../datasets/dataset.service.ts';
import { fetchRoutes, formatPath } from '../../routing/__tests__/route-helpers.ts';

const map = createAsciiMap(
  `
  a---b---c---d
      p`,
  { ways: { abcd: {} }, nodes: { p: { amenity: 'pharmacy', name: 'Pharmacie du Pont' } } },
);
let server;

beforeAll(async () => void (server = await startTestServer({ mapFiles: [map.builder] })));
afterAll(() => server?.stop());

async function writeMapFile(name, content) {
  const file = join(server.environment.temporaryDirectory, name);
  await writeFile(file, content);
  return file;
}

async function getStorageState() {
  return {
    datasets: await server.dataSource.query(
      "SELECT id, state FROM datasets WHERE state <> 'deleted'",
    ),
    tables: await server.dataSource.query('SHOW TABLES'),
    directories: await readdir(server.environment.variables.MAP_DATA_DIRECTORY),
  };
}

test.each([
  ['an empty file', '', 'the file is empty'],
  [
    'a file that ends late',
    `<osm>${'<node id="1" lat="47" lon="2"/>'.repeat(5000)}<no`,
    'truncated',
  ],
  [
    'a map without roads',
    '<osm><node id="1" lat="47" lon="2"><tag k="place" v="town"/><tag k="name" v="A"/></node></osm>',
    'no road',
  ],
])(
  '%s leaves the live map as it was, and nothing behind',
  async (_name, content, expectedMessage) => {
    const expectedState = await getStorageState();
    await expect(
      importTestMap(server.environment, [await writeMapFile('bad.osm', content)]),
    ).rejects.toThrow(expectedMessage);
    expect(await getStorageState()).toEqual(expectedState);
    expect(await fetchRoutes(server, map.points.a, map.points.d)).toHaveLength(1);
  },
);

test('a second import is refused while one runs', () =>
  runWithDatabaseLock(server.dataSource, 'map import', 0, () =>
    expect(importTestMap(server.environment, [map.builder])).rejects.toThrow(
      'Another map import is in progress',
    ),
  ));

test('overlapping, clipped extracts give one place and a route across the seam', async () => {
  const formatNode = (letter, version = 1, tags = '') =>
    `<node id="${map.nodeIds[letter]}" version="${version}" lat="${map.points[letter].lat}" lon="${map.points[letter].lng}">${tags}</node>`;
  const writeExtract = (letters, version, name) =>
    writeMapFile(
      `${letters}.osm`,
      `<osm>
        ${[...letters].map((letter) => formatNode(letter)).join('')}
        ${formatNode('p', version, `<tag k="amenity" v="pharmacy"/><tag k="name" v="${name}"/>`)}
        <way id="1">${[1, 2, 3, 4, 900].map((id) => `<nd ref="${id}"/>`).join('')}<tag k="highway" v="primary"/></way>
        <relation id="1"><member type="way" ref="901" role="outer"/><tag k="type" v="multipolygon"/><tag k="building" v="yes"/></relation>
        <relation id="2">
          <member type="way" ref="1" role="from"/><member type="node" ref="900" role="via"/><member type="way" ref="902" role="to"/>
          <tag k="type" v="restriction"/><tag k="restriction" v="only_left_turn"/>
        </relation>
      </osm>`,
    );

  const { counts } = await importTestMap(server.environment, [
    await writeExtract('abc', 1, 'Ancien nom'),
    await writeExtract('bcd', 2, 'Nouveau nom'),
  ]);
  await server.application.get(DatasetService).refreshDataset();

  const [route] = await fetchRoutes(server, map.points.a, map.points.d);
  const { places } = await server.client.fetchBody('GET', '/places', {
    query: { ...map.points.a, category: 'pharmacy' },
  });
  expect(counts.roads).toBe(1);
  expect(formatPath(map, route)).toBe('abcd');
  expect(places).toMatchObject([{ name: 'Nouveau nom' }]);
});
