import type { CountryCode, Entrance, Language, Place } from '@virage/contracts';
import { createTranslator } from '@virage/i18n';
import { compact, memoize } from 'es-toolkit';

import { type Names, selectName } from './place-names.ts';
import type { StoredPlace } from './stored-place.ts';

const getTranslator = memoize(createTranslator);

function formatStreetLine(street: string, houseNumber?: string, countryCode?: CountryCode): string {
  if (!houseNumber) return street;
  if (countryCode === 'FR') return `${houseNumber} ${street}`;
  return countryCode === 'TR' ? `${street} No:${houseNumber}` : `${street}, ${houseNumber}`;
}

export function formatPlace(
  { providerId, category, lat, lng, details, streetDetails }: StoredPlace,
  entrances: Entrance[],
  language: Language | undefined,
): Place {
  const formatName = (names?: Names) => names && selectName(names, language);
  const countryCode = details.countryCode ?? streetDetails?.countryCode;
  const street = formatName(streetDetails?.names);
  const streetLine = street && formatStreetLine(street, details.houseNumber, countryCode);
  const town = formatName(details.town ?? streetDetails?.town);
  const townLine = town && compact([countryCode === 'FR' && details.postcode, town]).join(' ');
  return {
    providerId,
    name:
      (category === 'address' ? streetLine : formatName(details.names)) ??
      getTranslator(language ?? 'en')(`place.categories.${category}`),
    address: compact([streetLine, townLine]).join(', '),
    category,
    lat,
    lng,
    hours: details.hours,
    entrances,
  };
}
