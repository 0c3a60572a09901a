import { createFavoritesService } from '../favorites/favorites-service.ts';
import { createHistoryService } from '../history/history-service.ts';
import type { ServiceContext } from '../service-context.ts';
import { createSocketService } from '../socket/socket-service.ts';
import { createSyncService } from '../sync/sync-service.ts';
import { createAuthService } from './auth-service.ts';

export function createAccountServices(context: ServiceContext) {
  const socket = createSocketService(context);
  const sync = createSyncService(context, socket);
  const auth = createAuthService(context, socket, sync);

  return {
    services: {
      socket,
      sync,
      auth,
      favorites: createFavoritesService(context),
      history: createHistoryService(context),
    },
    start: async (): Promise<void> => {
      await sync.start();
      await auth.start();
      // Last, so that the first handshake carries the stored token.
      socket.start();
    },
  };
}
