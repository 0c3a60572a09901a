import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { execa } from 'execa';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createAsciiMap } from '../../apps/server/test/ascii-map.ts';
import { REPOSITORY_DIRECTORY } from '../../dev/server-process.ts';
import { startTemporaryServer, writeMapFiles } from '../../dev/temporary-server.ts';

const { builder, points } = createAsciiMap('a-----b', { ways: { ab: {} } });
let server;

beforeAll(async () => void (server = await startTemporaryServer({ mapFiles: [builder] })));
afterAll(() => server?.stop());

function startCommand(name, ...commandArguments) {
  const script = join(REPOSITORY_DIRECTORY, `apps/server/dist/commands/${name}.js`);
  return execa(process.execPath, [script, ...commandArguments], {
    env: server.environment.variables,
    reject: false,
  });
}

async function fetchDatasetId() {
  const { routes } = await server.client.fetchBody('POST', '/routes', {
    body: { origin: points.a, destination: points.b },
  });
  return routes[0].edges.datasetId;
}

test('map:import reports a wrong file in one line, and fails', async () => {
  const file = join(server.environment.temporaryDirectory, 'notes.osm.pbf');
  await writeFile(file, 'notes');
  expect(await startCommand('import-map', file)).toMatchObject({
    exitCode: 1,
    stderr: `Cannot import ${file}: it is neither an .osm.pbf nor an uncompressed .osm file.`,
  });
});

test('a killed import leaves the old map serving, the next one cleans up, and map:rollback returns', async () => {
  const listDirectories = () => readdir(server.environment.variables.MAP_DATA_DIRECTORY);
  const [file] = await writeMapFiles(server.environment, [builder]);
  const oldId = await fetchDatasetId();

  const killedImport = startCommand('import-map', file);
  killedImport.stdout.on(
    'data',
    (text) => text.includes('Read 100%') && killedImport.kill('SIGKILL'),
  );
  expect((await killedImport).signal).toBe('SIGKILL');
  expect((await listDirectories()).length).toBeGreaterThan(1);
  expect(await fetchDatasetId()).toBe(oldId);

  const { stdout } = await startCommand('import-map', file);
  const newId = /Imported dataset (\w+)/.exec(stdout)[1];
  expect(stdout).toMatch(/Read 100%: 2 nodes, 1 ways[^]+ 1 {2}roads\n/);
  expect((await listDirectories()).sort()).toEqual([oldId, newId].sort());
  await expect.poll(fetchDatasetId).toBe(newId);

  expect((await startCommand('roll-back-map')).stdout).toContain(oldId);
  await expect.poll(fetchDatasetId).toBe(oldId);
});
