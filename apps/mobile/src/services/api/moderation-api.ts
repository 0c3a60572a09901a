import { bansResponseSchema, moderationLogSchema, moderationQueueSchema } from '@virage/contracts';

import type { ModerationApi } from '../../ports/api-clients.ts';
import type { Transport } from './transport.ts';

export function createModerationApi(transport: Transport): ModerationApi {
  return {
    flagTarget: (data) => transport.sendRequest({ method: 'POST', url: '/flags', data }),
    getQueue: () => transport.fetchValidated(moderationQueueSchema, { url: '/moderation/queue' }),
    listBans: () => transport.fetchValidated(bansResponseSchema, { url: '/moderation/bans' }),
    getLog: () => transport.fetchValidated(moderationLogSchema, { url: '/moderation/actions' }),
    performAction: (data) =>
      transport.sendRequest({ method: 'POST', url: '/moderation/actions', data }),
  };
}
