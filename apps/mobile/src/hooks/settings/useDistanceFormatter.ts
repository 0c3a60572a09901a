import { formatDistance } from '@virage/i18n';

import { useLanguage, useSetting } from './useSettings.ts';

/** Returns a function that writes a distance in the user's units and language. */
export function useDistanceFormatter(): (distanceM: number) => string {
  const units = useSetting('units');
  const language = useLanguage();
  return (distanceM) => formatDistance(distanceM, units, language);
}
