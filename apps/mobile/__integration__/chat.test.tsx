import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '../src/lib/api-error.ts';
import { createSignedInDevice, fillField, openTab, USER } from '../test/account-fixtures.ts';
import { createObservableValue } from '../test/observable-value.ts';
import { renderApp } from '../test/render-app.tsx';
import { advanceTimers, CAR_POSITION, pressControl } from '../test/trip-fixtures.ts';

const CHANNEL = {
  id: 'region-1',
  kind: 'region',
  name: 'Rennes',
  centerLat: 48.11,
  centerLng: -1.68,
};
const channelId = CHANNEL.id;

function createMessage(id, fields) {
  const createdAt = '2026-06-15T09:48:00.000Z';
  return {
    id: String(id),
    channelId,
    authorId: 'user-2',
    authorNickname: 'driver_one',
    text: `Text ${id}`,
    createdAt,
    hidden: false,
    flagCount: 0,
    ...fields,
  };
}

const getShownTexts = () => screen.queryAllByText(/^Text \d+$/).map(({ props }) => props.children);
const waitForTexts = (...ids) =>
  waitFor(() => expect(getShownTexts()).toEqual(ids.map((id) => `Text ${id}`)));
const toPage = (ids, hasOlderMessages = false) => ({
  messages: ids.map((id) => createMessage(id)),
  hasOlderMessages,
});

async function openChats(page = toPage([1, 2])) {
  const chat = {
    findChannels: async () => [CHANNEL],
    getMessagePage: jest.fn(async () => page),
    listBlockedUsers: jest.fn(async () => []),
    setUserBlocked: jest.fn(async () => {}),
  };
  const app = await renderApp(createSignedInDevice({ api: { chat } }));
  await act(async () => app.location.emitFix({ ...CAR_POSITION, speedKmh: 0 }));
  await openTab('Chats');
  const getSentDrafts = () =>
    app.socket.sentEvents
      .filter(({ event }) => event === 'message:send')
      .map(({ payload }) => payload);
  return { ...app, chat, getSentDrafts };
}

async function openChannel(page) {
  const app = await openChats(page);
  await pressControl(/^Rennes, .* unread/);
  return app;
}

const acceptMessage = (draft) => ({
  ok: true,
  message: createMessage(9, { ...draft, authorId: USER.id }),
});

test('counts unread messages, and keeps their age live', async () => {
  const { socket, clock } = await openChats();
  await screen.findByLabelText('Rennes, driver_one: Text 2, 2 unread messages');
  act(() => socket.emitEvent('message:new', createMessage(3)));
  await pressControl(/^Rennes, .* 3 unread/);
  await screen.findByLabelText('driver_one, 12 min, Text 3');
  await act(async () => clock.advanceTime(60_000));
  await screen.findByLabelText('driver_one, 13 min, Text 3');
  await pressControl('Back');
  expect(await screen.findByLabelText('Rennes, driver_one: Text 3, 13 min')).toBeOnTheScreen();
  await openTab('Menu');
  expect(screen.queryByText('Moderation')).toBeNull();
});

test('does not say that the area has no chats while the first lookup is running', async () => {
  const chat = { findChannels: () => new Promise(() => {}), listBlockedUsers: async () => [] };
  const { location } = await renderApp(createSignedInDevice({ api: { chat } }));
  await openTab('Chats');
  await act(async () => location.emitFix({ ...CAR_POSITION, speedKmh: 0 }));
  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByText('There are no chats in this area')).toBeNull();
});

test('a reconnection rejoins, and catches up on every loaded page with no gap or duplicate', async () => {
  const { socket, chat } = await openChannel(toPage([3, 4], true));
  chat.getMessagePage.mockResolvedValueOnce(toPage([1, 2]));
  await pressControl('Show earlier messages');
  await waitForTexts(1, 2, 3, 4);
  act(() => socket.dropConnection());
  await screen.findByText(/^Reconnecting/);

  // Meanwhile 2 is hidden, and 5 and 6 are posted. During the fetch 7 is posted, and 5 is hidden.
  let resolveNewestPage;
  chat.getMessagePage.mockImplementation(async (_channelId, before) =>
    before === '5' ? toPage([1, 3, 4]) : new Promise((resolve) => (resolveNewestPage = resolve)),
  );
  socket.sentEvents.length = 0;
  await act(async () => socket.restoreConnection());
  await act(async () => {
    socket.emitEvent('message:new', createMessage(6));
    socket.emitEvent('message:new', createMessage(7));
    socket.emitEvent('message:hidden', { channelId, messageId: '5' });
    resolveNewestPage(toPage([5, 6], true));
  });
  await waitForTexts(1, 3, 4, 6, 7);
  expect(socket.sentEvents).toContainEqual({ event: 'join', payload: { channelId } });
});

test('after an offline restart, cached messages are read-only and a hidden one stays hidden', async () => {
  const { socket, storageEntries } = await openChannel();
  act(() => socket.emitEvent('message:hidden', { channelId, messageId: '1' }));
  await advanceTimers(3000);
  screen.unmount();

  await renderApp(createSignedInDevice({ storageEntries, isOnline: createObservableValue(false) }));
  await openTab('Chats');
  await pressControl(/^Rennes/);
  await waitForTexts(2);
  expect(screen.getByText('No connection. You can read saved messages.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message').props.readOnly).toBe(true);
  expect(screen.queryByLabelText(/^Send “/)).toBeNull();
});

test('a failure to load earlier messages gives a message', async () => {
  const { chat } = await openChannel(toPage([3, 4], true));
  chat.getMessagePage.mockRejectedValue(new ApiError('INTERNAL_ERROR'));
  await pressControl('Show earlier messages');
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

test('the character count appears near the limit, and counts an emoji once', async () => {
  await openChannel();
  await fillField('Message', 'a'.repeat(399));
  expect(screen.queryByText(/ \/ 500$/)).toBeNull();
  await fillField('Message', `${'a'.repeat(399)}👍🏽`);
  expect(screen.getByText('400 / 500')).toBeOnTheScreen();
});

test('a refused message keeps its text, and says why with the wait', async () => {
  const { socket, clock } = await openChannel();
  await fillField('Message', 'See t.me/x');
  await pressControl('Send');
  await screen.findByText("Not sent. Links aren't allowed");

  socket.setHandler('message:send', () => ({ ok: false, reason: 'RATE_LIMITED', retryAfterS: 4 }));
  await fillField('Message', 'Clear');
  await pressControl('Send');
  await screen.findByText('Not sent. Wait 4 s and try again');
  await act(async () => clock.advanceTime(3000));
  await screen.findByText('Not sent. Wait 1 s and try again');
  await pressControl('Back');
  await pressControl(/^Rennes/);
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Clear');
});

test('a resend after a lost acknowledgement carries the same id, and shows once', async () => {
  const { socket, getSentDrafts } = await openChannel();
  socket.setHandler('message:send', (draft) =>
    socket.emitEvent('message:new', acceptMessage(draft).message),
  );
  await fillField('Message', 'Text 9');
  await pressControl('Send');
  await screen.findByText('Not sent. No connection');
  socket.setHandler('message:send', acceptMessage);
  await pressControl('Send');
  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
  const [firstDraft, secondDraft] = getSentDrafts();
  expect(secondDraft).toEqual({
    channelId,
    text: 'Text 9',
    clientMessageId: firstDraft.clientMessageId,
  });
  await waitForTexts(1, 2, 9);
});

test('in a moving car, a phrase takes one tap and the keyboard asks for a passenger once an hour', async () => {
  const { socket, location, clock, isInForeground, getSentDrafts } = await openChannel();
  socket.setHandler('message:send', acceptMessage);
  await act(async () => {
    clock.advanceTime(2000);
    location.emitFix({
      ...CAR_POSITION,
      lat: CAR_POSITION.lat + 0.0002,
      speedKmh: 40,
      headingDeg: 0,
    });
  });
  await pressControl('Send “Slow traffic”');
  await waitFor(() => expect(getSentDrafts()).toMatchObject([{ text: 'Slow traffic' }]));

  fireEvent(screen.getByLabelText('Message'), 'focus');
  await pressControl("I'm a passenger");
  fireEvent(screen.getByLabelText('Message'), 'focus');
  expect(screen.queryByText('Is a passenger typing?')).toBeNull();

  await act(async () => isInForeground.setValue(false));
  await act(async () => {
    clock.advanceTime(3_700_000);
    isInForeground.setValue(true);
  });
  await act(async () => location.emitFix({ ...CAR_POSITION, speedKmh: 40, headingDeg: 0 }));
  fireEvent(screen.getByLabelText('Message'), 'focus');
  expect(screen.getByText('Is a passenger typing?')).toBeOnTheScreen();
});

test('blocking an author hides their earlier and later messages', async () => {
  const { socket, chat } = await openChannel();
  chat.listBlockedUsers.mockResolvedValue([{ id: 'user-2', nickname: 'driver_one' }]);
  await pressControl(/Text 2$/);
  await pressControl(/^Block driver_one/);
  act(() => {
    socket.emitEvent('message:new', createMessage(3));
    socket.emitEvent('message:new', createMessage(4, { authorId: 'user-3' }));
  });
  await waitForTexts(4);
  expect(chat.setUserBlocked).toHaveBeenCalledWith('user-2', true);
});
