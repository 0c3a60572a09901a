import { join } from 'node:path';

import type { MapNode, MapRelation, MapWay, OsmTags } from './map-importer.ts';
import { ElementSorter } from './osm/element-sorter.ts';
import { mergePbfFiles } from './osm/merge-elements.ts';
import { NO_TAGS } from './osm/osm-elements.ts';
import { PbfWriter } from './osm/pbf-writer.ts';

/** A node with one of these keys can affect a route: signals, exits, gates, toll booths. */
const ROAD_NODE_KEYS = [
  'highway',
  'barrier',
  'railway',
  'junction',
  'ford',
  'toll',
  'access',
  'vehicle',
  'motor_vehicle',
  'motorcar',
];

/** Writes the single, sorted PBF file of roads that the graph is built from. */
export class RoadExtractWriter {
  private readonly sorter: ElementSorter;

  constructor(private readonly temporaryDirectory: string) {
    this.sorter = new ElementSorter(join(temporaryDirectory, 'roads'));
  }

  addNode(node: MapNode): void {
    // Without a version, the merge prefers this copy to the untagged one from `addWay`.
    if (ROAD_NODE_KEYS.some((key) => key in node.tags))
      this.sorter.addElement({ ...node, version: 0 });
  }

  addWay({ id, nodeIds, coordinates }: MapWay, tags: OsmTags): void {
    this.sorter.addElement({ type: 'way', id, version: 0, tags, nodeIds });
    coordinates.forEach(([lat, lng], index) =>
      this.sorter.addElement({
        type: 'node',
        id: nodeIds[index]!,
        version: 0,
        tags: NO_TAGS,
        lat,
        lng,
      }),
    );
  }

  addRelation(relation: MapRelation): void {
    const { type = '', route } = relation.tags;
    if (type.startsWith('restriction') || type === 'connectivity' || route === 'road') {
      this.sorter.addElement(relation);
    }
  }

  /** Returns the path of the file. */
  async writeFile(): Promise<string> {
    const writer = new PbfWriter(join(this.temporaryDirectory, 'roads.osm.pbf'));
    for await (const batch of mergePbfFiles(this.sorter.finishRuns())) {
      for (const element of batch) writer.addElement(element);
    }
    writer.flushElements();
    return writer.file;
  }
}
