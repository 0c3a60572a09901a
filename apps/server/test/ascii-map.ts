import { movePoint } from '@virage/geo';

import { OsmBuilder } from '../../../dev/osm/osm-builder.ts';

/**
 * Turns a drawing into a map. Each letter or digit is a node, and other characters are decoration.
 * A key of `ways` lists the nodes of a way in order; a way is a residential street unless it has a
 * `highway`, `building`, `amenity`, `waterway` or `route` tag. `origin` is the drawing's top left corner.
 *
 * Returns `points` and `nodeIds` by letter, `wayIds` by key, and the `builder`, which
 * `startTestServer` takes in `mapFiles`.
 */
export function createAsciiMap(
  drawing,
  {
    ways,
    nodes = {},
    restrictions = [],
    cellSizeM = 50,
    origin = { lat: 47, lng: 2 },
    firstId = 1,
  },
) {
  const builder = new OsmBuilder(firstId);
  const points = {};
  const nodeIds = {};
  const wayIds = {};

  for (const [rowIndex, row] of drawing.split('\n').entries()) {
    for (const { 0: letter, index: columnIndex } of row.matchAll(/[\p{L}\d]/gu)) {
      points[letter] = {
        lat: movePoint(origin, 180, rowIndex * cellSizeM).lat,
        lng: movePoint(origin, 90, columnIndex * cellSizeM).lng,
      };
      nodeIds[letter] = builder.addNode(points[letter], nodes[letter]);
    }
  }

  for (const [letters, tags] of Object.entries(ways)) {
    const hasKind = ['highway', 'building', 'amenity', 'waterway', 'route'].some(
      (key) => key in tags,
    );
    wayIds[letters] = builder.addWay(
      [...letters].map((letter) => nodeIds[letter]),
      hasKind ? tags : { highway: 'residential', ...tags },
    );
  }

  for (const { from, via, to, restriction } of restrictions) {
    builder.addRelation(
      [
        { type: 'way', ref: wayIds[from], role: 'from' },
        { type: 'node', ref: nodeIds[via], role: 'via' },
        { type: 'way', ref: wayIds[to], role: 'to' },
      ],
      { type: 'restriction', restriction },
    );
  }

  return { builder, points, nodeIds, wayIds };
}
