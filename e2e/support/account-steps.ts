import type { Language } from '@virage/contracts';
import { createTranslator } from '@virage/i18n';

import type { TemporaryServer } from '../../dev/temporary-server.ts';
import type { Phone } from './phone.ts';

interface Credentials {
  email: string;
  /** For an account that has not chosen one yet. */
  nickname?: string;
  language?: Language;
}

export async function openTab(
  phone: Phone,
  tabName: 'Map' | 'Chats' | 'Menu',
  language: Language = 'en',
): Promise<void> {
  const name = createTranslator(language)(`common.tabs.${tabName}`);
  await phone.page.getByRole('tab', { name, exact: true }).click();
}

/** Opens the Menu row whose label starts with `title`. */
export async function openMenuItem(
  phone: Phone,
  title: string,
  language?: Language,
): Promise<void> {
  await openTab(phone, 'Menu', language);
  await phone.getButton(new RegExp(`^${title}`)).click();
}

/** Fills the open sign-in screen, with the code that the server's SMTP server received. */
export async function completeSignIn(
  phone: Phone,
  server: TemporaryServer,
  { email, nickname, language = 'en' }: Credentials,
): Promise<void> {
  const t = createTranslator(language);
  const getField = (name: string) => phone.page.getByRole('textbox', { name, exact: true });
  await getField(t('account.email')).fill(email);
  await phone.getButton(t('account.sendCode')).click();
  const codeField = getField(t('account.code'));
  await codeField.waitFor();
  await codeField.fill(server.environment.mailServer.getSignInCode(email));
  await codeField.waitFor({ state: 'detached' });
  if (nickname === undefined) return;
  await getField(t('account.nickname')).fill(nickname);
  await phone.getButton(t('account.saveNickname')).click();
  await getField(t('account.nickname')).waitFor({ state: 'detached' });
}

/** Signs in from the Menu, and returns to the Map. */
export async function signInOnPhone(
  phone: Phone,
  server: TemporaryServer,
  credentials: Credentials,
): Promise<void> {
  const { language = 'en' } = credentials;
  await openMenuItem(phone, createTranslator(language)('account.signIn'), language);
  await completeSignIn(phone, server, credentials);
  await openTab(phone, 'Map', language);
}
