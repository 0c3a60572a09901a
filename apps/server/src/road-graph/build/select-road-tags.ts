import type { OsmTags } from '../../map-import/map-importer.ts';
import { parseSpeedLimit } from '../details/speed-limits.ts';

interface SpeedProfile {
  /** The free-flow speed never exceeds this, whatever the limit. */
  maxSpeedKmh: number;
  /** For a road without a limit. Where absent, Valhalla chooses by class and road density. */
  defaultSpeedKmh?: number;
}

export const MAX_FREE_FLOW_SPEED_KMH = 125;

const SPEED_PROFILES_BY_HIGHWAY = new Map<string | undefined, SpeedProfile>([
  ['motorway', { maxSpeedKmh: MAX_FREE_FLOW_SPEED_KMH }],
  ['motorway_link', { maxSpeedKmh: 70, defaultSpeedKmh: 50 }],
  ['trunk', { maxSpeedKmh: 105 }],
  ['trunk_link', { maxSpeedKmh: 55, defaultSpeedKmh: 40 }],
  ['primary', { maxSpeedKmh: 90 }],
  ['primary_link', { maxSpeedKmh: 35, defaultSpeedKmh: 30 }],
  ['secondary', { maxSpeedKmh: 70 }],
  ['secondary_link', { maxSpeedKmh: 30, defaultSpeedKmh: 25 }],
  ['tertiary', { maxSpeedKmh: 60 }],
  ['tertiary_link', { maxSpeedKmh: 25, defaultSpeedKmh: 20 }],
  ['unclassified', { maxSpeedKmh: 40, defaultSpeedKmh: 30 }],
  ['residential', { maxSpeedKmh: 28, defaultSpeedKmh: 24 }],
  ['road', { maxSpeedKmh: 30, defaultSpeedKmh: 20 }],
  ['living_street', { maxSpeedKmh: 12, defaultSpeedKmh: 10 }],
  ['service', { maxSpeedKmh: 20, defaultSpeedKmh: 15 }],
  ['track', { maxSpeedKmh: 20 }],
]);

/** From the most specific to the most general. */
const ACCESS_KEYS = ['motorcar', 'motor_vehicle', 'vehicle', 'access'];
const CAR_ACCESS_VALUES = new Set(['yes', 'designated', 'permissive', 'destination']);
const MAX_URBAN_LIMIT_KMH = 70;

/**
 * Returns the tags that Valhalla gets for a way, or undefined for a way that no car can use.
 * Valhalla drives at the full limit unless `maxspeed:practical` is set, so this sets it.
 */
export function selectRoadTags(tags: OsmTags): OsmTags | undefined {
  const profile = SPEED_PROFILES_BY_HIGHWAY.get(tags.highway);
  if (!profile) return allowsCarAccess(tags) ? tags : undefined;
  if (tags.area === 'yes' || isAlwaysClosed(tags)) return undefined;
  // In Valhalla, a limit for one direction would override the practical speed.
  const { 'maxspeed:forward': _forward, 'maxspeed:backward': _backward, ...roadTags } = tags;
  const speedKmh = getFreeFlowSpeedKmh(tags, profile);
  return {
    ...(speedKmh && { 'maxspeed:practical': String(speedKmh) }),
    // In OpenStreetMap a motorway is one-way unless tagged otherwise. Valhalla assumes the opposite.
    ...(tags.highway === 'motorway' && { oneway: 'yes' }),
    ...roadTags,
  };
}

/** Decides on the ways that are not car roads by their class: ferries and pedestrian streets. */
function allowsCarAccess(tags: OsmTags): boolean {
  const isFerry = tags.route === 'ferry' || tags.route === 'shuttle_train';
  if (!isFerry && tags.highway !== 'pedestrian') return false;
  const carAccess = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle;
  if (carAccess) return CAR_ACCESS_VALUES.has(carAccess);
  // A ferry that is tagged for pedestrians and not for cars carries only passengers.
  return isFerry && (SPEED_PROFILES_BY_HIGHWAY.has(tags.ferry) || tags.foot === undefined);
}

function isAlwaysClosed(tags: OsmTags): boolean {
  return (
    ACCESS_KEYS.map((key) => tags[key]).find(Boolean) === 'no' &&
    !ACCESS_KEYS.some(
      (key) => tags[`${key}:conditional`] ?? tags[`${key}:forward`] ?? tags[`${key}:backward`],
    )
  );
}

function getFreeFlowSpeedKmh(tags: OsmTags, profile: SpeedProfile): number | undefined {
  const limit = parseSpeedLimit(tags, 'forward') ?? parseSpeedLimit(tags, 'backward');
  if (!limit) return profile.defaultSpeedKmh;
  // Signals and crossings hold town traffic further below its limit than traffic on an open road.
  const limitShare = limit.speedLimitKmh <= MAX_URBAN_LIMIT_KMH ? 0.75 : 0.87;
  // Valhalla ignores a tagged speed under 10 km/h.
  return Math.max(10, Math.min(profile.maxSpeedKmh, Math.round(limit.speedLimitKmh * limitShare)));
}
