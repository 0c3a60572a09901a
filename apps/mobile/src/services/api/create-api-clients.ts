import type { ApiClients } from '../../ports/api-clients.ts';
import { createAccountApiClients } from './create-account-api-clients.ts';
import { createRoadApiClients } from './create-road-api-clients.ts';
import { createRoutingApi } from './routing-api.ts';
import { createSearchApi } from './search-api.ts';
import { createTransport } from './transport.ts';

export function createApiClients(baseUrl: string, getToken: () => string | undefined): ApiClients {
  const transport = createTransport(baseUrl, getToken);
  // Routes and searches reveal where a driver goes, and need no account.
  const anonymousTransport = createTransport(baseUrl, () => undefined);
  return {
    routing: createRoutingApi(anonymousTransport),
    search: createSearchApi(anonymousTransport),
    ...createAccountApiClients(transport),
    ...createRoadApiClients(transport),
  };
}
