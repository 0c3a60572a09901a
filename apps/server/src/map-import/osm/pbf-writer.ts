import { appendFileSync, writeFileSync } from 'node:fs';
import { constants, deflateSync } from 'node:zlib';

import Pbf from 'pbf';

import {
  OSM_TYPES,
  type OsmElement,
  type OsmNode,
  type OsmRelation,
  type OsmWay,
  toFixedPoint,
} from './osm-elements.ts';
import { REQUIRED_PBF_FEATURES, SORTED_PBF_FEATURE } from './pbf-reader.ts';

// The field numbers in this file are those of fileformat.proto and osmformat.proto.

/** A merge holds one block of each of its files in memory. */
const BLOCK_ELEMENT_COUNT = 2000;

/** Writes an `.osm.pbf` file. Elements must be added in the order of `compareElements`. */
export class PbfWriter {
  private elements: OsmElement[] = [];

  constructor(readonly file: string) {
    const header = new Pbf();
    for (const feature of REQUIRED_PBF_FEATURES) header.writeStringField(4, feature);
    header.writeStringField(5, SORTED_PBF_FEATURE);
    writeFileSync(file, encodeFileBlock('OSMHeader', header.finish()));
  }

  addElement(element: OsmElement): void {
    if (this.elements.length === BLOCK_ELEMENT_COUNT || element.type !== this.elements[0]?.type) {
      this.flushElements();
    }
    this.elements.push(element);
  }

  flushElements(): void {
    if (this.elements.length === 0) return;
    appendFileSync(this.file, encodeFileBlock('OSMData', encodePrimitiveBlock(this.elements)));
    this.elements = [];
  }
}

export function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => (index === 0 ? value : value - values[index - 1]!));
}

function encodeFileBlock(type: string, data: Uint8Array): Buffer {
  const blob = new Pbf();
  blob.writeVarintField(2, data.length);
  blob.writeBytesField(3, deflateSync(data, { level: constants.Z_BEST_SPEED }));
  const header = new Pbf();
  header.writeStringField(1, type);
  header.writeVarintField(3, blob.pos);
  const headerSize = Buffer.alloc(4);
  headerSize.writeUInt32BE(header.pos);
  return Buffer.concat([headerSize, header.finish(), blob.finish()]);
}

type GetStringIndex = (text: string) => number;

/** All of `elements` have the same type. */
function encodePrimitiveBlock(elements: OsmElement[]): Uint8Array {
  const stringIndexes = new Map<string, number>();
  const getStringIndex: GetStringIndex = (text) => {
    if (!stringIndexes.has(text)) stringIndexes.set(text, stringIndexes.size + 1);
    return stringIndexes.get(text)!;
  };

  const group = new Pbf();
  const nodes = elements.filter((element) => element.type === 'node');
  if (nodes.length > 0)
    group.writeMessage(2, () => writeDenseNodes(group, nodes, getStringIndex), null);
  for (const element of elements) {
    if (element.type === 'node') continue;
    group.writeMessage(
      element.type === 'way' ? 3 : 4,
      () => writeElement(group, element, getStringIndex),
      null,
    );
  }

  const block = new Pbf();
  // The format reserves string 0 as a delimiter.
  const strings = ['', ...stringIndexes.keys()];
  // `writeStringField` corrupts characters above U+1FFFF.
  block.writeMessage(
    1,
    () => strings.forEach((text) => block.writeBytesField(1, Buffer.from(text))),
    null,
  );
  block.writeBytesField(2, group.finish());
  return block.finish();
}

function writeDenseNodes(pbf: Pbf, nodes: OsmNode[], getStringIndex: GetStringIndex): void {
  const tagIndexes: number[] = [];
  for (const { tags } of nodes) {
    for (const key in tags) tagIndexes.push(getStringIndex(key), getStringIndex(tags[key]!));
    tagIndexes.push(0);
  }
  const versions = nodes.map(({ version = 0 }) => version);
  pbf.writePackedSVarint(1, encodeDeltas(nodes.map(({ id }) => id)));
  pbf.writeMessage(5, () => pbf.writePackedVarint(1, versions), null);
  pbf.writePackedSVarint(8, encodeDeltas(nodes.map(({ lat }) => toFixedPoint(lat))));
  pbf.writePackedSVarint(9, encodeDeltas(nodes.map(({ lng }) => toFixedPoint(lng))));
  pbf.writePackedVarint(10, tagIndexes);
}

function writeElement(
  pbf: Pbf,
  element: OsmWay | OsmRelation,
  getStringIndex: GetStringIndex,
): void {
  pbf.writeVarintField(1, element.id);
  pbf.writePackedVarint(2, Object.keys(element.tags).map(getStringIndex));
  pbf.writePackedVarint(3, Object.values(element.tags).map(getStringIndex));
  pbf.writeMessage(4, () => pbf.writeVarintField(1, element.version ?? 0), null);
  if (element.type === 'way') {
    pbf.writePackedSVarint(8, encodeDeltas(element.nodeIds));
    return;
  }
  const roleIndexes = element.members.map(({ role }) => getStringIndex(role));
  const typeCodes = element.members.map(({ type }) => OSM_TYPES.indexOf(type));
  pbf.writePackedVarint(8, roleIndexes);
  pbf.writePackedSVarint(9, encodeDeltas(element.members.map(({ id }) => id)));
  pbf.writePackedVarint(10, typeCodes);
}
