import FlatQueue from 'flatqueue';

/**
 * Dijkstra's algorithm over directed edges: yields the cheapest label of each edge, in order of cost.
 * `expandLabel` sets the direction and the bounds, and returns no label cheaper than its argument.
 */
export function* searchEdges<Label extends { edge: { id: number }; cost: number }>(
  seeds: readonly Label[],
  expandLabel: (label: Label) => readonly Label[],
): Generator<Label> {
  const queue = new FlatQueue<Label>();
  const settledEdgeIds = new Set<number>();
  for (const seed of seeds) queue.push(seed, seed.cost);
  for (let label = queue.pop(); label; label = queue.pop()) {
    if (settledEdgeIds.has(label.edge.id)) continue;
    settledEdgeIds.add(label.edge.id);
    yield label;
    for (const next of expandLabel(label)) {
      if (!settledEdgeIds.has(next.edge.id)) queue.push(next, next.cost);
    }
  }
}
