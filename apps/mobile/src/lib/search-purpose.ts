import type { Favorite } from '@virage/contracts';

const TRIP_PURPOSES = ['origin', 'stop', 'guidanceStop', 'guidanceDestination'] as const;

/** What Search picks a place for. Without a purpose, a result opens the Place card. */
export type SearchPurpose = (typeof TRIP_PURPOSES)[number] | Favorite['kind'];

export function isTripPurpose(purpose: SearchPurpose | undefined): boolean {
  return TRIP_PURPOSES.some((tripPurpose) => tripPurpose === purpose);
}
