import { expect, test } from 'vitest';

import { SAMPLE_LOCATIONS } from '../../dev/sample-map/town-plan.ts';
import { runServerCommand } from '../../dev/server-process.ts';
import { completeSignIn, openMenuItem, openTab, signInOnPhone } from '../support/account-steps.ts';
import { setUpAppSuite } from '../support/app-suite.ts';
import { openTripMenu, startDriveToPin } from '../support/driving.ts';

const app = setUpAppSuite();

async function openTownChannel(phone) {
  await openTab(phone, 'Chats');
  await phone.getButton(/^Belrive/).click();
}

/** Returns the message's bubble. */
async function postMessage(phone, text) {
  const field = phone.page.getByRole('textbox', { name: 'Message' });
  await field.fill(text);
  await phone.getButton('Send').click();
  await expect.poll(() => field.inputValue()).toBe('');
  return phone.page.getByText(text, { exact: true });
}

async function findTownMessages({ token }) {
  const { client } = app.server;
  const { channels } = await client.fetchBody('GET', '/chat/channels', {
    token,
    query: SAMPLE_LOCATIONS.townHall,
  });
  return (await client.fetchBody('GET', `/chat/channels/${channels[0].id}/messages`, { token }))
    .messages;
}

test('acceptance check 10: Chats asks for sign-in, and then shows a posted message', async () => {
  const phone = await app.openPhone();
  await openTab(phone, 'Chats');
  await phone.getText('Sign in to chat with drivers near you').waitFor();
  await phone.getButton('Sign in').click();
  await completeSignIn(phone, app.server, { email: 'new@example.com', nickname: 'driver_one' });
  await openTownChannel(phone);
  await (await postMessage(phone, 'Right lane closed after exit 7.')).waitFor();
  expect(await findTownMessages(await app.server.signIn('reader@example.com'))).toMatchObject([
    { authorNickname: 'driver_one', text: 'Right lane closed after exit 7.' },
  ]);
});

test('three flags hide a message, and a moderator restores it and bans its author', async () => {
  const author = await app.openPhone();
  await signInOnPhone(author, app.server, { email: 'author@example.com', nickname: 'road_rage' });
  await openTownChannel(author);
  const bubble = await postMessage(author, 'Learn to drive, all of you');
  await bubble.waitFor();

  for (const email of ['first@example.com', 'second@example.com']) {
    const { token } = await app.server.signIn(email);
    const { id } = (await findTownMessages({ token })).at(-1);
    await app.server.client.fetchBody('POST', '/flags', { token, body: { kind: 'message', id } });
  }
  const email = 'moderator@example.com';
  await app.server.signIn(email, 'moderator');
  await runServerCommand('set-user-role', [email, 'moderator'], app.server.environment.variables);
  const moderator = await app.openPhone();
  await signInOnPhone(moderator, app.server, { email });
  await openTownChannel(moderator);
  await moderator.getButton(/^road_rage/).click();
  await moderator.getButton(/^Flag message/).click();
  await bubble.waitFor({ state: 'hidden' });

  await moderator.getButton('Back').click();
  await openMenuItem(moderator, 'Moderation');
  await moderator.getText('3 flags').waitFor();
  await moderator.getButton('Restore').click();
  await bubble.waitFor();

  await moderator.getText('Recently reviewed').waitFor();
  await moderator.getButton('Ban user').click();
  await moderator.getButton('For 1 day').click();
  await author.getText(/^You can't post or report until \w+ \d+, \d{4}, \d\d:\d\d/).waitFor();
  expect(await author.getButton('Send').count()).toBe(0);

  await moderator.page.getByRole('tab', { name: 'Bans' }).click();
  await moderator.getButton('Lift ban on road_rage').click();
  await author.getButton('Send').waitFor();
});

test('the corridor channel opens from Guidance and follows the drive, which goes on', async () => {
  const phone = await app.openPhone();
  await signInOnPhone(phone, app.server, { email: 'guided@example.com', nickname: 'driver_two' });
  await startDriveToPin(phone, SAMPLE_LOCATIONS.camera);
  await openTripMenu(phone);
  await phone.getButton(/^Road chat, Avenue de la Gare/).click();
  await phone.getButton('Send “Slow traffic”').click();
  await phone.getText(/^You · /).waitFor();

  const promptCount = (await phone.getSpokenTexts()).length;
  await phone.simulator.driveRoute({ remainingDistanceM: 400 });
  await phone.getText("You're now on D 751").waitFor();
  await phone.getButton('Switch chat').click();
  await phone.page.getByRole('heading', { name: 'D 751' }).waitFor();
  expect((await phone.getSpokenTexts()).length).toBeGreaterThan(promptCount);
  expect((await phone.simulator.getSessionStates()).at(-1)).toBe('guiding');
});
