import { EventEmitter } from 'node:events';

/**
 * A scripted stand-in for the Socket.IO client. `createSocket` goes to the app; the test emits the
 * server's events, and answers the client's with `setHandler`.
 */
export function createFakeSocket() {
  const emitter = new EventEmitter().setMaxListeners(0);
  const handlerByEvent = new Map([
    ['join', () => ({ ok: true })],
    ['leave', () => ({ ok: true })],
  ]);
  const sentEvents = [];
  const handshakeTokens = [];
  let getToken;
  let isServerReachable = true;
  let isOpenRequested = false;

  function openConnection() {
    if (client.connected || !isOpenRequested || !isServerReachable) return;
    handshakeTokens.push(getToken());
    client.connected = true;
    emitter.emit('connect');
  }

  function closeConnection(reason) {
    if (!client.connected) return;
    client.connected = false;
    emitter.emit('disconnect', reason);
  }

  const client = {
    connected: false,
    on: (event, listener) => emitter.on(event, listener),
    off: (event, listener) => emitter.off(event, listener),
    connect() {
      isOpenRequested = true;
      Promise.resolve().then(openConnection);
    },
    disconnect() {
      isOpenRequested = false;
      closeConnection('io client disconnect');
    },
    timeout: () => client,
    async emitWithAck(event, payload) {
      sentEvents.push({ event, payload });
      const acknowledgement = await handlerByEvent.get(event)?.(payload);
      if (!acknowledgement) throw new Error(`No acknowledgement for ${event}`);
      return acknowledgement;
    },
  };

  return {
    /** `{event, payload}` for each event that the app sent. */
    sentEvents,
    handshakeTokens,
    createSocket(tokenGetter) {
      getToken = tokenGetter;
      return client;
    },
    /** A handler that returns nothing loses the acknowledgement. */
    setHandler: (event, handler) => void handlerByEvent.set(event, handler),
    /** The event is lost while the socket is disconnected. */
    emitEvent(event, payload) {
      if (client.connected) emitter.emit(event, payload);
    },
    dropConnection(reason = 'transport close') {
      isServerReachable = false;
      closeConnection(reason);
    },
    restoreConnection() {
      isServerReachable = true;
      openConnection();
    },
  };
}
