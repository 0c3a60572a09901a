import { MAP_Z_INDEX } from '../../map/map-z-index.ts';

/** The driven path covers the current step only, so that it never hides a later pass over the same road. */
export const GUIDANCE_Z_INDEX = {
  currentStep: MAP_Z_INDEX.route - 5,
  drivenPath: MAP_Z_INDEX.route - 1,
  directPath: MAP_Z_INDEX.route + 3,
  turnArrow: MAP_Z_INDEX.route + 4,
} as const;
