import type { EdgeExtent } from '../road-graph/tiles/graph-edge.ts';

/** One source's statement of the speed on a directed edge. */
export interface Observation {
  kind: 'probe' | 'feed' | 'incident';
  /** Identifies the client, feed segment or incident. A newer observation replaces its source's last. */
  sourceKey: string;
  /** `CLOSED_SPEED_KMH` stands for a closure. */
  speedKmh: number;
  observedAtMs: number;
  expiresAtMs: number;
  /** What a feed segment covers, or an incident's position. A probe has none. */
  extent?: EdgeExtent;
}
