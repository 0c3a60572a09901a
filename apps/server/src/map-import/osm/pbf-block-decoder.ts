import Pbf from 'pbf';

import { NO_TAGS, OSM_TYPES, type OsmElement, type OsmTags, type OsmType } from './osm-elements.ts';

// The field numbers in this file are those of osmformat.proto.

const NANODEGREES_PER_DEGREE = 1e9;
const DENSE_NODES_FIELD = 2;
const TYPE_BY_GROUP_FIELD: Record<number, OsmType> = { 1: 'node', 3: 'way', 4: 'relation' };

/** Decodes a `PrimitiveBlock`. Of the metadata, of which public extracts keep only a part, it reads the version. */
export function decodePrimitiveBlock(data: Uint8Array): OsmElement[] {
  return new BlockDecoder(data).elements;
}

class BlockDecoder {
  readonly elements: OsmElement[] = [];
  private readonly strings: string[] = [];
  private granularity = 100;
  private latOffset = 0;
  private lngOffset = 0;

  constructor(data: Uint8Array) {
    const pbf = new Pbf(data);
    const groups: Pbf[] = [];
    pbf.readFields((field) => {
      // `Buffer` returns flat strings, whereas `readString` concatenates the characters of short ones.
      if (field === 1)
        pbf.readMessage(() => this.strings.push(Buffer.from(pbf.readBytes()).toString()), null);
      else if (field === 2) groups.push(new Pbf(pbf.readBytes()));
      else if (field === 17) this.granularity = pbf.readVarint();
      else if (field === 19) this.latOffset = pbf.readVarint(true);
      else if (field === 20) this.lngOffset = pbf.readVarint(true);
    }, null);

    for (const group of groups) {
      group.readFields((field) => {
        const type = TYPE_BY_GROUP_FIELD[field];
        if (type) this.elements.push(this.readElement(group, type));
        else if (field === DENSE_NODES_FIELD) this.readDenseNodes(group);
      }, null);
    }
  }

  private readElement(pbf: Pbf, type: OsmType): OsmElement {
    const keys: number[] = [];
    const values: number[] = [];
    const references: number[] = [];
    const roles: number[] = [];
    const memberTypes: number[] = [];
    let id = 0;
    let lat = 0;
    let lng = 0;
    let version: number | undefined;
    pbf.readMessage((field) => {
      if (field === 1) id = type === 'node' ? pbf.readSVarint() : pbf.readVarint(true);
      else if (field === 2) pbf.readPackedVarint(keys);
      else if (field === 3) pbf.readPackedVarint(values);
      else if (field === 4) version = readVersions(pbf)[0];
      else if (type === 'node' && field === 8)
        lat = this.toDegrees(pbf.readSVarint(), this.latOffset);
      else if (type === 'node' && field === 9)
        lng = this.toDegrees(pbf.readSVarint(), this.lngOffset);
      else if (field === (type === 'way' ? 8 : 9)) pbf.readPackedSVarint(references);
      else if (type === 'relation' && field === 8) pbf.readPackedVarint(roles);
      else if (type === 'relation' && field === 10) pbf.readPackedVarint(memberTypes);
    }, null);
    decodeDeltas(references);

    const tags: Record<string, string> = keys.length === 0 ? NO_TAGS : {};
    keys.forEach((key, index) => (tags[this.strings[key]!] = this.strings[values[index]!]!));
    if (type === 'node') return { type, id, version, tags, lat, lng };
    if (type === 'way') return { type, id, version, tags, nodeIds: references };
    const members = references.map((memberId, index) => ({
      type: OSM_TYPES[memberTypes[index]!]!,
      id: memberId,
      role: this.strings[roles[index]!]!,
    }));
    return { type, id, version, tags, members };
  }

  private readDenseNodes(pbf: Pbf): void {
    const ids: number[] = [];
    const lats: number[] = [];
    const lngs: number[] = [];
    /** For each node, pairs of string indexes and then a zero. Empty if no node has tags. */
    const tagIndexes: number[] = [];
    let versions: number[] = [];
    pbf.readMessage((field) => {
      if (field === 1) pbf.readPackedSVarint(ids);
      else if (field === 5) versions = readVersions(pbf);
      else if (field === 8) pbf.readPackedSVarint(lats);
      else if (field === 9) pbf.readPackedSVarint(lngs);
      else if (field === 10) pbf.readPackedVarint(tagIndexes);
    }, null);
    [ids, lats, lngs].forEach(decodeDeltas);

    let tagPosition = 0;
    const readTags = (): OsmTags => {
      const tags: Record<string, string> = tagIndexes[tagPosition] ? {} : NO_TAGS;
      for (; tagIndexes[tagPosition]; tagPosition += 2) {
        tags[this.strings[tagIndexes[tagPosition]!]!] = this.strings[tagIndexes[tagPosition + 1]!]!;
      }
      tagPosition++;
      return tags;
    };
    ids.forEach((id, index) =>
      this.elements.push({
        type: 'node',
        id,
        version: versions[index],
        tags: readTags(),
        lat: this.toDegrees(lats[index]!, this.latOffset),
        lng: this.toDegrees(lngs[index]!, this.lngOffset),
      }),
    );
  }

  private toDegrees(units: number, offset: number): number {
    return (offset + this.granularity * units) / NANODEGREES_PER_DEGREE;
  }
}

/** Reads an `Info` or a `DenseInfo` message. */
function readVersions(pbf: Pbf): number[] {
  return pbf.readMessage<number[]>((field, versions) => {
    if (field === 1) pbf.readPackedVarint(versions, true);
  }, []);
}

/** Replaces each difference with its running sum. */
export function decodeDeltas(values: number[]): number[] {
  for (let index = 1; index < values.length; index++) values[index]! += values[index - 1]!;
  return values;
}
