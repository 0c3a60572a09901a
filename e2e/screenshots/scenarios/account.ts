import { randomInt } from 'node:crypto';

import { createAccount } from '../../support/create-account.ts';
import type { ScenarioSession } from '../scenario-session.ts';

export async function runSignInScenario(session: ScenarioSession): Promise<void> {
  const { t, app } = session;
  const nickname = `Maximilienne_${randomInt(1e6, 1e7)}`;
  const email = `${nickname.toLowerCase()}@example.com`;
  await session.openPhone();
  await session.openTab('Menu');
  await session.pressControl(t('account.title'));
  await session.captureScreen('email', t('account.emailNote'));
  await session.fillField(t('account.email'), 'driver');
  await session.pressControl(t('account.sendCode'));
  await session.captureWithKeyboard('email-invalid-keyboard', t('account.sendCode'));

  await session.fillField(t('account.email'), email);
  await session.pressControl(t('account.sendCode'));
  await session.captureScreen('code', t('account.codeTitle'));
  const code = app.server.environment.mailServer.getSignInCode(email);
  await session.fillField(t('account.code'), code === '123456' ? '654321' : '123456');
  await session.phone.getText(t('common.errors.CODE_INVALID')).waitFor();
  await session.captureWithKeyboard('code-invalid-keyboard', t('account.signIn'));

  await session.fillField(t('account.code'), code);
  await session.captureScreen('nickname', t('account.nicknameTitle'));
  await session.pressControl(t('account.saveNickname'));
  await session.captureWithKeyboard('nickname-invalid-keyboard', t('account.saveNickname'));
  await session.fillField(t('account.nickname'), nickname);
  await session.pressControl(t('account.saveNickname'));
  await session.captureScreen('account', t('account.sync.justNow'));
  await session.pressControl(t('common.back'));
  await session.captureScreen('menu', t('menu.settings.title'));
}

export async function runAccountScenario(session: ScenarioSession): Promise<void> {
  const { t, app } = session;
  const { token, user } = await createAccount(app.server, 'moderator');
  const blockedAccount = await createAccount(app.server);
  await app.server.client.fetchBody('PUT', `/chat/blocks/${blockedAccount.user.id}`, { token });
  const { page, simulator } = await session.openPhone({ token, storedData: { user } });
  await session.openTab('Menu');
  await session.captureScreen('menu-moderator', t('moderation.title'));
  await session.pressControl(t('account.title'));
  // A real ban would appear in the moderation scenario.
  const bannedUntil = new Date(Date.now() + 86_400_000).toISOString();
  await page.route('**/auth/refresh', (route) =>
    route.fulfill({ json: { token, user: { ...user, bannedUntil } } }),
  );
  await simulator.setInForeground(false);
  await simulator.setInForeground(true);
  await page.getByRole('alert').waitFor();
  await session.captureWithScrolling('banned', t('chat.blockedDrivers'));
  await session.pressControl(t('account.changeNickname'));
  await session.captureWithKeyboard('change-nickname-keyboard', t('account.saveNickname'));
  await session.pressControl(t('common.close'));
  await session.pressControl(t('account.deleteAccount'));
  await session.captureScreen('delete-account', t('account.deleteMessage'));
  await session.pressControl(t('common.cancel'));
  await session.pressControl(t('common.back'));

  await simulator.setOnline(false);
  await session.pressControl(t('menu.settings.title'));
  await session.pressControl(t('menu.settings.voiceOn'), 'switch');
  await session.pressControl(t('common.back'));
  await session.captureScreen('menu-unsynced', t('account.sync.waiting', { count: 1 }));
  await session.pressControl(t('account.title'));
  await session.pressControl(t('account.signOut'));
  await session.captureScreen('sign-out-unsynced', t('account.unsyncedMessage'));
  await session.pressControl(t('common.cancel'));

  await page.route('**/{auth/refresh,sync}', (route) =>
    route.fulfill({ status: 401, json: { code: 'UNAUTHORIZED', message: '' } }),
  );
  await simulator.setOnline(true);
  await session.fillField(t('account.email'), 'other@example.com');
  await page.getByRole('alert').waitFor();
  await session.captureWithScrolling('session-expired', t('account.signOutNote'));
}
