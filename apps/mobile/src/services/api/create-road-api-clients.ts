import type { RoadApiClients } from '../../ports/road-api-clients.ts';
import type { Transport } from './transport.ts';

export function createRoadApiClients(_transport: Transport): RoadApiClients {
  return {};
}
