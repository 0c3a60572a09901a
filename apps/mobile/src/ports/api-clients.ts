import type { AccountApiClients } from './account-api-clients.ts';
import type { RoadApiClients } from './road-api-clients.ts';
import type { RoutingApi } from './routing-api.ts';
import type { SearchApi } from './search-api.ts';

/** Every method rejects with an `ApiError`. */
export interface ApiClients extends AccountApiClients, RoadApiClients {
  routing: RoutingApi;
  search: SearchApi;
}
