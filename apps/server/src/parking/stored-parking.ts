import type { ParkingSpot, Point } from '@virage/contracts';

import type { Names } from '../places/place-names.ts';

export type ParkingAttributes = Pick<ParkingSpot, 'kind' | 'hasFee' | 'capacity'> & {
  names?: Names;
};

/** The JSON in the `details` column of the `parking_spots` table. */
export interface StoredParking extends ParkingAttributes {
  /** Where a driver can enter it. Never empty. */
  accessPoints: Point[];
  /** The ways that it lies along, or is entered from. */
  wayIds: number[];
}
