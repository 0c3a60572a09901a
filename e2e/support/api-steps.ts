import type { ChannelsResponse, Route } from '@virage/contracts';

import { SAMPLE_LOCATIONS } from '../../dev/sample-map/index.ts';
import type { ServerClient } from '../../dev/server-client.ts';

/** Its fastest route crosses the central bridge. */
export const SAMPLE_TRIP = {
  origin: SAMPLE_LOCATIONS.southApproach,
  destination: SAMPLE_LOCATIONS.turnLaneJunction,
};

export function fetchSampleRoute(client: ServerClient): Promise<Route> {
  return client.fetchMainRoute(SAMPLE_TRIP);
}

export function searchPharmacies(client: ServerClient) {
  return client.sendRequest('GET', '/places', {
    query: { ...SAMPLE_TRIP.origin, query: 'pharmacie' },
  });
}

/** Joins the sample town's channel, and collects the text of its new messages. */
export async function joinTownChannel(client: ServerClient, token: string) {
  const { channels } = await client.fetchBody<ChannelsResponse>('GET', '/chat/channels', {
    token,
    query: SAMPLE_TRIP.origin,
  });
  const channelId = channels[0]!.id;
  const socket = await client.connectSocket({ token });
  const receivedTexts: string[] = [];
  socket.on('message:new', ({ text }) => receivedTexts.push(text));
  await socket.emitWithAck('join', { channelId });
  return {
    channelId,
    socket,
    receivedTexts,
    sendMessage: (text: string) => socket.emitWithAck('message:send', { channelId, text }),
  };
}
