/** One source's statement of the speed on a directed edge. */
export interface Observation {
  kind: 'probe' | 'feed' | 'incident';
  /** Identifies the client, feed segment or incident. A newer observation replaces its source's last. */
  sourceKey: string;
  /** `CLOSED_SPEED_KMH` stands for a closure. */
  speedKmh: number;
  observedAtMs: number;
  expiresAtMs: number;
  /** The part of the edge that it covers, as fractions of the length. Absent for the whole edge. */
  extent?: [fromFraction: number, toFraction: number];
}
