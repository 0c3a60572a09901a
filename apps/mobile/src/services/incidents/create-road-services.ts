import type { ServiceContext } from '../service-context.ts';

export function createRoadServices(_context: ServiceContext, _accountServices: object) {
  return { services: {}, start: () => Promise.resolve() };
}
