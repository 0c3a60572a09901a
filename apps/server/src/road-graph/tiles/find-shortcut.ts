import type { GraphEdge } from './graph-edge.ts';
import { getHierarchyLevel, LOCAL_LEVEL } from './graph-id.ts';
import type { GraphReader } from './graph-reader.ts';

export interface Shortcut {
  shortcutEdge: GraphEdge;
  edges: GraphEdge[];
}

/** Returns the shortcut that stands for `edge`, with all edges that it covers. */
export function findShortcut(reader: GraphReader, edge: GraphEdge): Shortcut | undefined {
  if (getHierarchyLevel(edge.id) === LOCAL_LEVEL) return undefined;

  let firstEdge = edge;
  while (firstEdge.shortcutMask === 0) {
    const reversedEdge = findOnlyContinuation(reader, reader.getOpposingEdge(firstEdge));
    if (!reversedEdge) return undefined;
    firstEdge = reader.getOpposingEdge(reversedEdge);
    if (firstEdge.id === edge.id) return undefined;
  }

  const shortcutEdge = reader
    .getNodeEdges(reader.getOpposingEdge(firstEdge).endNodeId)
    .find(({ isShortcut, shortcutMask }) => isShortcut && shortcutMask === firstEdge.shortcutMask);
  if (!shortcutEdge) return undefined;

  const edges = [firstEdge];
  while (edges.at(-1)!.endNodeId !== shortcutEdge.endNodeId) {
    const nextEdge = findOnlyContinuation(reader, edges.at(-1)!);
    if (!nextEdge) return undefined;
    edges.push(nextEdge);
  }
  return { shortcutEdge, edges };
}

/** A shortcut passes only through nodes that join two roads of its level and start no shortcut. */
function findOnlyContinuation(reader: GraphReader, edge: GraphEdge): GraphEdge | undefined {
  const otherEdges = reader
    .getNodeEdges(edge.endNodeId)
    .filter(({ use }, index) => index !== edge.opposingIndex && use !== 'construction');
  return otherEdges.length === 1 && !otherEdges[0]!.isShortcut ? otherEdges[0] : undefined;
}
