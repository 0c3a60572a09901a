import type { AccountApiClients } from '../../ports/account-api-clients.ts';
import { createAccountApi } from './account-api.ts';
import { createChatApi } from './chat-api.ts';
import { createModerationApi } from './moderation-api.ts';
import type { Transport } from './transport.ts';

export function createAccountApiClients(transport: Transport): AccountApiClients {
  return {
    account: createAccountApi(transport),
    chat: createChatApi(transport),
    moderation: createModerationApi(transport),
  };
}
