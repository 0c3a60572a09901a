import { type Language, LANGUAGES } from '@virage/contracts';

import type { OsmTags } from '../map-import/map-importer.ts';

/** The local name, and those in the app's languages that differ from it. */
export type Names = { local: string } & Partial<Record<Language, string>>;

const ALIAS_KEY = /^(?:(?:[a-z]+_)?name|brand)(?::[a-z]{2,3}(?:[-_][\w-]+)?)?$|^iata$/;
const REGIONAL_NAME_KEY = /^(?:int_)?name(?::(?:en|ru|tr|fr|uk|be|kk))?$/;

export function getNames(tags: OsmTags): Names | undefined {
  const local = tags.name || tags.brand || getRegionalNames(tags)[0];
  if (!local?.trim()) return undefined;
  const names: Names = { local };
  for (const language of LANGUAGES) {
    const name = tags[`name:${language}`];
    if (name && name !== local) names[language] = name;
  }
  return names;
}

export function selectName(names: Names, language: Language | undefined): string {
  return names[language ?? 'local'] ?? names.local;
}

function listTagValues(tags: OsmTags, keyPattern: RegExp): string[] {
  const keys = Object.keys(tags).filter((key) => keyPattern.test(key));
  return [...new Set(keys.flatMap((key) => tags[key]!.split(';')))];
}

/** Returns the current, former and alternative names and brands, in every language. */
export function getAliases(tags: OsmTags): string[] {
  return listTagValues(tags, ALIAS_KEY);
}

/** Returns the names in English and the languages of the covered countries. */
export function getRegionalNames(tags: OsmTags): string[] {
  return listTagValues(tags, REGIONAL_NAME_KEY);
}
