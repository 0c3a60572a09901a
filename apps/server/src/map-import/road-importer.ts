import { RoadGraphBuilder } from '../road-graph/build/road-graph-builder.ts';
import type { ImportContext, MapImporter } from './map-importer.ts';
import { RoadExtractWriter } from './road-extract-writer.ts';

export function createRoadImporter(context: ImportContext): MapImporter {
  const builder = new RoadGraphBuilder(context.dataset.directory, context.temporaryDirectory);
  const extract = new RoadExtractWriter(context.temporaryDirectory);
  let roadCount = 0;
  return {
    addNode: (node) => extract.addNode(node),
    addWay(way) {
      const tags = builder.addWay(way);
      if (!tags) return;
      extract.addWay(way, tags);
      roadCount++;
    },
    addRelation: (relation) => extract.addRelation(relation),
    async finishImport() {
      context.reportProgress('Building the road graph');
      await builder.buildGraph(await extract.writeFile());
      return { roads: roadCount };
    },
  };
}
