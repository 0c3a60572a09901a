import type { AvoidOptions, Polyline } from '@virage/contracts';

import type { EdgeProjection } from '../tiles/find-edges-near.ts';

/** By default, Valhalla uses minor streets up to this far from either end of a trip. */
export const MINOR_STREET_RANGE_M = 5000;
const NARROW_HIERARCHY_LIMITS = { 2: { max_up_transitions: 40, expand_within_distance: 500 } };
const SINGLE_PASS_HIERARCHY_LIMITS = {
  2: { max_up_transitions: 40, expand_within_distance: 2000 },
};
const HEADING_TOLERANCE_DEG = 85;
/** How far Valhalla may move a position whose road is cut off from the network. Its default is 35 km. */
const SEARCH_CUTOFF_M = 1000;
const RELAXED_DESTINATION_RADIUS_M = 150;
const NODE_SNAP_TOLERANCE_M = 3;
/** The one type with which Valhalla both applies live speeds and returns alternatives. */
const INVARIANT_DATE_TIME = { type: 3, value: 'current' };

export interface PathLocation {
  position: Pick<EdgeProjection, 'edge' | 'point' | 'bearingDeg'>;
  /** The path passes in the direction of `position`, unless no such path exists. */
  isDirected?: boolean;
  /** No leg ends here. The position must be reachable, and lie between two points of its edge. */
  isPassThrough?: boolean;
}

export interface PathQuery extends AvoidOptions {
  locations: PathLocation[];
  maxPathCount: number;
  ignoreTraffic?: boolean;
  /** Widens the narrow search a little, and does not follow it with a wide one for a delay near an end. */
  isSinglePass?: boolean;
  /** The caller needs a path this fast. Once one is found, no wide search for a faster one follows. */
  maxDurationS?: number;
  /** Lines that no path crosses. */
  barriers?: Polyline[];
}

/** How strictly, and how thoroughly, one search answers a query. */
export interface SearchAttempt {
  excludeTolls: boolean;
  excludeUnpaved: boolean;
  /** Uses minor streets only near the locations. */
  isNarrow?: boolean;
  ignoreClosures?: boolean;
  /** Finds no path from or to a road that is cut off, where Valhalla would move to a connected one. */
  skipReachabilityCheck?: boolean;
  /** Ends on any road near the destination, for one whose own road is closed or cut off. */
  isDestinationRelaxed?: boolean;
}

export function createRouteQuery(query: PathQuery, attempt: SearchAttempt): object {
  const locations = query.locations.map((location, index) => {
    // A car on a closed road needs a way out. Valhalla rejects this filter beside `ignore_closures`.
    const excludeClosures = attempt.ignoreClosures
      ? undefined
      : index > 0 && !attempt.isDestinationRelaxed;
    return formatLocation(location, attempt, excludeClosures);
  });
  if (attempt.isDestinationRelaxed)
    locations.push({ ...locations.pop(), radius: RELAXED_DESTINATION_RADIUS_M });
  return {
    locations,
    costing: 'auto',
    costing_options: {
      auto: {
        exclude_tolls: attempt.excludeTolls,
        exclude_unpaved: attempt.excludeUnpaved,
        ...(attempt.ignoreClosures && { ignore_closures: true }),
        ...(attempt.isNarrow && {
          hierarchy_limits: query.isSinglePass
            ? SINGLE_PASS_HIERARCHY_LIMITS
            : NARROW_HIERARCHY_LIMITS,
        }),
        ...(query.avoidTolls && { use_tolls: 0 }),
        ...(query.ignoreTraffic && { speed_types: ['freeflow'] }),
      },
    },
    // A line there and back is a polygon without area, which excludes only the edges that cross it.
    exclude_polygons: query.barriers?.map((line) =>
      [...line, ...line.toReversed().slice(1)].map(([lat, lng]) => [lng, lat]),
    ),
    alternates: query.locations.length === 2 ? query.maxPathCount - 1 : 0,
    date_time: INVARIANT_DATE_TIME,
    directions_type: 'maneuvers',
    turn_lanes: true,
  };
}

function formatLocation(
  { position, isDirected, isPassThrough }: PathLocation,
  { skipReachabilityCheck }: SearchAttempt,
  excludeClosures: boolean | undefined,
): object {
  const { edge, point, bearingDeg } = position;
  return {
    lat: point.lat,
    lon: point.lng,
    // Neither type allows a U-turn. Valhalla treats the first and last location as `break`.
    type: isPassThrough ? 'through' : 'break_through',
    ...((isPassThrough || skipReachabilityCheck) && { minimum_reachability: 0 }),
    search_cutoff: SEARCH_CUTOFF_M,
    // Snapping to a junction would lose the edge, and with it the direction and turn restrictions.
    node_snap_tolerance: isDirected ? 0 : NODE_SNAP_TOLERANCE_M,
    ...(isDirected && {
      heading: Math.round(bearingDeg) % 360,
      heading_tolerance: HEADING_TOLERANCE_DEG,
    }),
    search_filter: {
      exclude_tunnel: !edge.isTunnel,
      exclude_bridge: !edge.isBridge,
      exclude_ferry: edge.use !== 'ferry',
      max_road_class: edge.roadClass === 'motorway' ? 'motorway' : 'trunk',
      exclude_closures: excludeClosures,
    },
  };
}
