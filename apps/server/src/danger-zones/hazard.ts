import { join } from 'node:path';

import type { CountryCode, DangerZoneKind, Point } from '@virage/contracts';

import type { Dataset } from '../datasets/dataset.ts';
import type { SpeedLimit } from '../road-graph/details/speed-limits.ts';

/** A point on a way that a zone protects. A school or a curve has several. */
export interface Hazard extends Point {
  /** Derived from OpenStreetMap ids, and therefore stable across imports. */
  id: string;
  kind: DangerZoneKind;
  /** The direction along the way that the hazard applies to. Absent for both. */
  isForward?: boolean;
  /** The limit tagged on the hazard itself, which outranks the road's. */
  limit?: SpeedLimit;
  /** The speed to estimate where the road has no limit. */
  advisedSpeedKmh?: number;
}

export interface WayHazards {
  countryCode?: CountryCode;
  hazards: Hazard[];
}

/** The record file of `WayHazards` by way id. */
export function getHazardsPath(dataset: Dataset): string {
  return join(dataset.directory, 'hazards');
}
