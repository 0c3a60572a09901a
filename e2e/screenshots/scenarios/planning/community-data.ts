import type { BuildingsResponse, ModerationAction, ModerationTarget } from '@virage/contracts';
import { getBoundingBoxAround, toPoint } from '@virage/geo';
import { memoize } from 'es-toolkit';

import { SAMPLE_LOCATIONS } from '../../../../dev/sample-map/index.ts';
import type { SignedInUser } from '../../../../dev/server-client.ts';
import type { TemporaryServer } from '../../../../dev/temporary-server.ts';
import { joinTownChannel } from '../../../support/api-steps.ts';
import { createAccount } from '../../../support/create-account.ts';

export const MESSAGE_TEXTS = {
  first: 'Voie de droite fermée après le rond-point.',
  second: 'Ça roule de nouveau, environ 30 km/h jusqu’au pont.',
  own: 'Fluide après le pont.',
  abusive: 'Apprenez à conduire, tous autant que vous êtes !',
};

/** Adds a conversation, flags, an entrance edit and a ban, once for each server. */
export const seedCommunity = memoize(async (server: TemporaryServer) => {
  const { client } = server;
  const signIn = (nickname: string) => server.signIn(`${nickname}@example.com`, nickname);
  const postJson = <Body>({ token }: SignedInUser, path: string, body: object) =>
    client.fetchBody<Body>('POST', path, { token, body });

  async function postMessage(nickname: string, text: string) {
    const author = await signIn(nickname);
    const result = await (await joinTownChannel(client, author.token)).sendMessage(text);
    if (!result.ok) throw new Error(`message:send was refused with ${result.reason}`);
    const target: ModerationTarget = { kind: 'message', id: result.message.id };
    return { author, target, channelId: result.message.channelId };
  }
  const first = await postMessage('driver_one', MESSAGE_TEXTS.first);
  const abusive = await postMessage('road_rage', MESSAGE_TEXTS.abusive);
  const second = await postMessage('driver_two', MESSAGE_TEXTS.second);
  const own = await postMessage('driver_three', MESSAGE_TEXTS.own);
  client.closeSockets();

  // No other scenario goes to the west village.
  const { westVillage } = SAMPLE_LOCATIONS;
  const { incident } = await postJson<{ incident: { id: string } }>(second.author, '/incidents', {
    ...westVillage,
    type: 'police',
    heading: 0,
    comment: 'À la sortie du village',
  });
  const { west, south, east, north } = getBoundingBoxAround(westVillage, 200);
  const { buildings } = await client.fetchBody<BuildingsResponse>('GET', '/buildings', {
    query: { bbox: [west, south, east, north].join() },
  });
  const { id: buildingId, outline } = buildings[0]!;
  await postJson(second.author, '/entrances', {
    buildingId,
    ...toPoint(outline[0]![0]!),
    label: '2',
  });

  for (const { author } of [first, second, own]) await postJson(author, '/flags', abusive.target);
  await postJson(own.author, '/flags', { kind: 'incident', id: incident.id });
  await postJson(own.author, '/flags', first.target);
  const moderator = await createAccount(server, 'moderator');
  const actions: ModerationAction[] = [
    { type: 'restore', target: first.target },
    { type: 'ban', userId: abusive.author.user.id, durationS: 7 * 86_400 },
  ];
  for (const action of actions) await postJson(moderator, '/moderation/actions', action);

  const toPhoneOptions = ({ token, user }: SignedInUser) => ({ token, storedData: { user } });
  return {
    channelId: own.channelId,
    driver: toPhoneOptions(own.author),
    bannedDriver: toPhoneOptions(abusive.author),
    moderator: toPhoneOptions(moderator),
  };
});
