import { z } from 'zod';

export const LANGUAGES = ['en', 'ru', 'tr', 'fr'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** ISO 3166-1 alpha-2 codes of the countries where guidance works. */
export const COUNTRY_CODES = ['RU', 'BY', 'KZ', 'UA', 'TR', 'FR'] as const;
export const countryCodeSchema = z.enum(COUNTRY_CODES);
export type CountryCode = z.infer<typeof countryCodeSchema>;

export const unitsSchema = z.enum(['km', 'mi']);
export type Units = z.infer<typeof unitsSchema>;

/** An ISO 8601 instant, with `Z` or a UTC offset. */
export const timestampSchema = z.iso.datetime({ offset: true });
