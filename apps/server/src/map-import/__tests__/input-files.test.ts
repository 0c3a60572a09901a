import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';

import { inspectInputFile, sortInputFiles } from '../osm/input-files.ts';
import { MapFileError } from '../osm/map-file-error.ts';
import { mergePbfFiles } from '../osm/merge-elements.ts';
import { compareElements } from '../osm/osm-elements.ts';
import { PbfWriter } from '../osm/pbf-writer.ts';
import { createTemporaryDirectory } from './temporary-directory.ts';

let directory;
beforeEach(() => void (directory = createTemporaryDirectory()));

function writeFile(content) {
  const file = join(directory, randomUUID());
  writeFileSync(file, content);
  return file;
}

function writePbfFile(elements) {
  const writer = new PbfWriter(join(directory, randomUUID()));
  for (const element of elements) writer.addElement(element);
  writer.flushElements();
  return writer.file;
}

async function readElements(...files) {
  const inputs = await Promise.all(files.map(inspectInputFile));
  const elements = [];
  for await (const batch of mergePbfFiles(await sortInputFiles(inputs, directory, () => {})))
    elements.push(...batch);
  return elements;
}

function createNode(id, version = 1) {
  return { type: 'node', id, version, tags: {}, lat: 47, lng: 2 };
}

describe('PBF', () => {
  const id = fc.integer({ min: 1, max: 2 ** 40 });
  const text = fc.string({ unit: 'grapheme', maxLength: 8 });
  const createDegrees = (max) =>
    fc.integer({ min: -max * 1e7, max: max * 1e7 }).map((value) => value / 1e7);
  const createElement = (type, fields) =>
    fc.record({
      type: fc.constant(type),
      id,
      version: fc.nat(),
      tags: fc.dictionary(
        text.map((key) => `k${key}`),
        text,
      ),
      ...fields,
    });
  const element = fc.oneof(
    createElement('node', { lat: createDegrees(90), lng: createDegrees(180) }),
    createElement('way', { nodeIds: fc.array(id) }),
    createElement('relation', {
      members: fc.array(
        fc.record({ type: fc.constantFrom('node', 'way', 'relation'), id, role: text }),
      ),
    }),
  );

  test('written elements are read back unchanged', () =>
    fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(element, { minLength: 1, selector: ({ type, id }) => type + id }),
        async (elements) => {
          elements.sort(compareElements);
          expect(await readElements(writePbfFile(elements))).toEqual(elements);
        },
      ),
      { seed: 1, numRuns: 40 },
    ));

  // Written with: osmium cat elements.osm -f pbf,<options>
  test.each([
    ['add_metadata=version+timestamp', 'partial-metadata.osm.pbf'],
    ['pbf_dense_nodes=false,pbf_compression=none', 'sparse-uncompressed.osm.pbf'],
  ])("osmium's output with %s equals its XML input", async (_options, fileName) => {
    const readFixture = (name) => readElements(join(import.meta.dirname, 'fixtures', name));
    const expected = await readFixture('elements.osm');
    expect(expected).toHaveLength(4);
    expect(await readFixture(fileName)).toEqual(expected);
  });

  test('a file truncated at any byte is refused', async () => {
    const content = readFileSync(writePbfFile([createNode(1), createNode(2)]));
    for (let length = 0; length < content.length; length++) {
      await expect(inspectInputFile(writeFile(content.subarray(0, length)))).rejects.toThrow(
        MapFileError,
      );
    }
  });

  test('a corrupt block is refused', async () => {
    const content = readFileSync(writePbfFile([createNode(1)]));
    content[content.length - 8] ^= 0xff;
    await expect(readElements(writeFile(content))).rejects.toThrow(
      /the block at byte \d+ is unreadable/,
    );
  });

  test('a file that is wrongly declared sorted is refused', async () => {
    await expect(readElements(writePbfFile([createNode(2), createNode(1)]))).rejects.toThrow(
      'node 1 is out of order',
    );
  });
});

describe('merging', () => {
  test('interleaved files yield each element once, in order and in its newest version', async () => {
    const ids = Array.from({ length: 15_000 }, (_, index) => index + 1);
    const versions = [2, 5, 3];
    const files = versions.map((version) =>
      writePbfFile(ids.filter((id) => id % version === 0).map((id) => createNode(id, version))),
    );
    const expected = ids.flatMap((id) => {
      const version = [5, 3, 2].find((candidate) => id % candidate === 0);
      return version ? [`${id}v${version}`] : [];
    });
    expect((await readElements(...files)).map(({ id, version }) => `${id}v${version}`)).toEqual(
      expected,
    );
  });

  test('of two copies without a version, the unclipped one is kept', async () => {
    const clipped = writeFile('<osm><way id="1"><nd ref="1"/><nd ref="2"/></way></osm>');
    const complete = writeFile(
      '<osm><way id="1"><nd ref="1"/><nd ref="2"/><nd ref="3"/></way></osm>',
    );
    expect(await readElements(clipped, complete)).toMatchObject([{ nodeIds: [1, 2, 3] }]);
    expect(await readElements(complete, clipped)).toMatchObject([{ nodeIds: [1, 2, 3] }]);
  });

  test("editors' files are sorted, lose deleted elements, and keep their negative ids apart", async () => {
    const content = `\uFEFF<?xml version='1.0'?><osm generator='JOSM'>
      <way id='-1' action='modify'><nd ref='-1'/><nd ref='7'/><tag k='name' v='A &amp; B'/></way>
      <node id='-1' lat='47' lon='2'/><node id='8' action='delete' lat='47' lon='2'/>
      <node id='7' lat='47.1' lon='2'/></osm>`;
    const [shared, first, second, ...ways] = await readElements(
      writeFile(content),
      writeFile(content),
    );
    expect(shared.id).toBe(7);
    expect(ways).toMatchObject([
      { type: 'way', nodeIds: [first.id, 7], tags: { name: 'A & B' } },
      { type: 'way', nodeIds: [second.id, 7] },
    ]);
  });
});

test.each([
  ['', 'the file is empty'],
  ['lat,lng\n47,2\n', 'neither an .osm.pbf nor an uncompressed .osm file'],
  [gzipSync('<osm/>'), 'neither an .osm.pbf nor an uncompressed .osm file'],
  ['<html><body>Not found</body></html>', 'expected the root element <osm>, found <html>'],
  ['<osm version="0.6"></osm>', 'it holds no map data'],
  ['<osm><node id="1" lat="47" lon="2"/><node id="2', 'the XML is truncated or malformed'],
  ['<osm>\n<node id="1" lat="147" lon="2"/></osm>', 'line 2 has the invalid lat "147"'],
])('a bad file is refused with its reason (%#)', async (content, expectedReason) => {
  await expect(readElements(writeFile(content))).rejects.toThrow(expectedReason);
});

test('a missing file and a directory are refused', async () => {
  await expect(readElements(join(directory, 'missing.osm'))).rejects.toThrow(
    'the file does not exist',
  );
  await expect(readElements(directory)).rejects.toThrow('it is a directory');
});
