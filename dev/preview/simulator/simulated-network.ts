import { ApiError } from '@virage/mobile/src/lib/api-error.ts';
import type { ApiClients } from '@virage/mobile/src/ports/api-clients.ts';
import type { RealtimeSocket } from '@virage/mobile/src/ports/socket.ts';

import { Observable } from './observable.ts';

type ApiCall = (...parameters: unknown[]) => Promise<unknown>;

/** Airplane mode for the API clients and the socket. It also follows the browser's own offline state. */
export class SimulatedNetwork {
  readonly isOnline = new Observable(navigator.onLine);
  private readonly pendingCalls = new Set<Promise<unknown>>();

  constructor() {
    window.addEventListener('online', () => this.isOnline.setValue(true));
    window.addEventListener('offline', () => this.isOnline.setValue(false));
  }

  wrapApiClients(clients: ApiClients): ApiClients {
    const groups = Object.entries(clients as unknown as Record<string, Record<string, ApiCall>>);
    return Object.fromEntries(
      groups.map(([groupName, calls]) => [
        groupName,
        Object.fromEntries(
          Object.entries(calls).map(([name, call]) => [name, this.wrapApiCall(call)]),
        ),
      ]),
    ) as unknown as ApiClients;
  }

  /** Closes the socket's transport while offline, so that the app's own reconnection runs. */
  attachSocket(socket: RealtimeSocket): RealtimeSocket {
    const closeIfOffline = () => {
      if (!this.isOnline.getValue()) socket.io.engine?.close();
    };
    this.isOnline.subscribe(closeIfOffline);
    socket.on('connect', () => setTimeout(closeIfOffline));
    return socket;
  }

  /** Lets a fast-forwarded drive wait for the server, whose delay would otherwise grow with the time scale. */
  async waitForResponses(): Promise<void> {
    await Promise.allSettled(this.pendingCalls);
  }

  private wrapApiCall(call: ApiCall): ApiCall {
    return async (...parameters) => {
      if (!this.isOnline.getValue()) throw new ApiError('NO_CONNECTION');
      const response = call(...parameters);
      this.pendingCalls.add(response);
      return response.finally(() => this.pendingCalls.delete(response));
    };
  }
}
