import { writeFile } from 'node:fs/promises';

import type { Point } from '@virage/contracts';
import { escapeUTF8 } from 'entities';

export type OsmTags = Record<string, string>;

interface OsmMember {
  type: 'node' | 'way' | 'relation';
  ref: number;
  role: string;
}

function formatTags(tags: OsmTags): string {
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${escapeUTF8(key)}" v="${escapeUTF8(value)}"/>`)
    .join('');
}

/** Builds a small OpenStreetMap XML file. Each `add` method returns the new element's id. */
export class OsmBuilder {
  private readonly nodes: string[] = [];
  private readonly ways: string[] = [];
  private readonly relations: string[] = [];

  /** Give maps that are imported together different values of `firstId`. */
  constructor(private readonly firstId = 1) {}

  addNode({ lat, lng }: Point, tags: OsmTags = {}): number {
    const id = this.firstId + this.nodes.length;
    this.nodes.push(
      `<node id="${id}" version="1" lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}">${formatTags(tags)}</node>`,
    );
    return id;
  }

  addWay(nodeIds: number[], tags: OsmTags): number {
    const id = this.firstId + this.ways.length;
    const references = nodeIds.map((nodeId) => `<nd ref="${nodeId}"/>`).join('');
    this.ways.push(`<way id="${id}" version="1">${references}${formatTags(tags)}</way>`);
    return id;
  }

  /** Adds a closed way. An outline entry is a point, or the id of a node that was added before. */
  addArea(outline: (Point | number)[], tags: OsmTags): number {
    const nodeIds = outline.map((entry) =>
      typeof entry === 'number' ? entry : this.addNode(entry),
    );
    return this.addWay([...nodeIds, nodeIds[0]!], tags);
  }

  addRelation(members: OsmMember[], tags: OsmTags): number {
    const id = this.firstId + this.relations.length;
    const references = members
      .map(
        ({ type, ref, role }) => `<member type="${type}" ref="${ref}" role="${escapeUTF8(role)}"/>`,
      )
      .join('');
    this.relations.push(
      `<relation id="${id}" version="1">${references}${formatTags(tags)}</relation>`,
    );
    return id;
  }

  async writeFile(filePath: string): Promise<string> {
    const lines = [
      '<?xml version="1.0" encoding="UTF-8"?>',
      '<osm version="0.6" generator="Virage">',
      ...this.nodes,
      ...this.ways,
      ...this.relations,
      '</osm>\n',
    ];
    await writeFile(filePath, lines.join('\n'));
    return filePath;
  }
}
