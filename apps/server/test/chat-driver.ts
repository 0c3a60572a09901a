import { randomUUID } from 'node:crypto';

/** Signs a new user in, and joins `channelId` on a socket that records the events that it receives. */
export async function connectChatDriver(server, channelId, role = 'driver') {
  const name = randomUUID().slice(0, 8);
  const { token, user } = await server.signIn(`${name}@example.com`, `nick_${name}`);
  await server.dataSource.query('UPDATE users SET role = ? WHERE id = ?', [role, user.id]);
  const socket = await server.client.connectSocket({ token });
  const events = [];
  socket.onAny((event, payload) => events.push({ event, payload }));
  await socket.emitWithAck('join', { channelId });

  return {
    token,
    user,
    socket,
    sendRequest: (method, path, body) => server.client.sendRequest(method, path, { token, body }),
    sendMessage: (text, fields) =>
      socket.emitWithAck('message:send', { channelId, text, ...fields }),
    /** Waits out the rate limit, and returns the posted message. */
    async postMessage(text) {
      server.clock.advanceSeconds(5);
      return (await this.sendMessage(text)).message;
    },
    getPage: (query) =>
      server.client.fetchBody('GET', `/chat/channels/${channelId}/messages`, { token, query }),
    /** The round trip lets every event that the server has already sent arrive first. */
    async getPayloads(eventName) {
      await socket.emitWithAck('leave', { channelId: 'none' });
      return events.filter(({ event }) => event === eventName).map(({ payload }) => payload);
    },
  };
}

export async function findRegionChannelId(server, point) {
  const { token } = await server.signIn(`${randomUUID()}@example.com`);
  const { channels } = await server.client.fetchBody('GET', '/chat/channels', {
    token,
    query: point,
  });
  return channels[0].id;
}
