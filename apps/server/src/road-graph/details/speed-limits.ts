import type { SpeedLimitSource } from '@virage/contracts';

import type { OsmTags } from '../../map-import/map-importer.ts';

export interface SpeedLimit {
  speedLimitKmh: number;
  source: Exclude<SpeedLimitSource, 'estimated'>;
}

/** The legal defaults for cars in dry weather, by the code that the map uses for them. */
const IMPLICIT_LIMITS_KMH = new Map<string, number>(
  Object.entries({
    ru: { living_street: 20, urban: 60, rural: 90, motorway: 110 },
    by: { living_street: 20, urban: 60, rural: 90, motorway: 110 },
    kz: { living_street: 20, urban: 60, rural: 90, motorway: 110 },
    ua: { living_street: 20, urban: 50, rural: 90, trunk: 110, motorway: 130 },
    tr: { living_street: 20, urban: 50, rural: 90, trunk: 110, motorway: 120 },
    fr: { living_street: 20, walk: 6, urban: 50, rural: 80, trunk: 110, motorway: 130 },
  }).flatMap(([country, limits]) =>
    Object.entries(limits).map(([roadType, limitKmh]) => [`${country}:${roadType}`, limitKmh]),
  ),
);

const LIMIT_TYPE_KEYS = ['maxspeed:type', 'source:maxspeed', 'zone:maxspeed', 'zone:traffic'];
const KMH_PER_MPH = 1.609344;
const MIN_LIMIT_KMH = 5;
const MAX_LIMIT_KMH = 150;

/** Returns the limit that the tags state. It never guesses one from the road's class. */
export function parseSpeedLimit(
  tags: OsmTags,
  direction?: 'forward' | 'backward',
): SpeedLimit | undefined {
  const keys = [...(direction ? [`maxspeed:${direction}`] : []), 'maxspeed', ...LIMIT_TYPE_KEYS];
  for (const key of keys) {
    // Of several values, such as "60;40", the lowest is the safe one.
    const limit = tags[key]
      ?.split(';')
      .flatMap((value) => parseLimitValue(value.trim().toLowerCase()) ?? [])
      .sort((first, second) => first.speedLimitKmh - second.speedLimitKmh)[0];
    if (limit) return limit;
  }
  return undefined;
}

/** Accepts `50`, `50 km/h`, `30 mph`, a signed zone such as `fr:zone30`, and `ru:urban`. */
function parseLimitValue(value: string): SpeedLimit | undefined {
  const implicitLimitKmh = IMPLICIT_LIMITS_KMH.get(value);
  if (implicitLimitKmh) return { speedLimitKmh: implicitLimitKmh, source: 'implicit' };
  const match = /^(?:[a-z]{2}:(?:zone:?)?)?(\d+)\s*(km\/?h|kph|mph)?$/.exec(value);
  if (!match) return undefined;
  const speedLimitKmh = Math.round(Number(match[1]) * (match[2] === 'mph' ? KMH_PER_MPH : 1));
  return speedLimitKmh >= MIN_LIMIT_KMH && speedLimitKmh <= MAX_LIMIT_KMH
    ? { speedLimitKmh, source: 'posted' }
    : undefined;
}
