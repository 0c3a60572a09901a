import type { OsmTags } from '../map-import/map-importer.ts';
import { getCarParkAttributes } from '../parking/import/parking-tags.ts';
import type { ParkingAttributes } from '../parking/stored-parking.ts';

/** The properties by which a query narrows a type of place, as in "parking gratuit". */
export type PoiAttributeId =
  | 'free'
  | 'paid'
  | 'underground'
  | 'covered'
  | 'park_and_ride'
  | 'always_open'
  | 'lpg'
  | 'self_service';

type AttributeFlags = Partial<Record<PoiAttributeId, boolean>>;

const ALWAYS_OPEN_HOURS = /^(?:24\/7|(?:Mo-Su )?00:00-(?:24|00):00)$/;

function listAttributeIds(flags: AttributeFlags): string[] {
  return Object.entries(flags).flatMap(([id, isSet]) => (isSet ? [id] : []));
}

/** A car park whose fee the map does not state is neither free nor paid. */
export function getParkingAttributeIds({ kind, hasFee }: ParkingAttributes): string[] {
  return listAttributeIds({
    free: hasFee === false,
    paid: hasFee,
    underground: kind === 'underground',
    covered: kind === 'underground' || kind === 'multi_storey',
  });
}

export function getPoiAttributeIds(tags: OsmTags): string[] {
  return [
    ...(tags.amenity === 'parking' ? getParkingAttributeIds(getCarParkAttributes(tags)) : []),
    ...listAttributeIds({
      park_and_ride: (tags.park_ride ?? 'no') !== 'no',
      always_open: ALWAYS_OPEN_HOURS.test(tags.opening_hours ?? ''),
      lpg: tags['fuel:lpg'] === 'yes',
      self_service: tags.self_service === 'yes' || tags.self_service === 'only',
    }),
  ];
}
