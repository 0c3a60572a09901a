import type { ApiClients } from '../../ports/api-clients.ts';
import { createAccountApi } from './account-api.ts';
import { createChatApi } from './chat-api.ts';
import { createIncidentApi } from './incident-api.ts';
import { createModerationApi } from './moderation-api.ts';
import { createRoutingApi } from './routing-api.ts';
import { createSearchApi } from './search-api.ts';
import { createTrafficApi } from './traffic-api.ts';
import { createTransport } from './transport.ts';

export function createApiClients(baseUrl: string, getToken: () => string | undefined): ApiClients {
  const transport = createTransport(baseUrl, getToken);
  // Routes, searches and traffic reveal where a driver goes, and need no account.
  const anonymousTransport = createTransport(baseUrl, () => undefined);
  return {
    routing: createRoutingApi(anonymousTransport),
    search: createSearchApi(anonymousTransport),
    traffic: createTrafficApi(anonymousTransport),
    incidents: createIncidentApi(transport),
    account: createAccountApi(transport),
    chat: createChatApi(transport),
    moderation: createModerationApi(transport),
  };
}
