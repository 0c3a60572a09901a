import type { ServiceContext } from '../service-context.ts';

export function createAccountServices(_context: ServiceContext) {
  return { services: {}, start: () => Promise.resolve() };
}
