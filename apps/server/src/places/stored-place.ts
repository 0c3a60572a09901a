import type { CountryCode, PlaceCategory, Point } from '@virage/contracts';

import type { Names } from './place-names.ts';

/** The JSON in the `details` column of the `places` table. */
export interface PlaceDetails {
  names?: Names;
  houseNumber?: string;
  postcode?: string;
  /** An address has the town and the country of its street. A settlement has its region here. */
  town?: Names;
  countryCode?: CountryCode;
  hours?: string;
  /** The imported entrances of its site that serve the place. Absent if all of them do. */
  entranceIds?: string[];
  /** Of a street: how far it reaches from its point. */
  radiusM?: number;
  /** Of a street with no way: it only holds house numbers, and is no search result by itself. */
  isUnlisted?: boolean;
}

export interface NewPlace extends Point {
  providerId: string;
  category: PlaceCategory;
  streetId?: number;
  /** The building, grounds or car park whose entrances lead to the place. */
  siteId?: string;
  details: PlaceDetails;
}

export interface StoredPlace extends NewPlace {
  streetDetails?: PlaceDetails;
}
