import {
  blockedUsersResponseSchema,
  channelsResponseSchema,
  formatCorridor,
  messagePageSchema,
} from '@virage/contracts';

import type { ChatApi } from '../../ports/api-clients.ts';
import type { Transport } from './transport.ts';

export function createChatApi(transport: Transport): ChatApi {
  return {
    async findChannels({ corridor, ...query }) {
      const params = {
        ...query,
        corridor: corridor?.length ? formatCorridor(corridor) : undefined,
      };
      return (
        await transport.fetchValidated(channelsResponseSchema, { url: '/chat/channels', params })
      ).channels;
    },
    getMessagePage: (channelId, before) =>
      transport.fetchValidated(messagePageSchema, {
        url: `/chat/channels/${channelId}/messages`,
        params: { before },
      }),
    listBlockedUsers: async () =>
      (await transport.fetchValidated(blockedUsersResponseSchema, { url: '/chat/blocks' })).users,
    setUserBlocked: (userId, isBlocked) =>
      transport.sendRequest({
        method: isBlocked ? 'PUT' : 'DELETE',
        url: `/chat/blocks/${userId}`,
      }),
  };
}
