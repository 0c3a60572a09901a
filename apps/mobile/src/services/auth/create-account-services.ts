import { createChatService } from '../chat/chat-service.ts';
import { createFavoritesService } from '../favorites/favorites-service.ts';
import { createHistoryService } from '../history/history-service.ts';
import { recordDrives } from '../history/record-drives.ts';
import type { ServiceContext } from '../service-context.ts';
import { createSocketService } from '../socket/socket-service.ts';
import { createSyncService } from '../sync/sync-service.ts';
import { createAuthService } from './auth-service.ts';

export function createAccountServices(context: ServiceContext) {
  const socket = createSocketService(context);
  const sync = createSyncService(context, socket);
  const auth = createAuthService(context, socket, sync);
  const chat = createChatService(context, socket);

  return {
    services: {
      socket,
      sync,
      auth,
      chat,
      favorites: createFavoritesService(context),
      history: createHistoryService(context),
    },
    start: async (): Promise<void> => {
      await Promise.all([sync.startSync(), chat.startChat()]);
      await auth.startSession();
      recordDrives(context);
      // Last, so that the first handshake carries the stored token.
      socket.startConnection();
    },
  };
}
