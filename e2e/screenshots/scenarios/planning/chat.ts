import { SAMPLE_LOCATIONS } from '../../../../dev/sample-map/index.ts';
import { openTripMenu, startDriveToPin } from '../../../support/driving.ts';
import type { ScenarioSession } from '../../scenario-session.ts';
import { MESSAGE_TEXTS, seedCommunity } from './community-data.ts';

const TOWN_NAME_PATTERN = '(Belrive|Бельрив)';

export async function runChatScenario(session: ScenarioSession): Promise<void> {
  const { t } = session;
  const { driver, bannedDriver, channelId } = await seedCommunity(session.app.server);
  const openChannel = () => session.phone.getButton(new RegExp(`^${TOWN_NAME_PATTERN}`)).click();
  const fillMessage = (text: string) => session.fillField(t('chat.message'), text);

  await session.openPhone();
  await session.openTab('Chats');
  await session.captureScreen('signed-out', t('chat.signInPrompt'));

  const { simulator, page } = await session.openPhone({
    ...driver,
    position: { lat: 52.52, lng: 13.405 },
  });
  await page.addInitScript(() => localStorage.removeItem('query-cache'));
  await session.captureErrorScreen('chats-error', '/chat/channels', async () => {
    await session.restartApp();
    await session.openTab('Chats');
  });
  await session.captureLoadingScreen('chats-loading', '/chat/channels', () =>
    session.pressControl(t('common.retry')),
  );
  await session.captureScreen('no-channels', t('chat.noChannels'));
  // With the clock stopped, the automatic retry cannot replace the error before Retry is pressed.
  await simulator.setTimeScale(0);
  const messagesPath = `/chat/channels/${channelId}/messages`;
  await session.captureErrorScreen('channel-error', messagesPath, async () => {
    await simulator.setPosition(SAMPLE_LOCATIONS.southApproach);
    await simulator.advanceSeconds(10);
    await openChannel();
  });
  await session.captureLoadingScreen('channel-loading', messagesPath, () =>
    session.pressControl(t('common.retry')),
  );
  await session.captureScreen('channel', MESSAGE_TEXTS.own);
  await fillMessage(`${MESSAGE_TEXTS.second} `.repeat(8));
  await session.captureWithKeyboard('long-message', t('chat.send'));
  await fillMessage('www.example.com');
  await session.pressControl(t('chat.send'));
  await session.phone.getText(t('common.errors.LINK_BLOCKED')).waitFor();
  await session.captureWithKeyboard('refused-message', t('chat.send'));
  await fillMessage('');
  await session.pressControl('driver_two');
  await session.captureScreen('message-actions', t('chat.blockNote'));
  await session.pressControl(t('common.close'));
  await simulator.setOnline(false);
  await session.captureScreen('channel-offline', t('chat.offline'));
  await session.pressControl(t('common.back'));
  await session.captureScreen('chats-offline', t('chat.offline'));

  await session.openPhone(bannedDriver);
  await session.openTab('Chats');
  await session.captureScreen('chats-banned', MESSAGE_TEXTS.own);
  await openChannel();
  await session.captureScreen('channel-banned', MESSAGE_TEXTS.second);

  const phone = await session.openSignedInPhone();
  await startDriveToPin(phone, SAMPLE_LOCATIONS.pharmacy, t);
  await openTripMenu(phone, t);
  // Until the road's channel has been looked up, the row opens the town's.
  await phone
    .getButton(new RegExp(`^${t('guidance.menu.chat')}, (?!${TOWN_NAME_PATTERN})`))
    .click();
  await session.captureScreen('corridor-empty', t('chat.emptyChannel'));
  await phone.simulator.driveRoute({ speedKmh: 30, distanceM: 50, shouldFreezeTime: true });
  await session.pressControl(t('chat.message'), 'textbox');
  await session.captureScreen('passenger-check', t('chat.passenger.title'));
}
