import type { Language, RoadName } from '@virage/contracts';

import type { RoadLabel } from './grammar.ts';

/** Prefers the name in `language`, then the local name, then the first road number. */
export function getRoadLabel(road: RoadName, language: Language): RoadLabel | undefined {
  const name = road.localizedNames?.[language] ?? road.name;
  if (name) return { text: name, isNumber: false };
  const number = road.numbers?.[0];
  return number ? { text: number, isNumber: true } : undefined;
}

/** Returns "N 136 · Rocade Nord", either half alone, or an empty string for an unnamed road. */
export function formatRoadName(road: RoadName, language: Language): string {
  const label = getRoadLabel(road, language)?.text ?? '';
  const number = road.numbers?.[0];
  return number && !label.includes(number) ? `${number} · ${label}` : label;
}
