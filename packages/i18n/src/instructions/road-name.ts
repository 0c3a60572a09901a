import type { Language, RoadName } from '@virage/contracts';

import type { RoadLabel } from './grammar.ts';

/** A Turkish provincial road's number, such as `34-11`, is on no direction sign. */
const UNSIGNED_NUMBER_PATTERN = /^\d\d-\d\d$/;

export function getRoadNumber({ numbers }: RoadName): string | undefined {
  return numbers?.find((number) => !UNSIGNED_NUMBER_PATTERN.test(number));
}

/** Prefers the name in `language`, then the local name, then the first road number. */
export function getRoadLabel(road: RoadName, language: Language): RoadLabel | undefined {
  // OpenStreetMap separates a road's several names with semicolons.
  const name = (road.localizedNames?.[language] ?? road.name)?.split(';')[0];
  if (name) return { text: name, isNumber: false };
  const number = getRoadNumber(road);
  return number ? { text: number, isNumber: true } : undefined;
}

/** Returns "N 136 · Rocade Nord", either half alone, or an empty string for an unnamed road. */
export function formatRoadName(road: RoadName, language: Language): string {
  const label = getRoadLabel(road, language)?.text ?? '';
  const number = getRoadNumber(road);
  return number && !label.includes(number) ? `${number} · ${label}` : label;
}
