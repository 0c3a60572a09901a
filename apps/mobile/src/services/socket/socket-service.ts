import type {
  Acknowledgement,
  ClientToServerEvents,
  ServerToClientEvents,
} from '@virage/contracts';
import type { Socket } from 'socket.io-client';

import { ApiError } from '../../lib/api-error.ts';
import type { ObservableValue, Unsubscribe } from '../../ports/subscription.ts';
import { selectAuthToken, selectCurrentUserId } from '../../store/auth-session-slice.ts';
import { observeState } from '../../store/observe-state.ts';
import type { ServiceContext } from '../service-context.ts';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const SERVER_DISCONNECT_RETRY_MS = 5000;

type ClientEvent = keyof ClientToServerEvents;
type EventPayload<Event extends ClientEvent> = Parameters<ClientToServerEvents[Event]>[0];
type EventResult<Event extends ClientEvent> = Extract<
  Parameters<Parameters<ClientToServerEvents[Event]>[1]>[0],
  { ok: true }
>;

/** The app's one socket. It is open whenever the phone is online, signed in or not. */
export function createSocketService({ dependencies, store }: ServiceContext) {
  const { isOnline, isInForeground, clock } = dependencies;
  let handshakeToken: string | undefined;
  // Socket.IO's types cannot follow a generic event name, so the methods below restore them.
  const socket: Socket = dependencies.createSocket(() => {
    handshakeToken = selectAuthToken(store.getState());
    return handshakeToken;
  });

  function addListener(event: string, listener: Parameters<Socket['on']>[1]): Unsubscribe {
    socket.on(event, listener);
    return () => void socket.off(event, listener);
  }

  /** Also skips the backoff, and sends the current token. */
  function restartConnection(): void {
    socket.disconnect();
    if (isOnline.getValue()) socket.connect();
  }

  function followConnectivity(): void {
    if (socket.connected !== isOnline.getValue()) restartConnection();
  }

  function subscribeToServerDisconnect(listener: () => void): Unsubscribe {
    return addListener('disconnect', (reason: Socket.DisconnectReason) => {
      if (reason === 'io server disconnect') listener();
    });
  }

  const isConnected: ObservableValue<boolean> = {
    getValue: () => socket.connected,
    subscribe(listener) {
      const subscriptions = [addListener('connect', listener), addListener('disconnect', listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };

  return {
    isConnected,
    subscribeToServerDisconnect,

    subscribe: <Event extends keyof ServerToClientEvents>(
      event: Event,
      listener: ServerToClientEvents[Event],
    ): Unsubscribe => addListener(event, listener),

    /** Calls `listener` on every connection, and at once if the socket is connected. */
    subscribeToConnect: (listener: () => void): Unsubscribe => {
      if (socket.connected) listener();
      return addListener('connect', listener);
    },

    /** Rejects with an `ApiError`. Nothing is buffered while the socket is disconnected. */
    sendEvent: async <Event extends ClientEvent>(
      event: Event,
      payload: EventPayload<Event>,
    ): Promise<EventResult<Event>> => {
      if (!socket.connected) throw new ApiError('NO_CONNECTION');
      const acknowledgement = (await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck(event as string, payload)
        .catch(() => {
          throw new ApiError('NO_CONNECTION');
        })) as Acknowledgement;
      if (acknowledgement.ok) return acknowledgement as EventResult<Event>;
      // The server checks the handshake's token, which can expire after the session was renewed.
      const isTokenRenewed = handshakeToken !== selectAuthToken(store.getState());
      if (acknowledgement.reason === 'UNAUTHORIZED' && isTokenRenewed) {
        restartConnection();
        throw new ApiError('NO_CONNECTION');
      }
      throw new ApiError(acknowledgement.reason, acknowledgement);
    },

    startConnection(): void {
      isOnline.subscribe(followConnectivity);
      isInForeground.subscribe(followConnectivity);
      observeState(store, selectCurrentUserId, restartConnection);
      // Socket.IO reconnects by itself after every other kind of disconnection.
      subscribeToServerDisconnect(() =>
        clock.startTimeout(followConnectivity, SERVER_DISCONNECT_RETRY_MS),
      );
      followConnectivity();
    },
  };
}

export type SocketService = ReturnType<typeof createSocketService>;
