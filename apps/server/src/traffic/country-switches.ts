import { COUNTRY_CODES, type Point } from '@virage/contracts';
import { getCountryCode } from '@virage/geo';

import type { CountryFeature, ServerConfig } from '../config/server-config.ts';

/** Returns a test for whether `feature` is off at a point. It skips the polygon test where it can. */
export function createFeatureDisabledTest(
  config: ServerConfig,
  feature: CountryFeature,
): (point: Point) => boolean {
  const isDisabledAnywhere = COUNTRY_CODES.some((code) => config.isFeatureDisabled(feature, code));
  return (point) => isDisabledAnywhere && config.isFeatureDisabled(feature, getCountryCode(point));
}
