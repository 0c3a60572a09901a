import type { AccountApiClients } from '../../ports/account-api-clients.ts';
import type { Transport } from './transport.ts';

export function createAccountApiClients(_transport: Transport): AccountApiClients {
  return {};
}
