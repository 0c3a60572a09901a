import { randomInt } from 'node:crypto';

import { SAMPLE_LOCATIONS } from '../../../dev/sample-map/index.ts';
import { runServerCommand } from '../../../dev/server-process.ts';
import type { TemporaryServer } from '../../../dev/temporary-server.ts';
import { openTripMenu, startDriveToPin } from '../../support/driving.ts';
import type { ScenarioSession } from '../scenario-session.ts';

const CHAT_MESSAGES = {
  driver_one: 'Voie de droite fermée après le rond-point.',
  driver_two: 'Ça roule de nouveau, environ 30 km/h jusqu’au pont.',
};

/** Posts a short conversation in the town's channel, and flags it for the moderation queue. */
export async function addChatMessages(server: TemporaryServer): Promise<void> {
  const { client } = server;
  const flagger = await server.signIn('flagger@example.com', 'driver_three');
  const { channels } = await client.fetchBody<{ channels: { id: string }[] }>(
    'GET',
    '/chat/channels',
    {
      token: flagger.token,
      query: SAMPLE_LOCATIONS.southApproach,
    },
  );
  const channelId = channels[0]!.id;
  for (const [nickname, text] of Object.entries(CHAT_MESSAGES)) {
    const socket = await client.connectSocket(
      await server.signIn(`${nickname}@example.com`, nickname),
    );
    await socket.emitWithAck('join', { channelId });
    const result = await socket.emitWithAck('message:send', { channelId, text });
    if (!result.ok) throw new Error(`message:send was refused with ${result.reason}`);
    await client.fetchBody('POST', '/flags', {
      token: flagger.token,
      body: { kind: 'message', id: result.message.id },
    });
  }
  client.closeSockets();
}

/** Signs in through the app as a new moderator, whose settings no other variant shares. */
async function signInAsModerator(session: ScenarioSession): Promise<void> {
  const {
    t,
    app: { server },
  } = session;
  const nickname = `driver_${randomInt(1e6)}`;
  const email = `${nickname}@example.com`;
  await session.pressControl(t('account.signIn'));
  await session.fillField(t('account.email'), 'driver');
  await session.pressControl(t('account.sendCode'));
  await session.captureScreen('sign-in', t('account.emailInvalid'));
  await session.captureWithKeyboard('sign-in-keyboard');
  await session.fillField(t('account.email'), email);
  await session.pressControl(t('account.sendCode'));
  await session.captureScreen('sign-in-code', t('account.codeTitle'));
  await session.fillField(t('account.code'), server.environment.mailServer.getSignInCode(email));
  await session.captureScreen('nickname', t('account.nicknameTitle'));
  await runServerCommand('set-user-role', [email, 'moderator'], server.environment.variables);
  await session.fillField(t('account.nickname'), nickname);
  await session.pressControl(t('account.saveNickname'));
}

export async function runCommunityScenario(session: ScenarioSession): Promise<void> {
  const { t } = session;
  const phone = await session.openPhone();
  await session.pressControl(t('incidents.report.title'));
  await session.captureScreen('report-signed-out', t('incidents.report.signInPrompt'));
  await session.pressControl(t('common.close'));
  await session.openTab('Chats');
  await session.captureScreen('chats-signed-out', t('chat.signInPrompt'));
  await signInAsModerator(session);

  await session.captureScreen('chats', t('chat.kinds.region'));
  await phone.getButton(new RegExp(CHAT_MESSAGES.driver_two)).click();
  await session.captureScreen('channel', CHAT_MESSAGES.driver_one);
  await session.fillField(t('chat.message'), t('chat.phrases.thanks'));
  await session.captureWithKeyboard('channel-keyboard');
  await session.fillField(t('chat.message'), 'www.example.com');
  await session.pressControl(t('chat.send'));
  await session.captureScreen('channel-refused', t('common.errors.LINK_BLOCKED'));
  await session.fillField(t('chat.message'), '');
  await session.pressControl('driver_two');
  await session.captureScreen('message-actions', t('chat.blockNote'));
  await session.pressControl(t('common.close'));
  await phone.simulator.setOnline(false);
  await session.captureScreen('channel-offline', t('chat.offline'));
  await phone.simulator.setOnline(true);
  await session.pressControl(t('common.back'));

  await session.openTab('Menu');
  await session.captureScreen('menu-signed-in', t('moderation.title'));
  await session.pressControl(t('account.title'));
  await session.captureScreen('account', t('account.signOut'));
  await session.pressControl(t('common.back'));
  await session.pressControl(t('moderation.title'));
  await session.captureScreen('moderation', CHAT_MESSAGES.driver_one);
  await session.pressControl(t('moderation.ban'));
  await session.captureScreen('ban', t('moderation.banNote'));
  await session.pressControl(t('common.close'));
  await session.pressControl(t('moderation.tabs.bans'), 'tab');
  await session.captureScreen('moderation-empty', t('moderation.empty.bans'));
  await session.pressControl(t('common.back'));

  await session.openTab('Map');
  await session.pressControl(t('incidents.report.title'));
  await session.captureScreen('report', t('incidents.types.accident'));
  await session.pressControl(t('common.close'));
  await session.getControl(t('incidents.types.construction')).dispatchEvent('click');
  await session.captureScreen('incident', t('incidents.votes.confirm'));
  await session.pressControl(t('common.close'));

  await startDriveToPin(phone, SAMPLE_LOCATIONS.pharmacy, t);
  await openTripMenu(phone, t);
  await session.pressControl(t('guidance.menu.chat'));
  await session.captureScreen('corridor-channel', t('chat.phrases.clear'));
  await session.pressControl(t('common.back'));
  await phone.simulator.driveRoute({ speedKmh: 30, distanceM: 150, shouldFreezeTime: true });
  await session.captureScreen(
    'incident-passed',
    t('incidents.stillThere', { type: t('incidents.types.construction') }),
  );
}
