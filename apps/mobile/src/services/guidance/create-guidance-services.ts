import type { LocationFix } from '@virage/guidance';

import type { ServiceContext } from '../service-context.ts';

export function createGuidanceServices(_context: ServiceContext, _earlierServices: object) {
  return {
    services: {},
    start: () => Promise.resolve(),
    receiveBackgroundFixes: (_fixes: LocationFix[]) => Promise.resolve(),
  };
}
