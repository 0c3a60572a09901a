import Sheet from '@gorhom/bottom-sheet';
import { describe, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { updateSession } from '../src/store/auth-session-slice.ts';
import { fillField, openMenuItem, USER } from '../test/account-fixtures.ts';
import { createFakeMap } from '../test/fake-map.tsx';
import { createIncident, driveEast, startGuidance } from '../test/guidance-screen.ts';
import { dropPin, PHARMACY, pressControl, renderTripApp } from '../test/trip-fixtures.ts';

const QUESTION = 'Discard what you typed?';
const COMMENT_LABEL = 'Comment (optional)';

const pressBack = () => act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
const dragSheetDown = () =>
  act(async () => screen.UNSAFE_getAllByType(Sheet).at(-1).props.onClose());
const pressClose = () => pressControl('Close');

async function pressControls(...names) {
  for (const name of names) await pressControl(name);
}

const signIn = ({ runtime }, user = USER) =>
  act(async () => runtime.store.dispatch(updateSession({ token: 'token', user })));

async function renderSignedInApp() {
  const app = await renderTripApp();
  app.api.incidents = { sendReport: jest.fn(async ({ id }) => createIncident(0, { id })) };
  await signIn(app);
  return app;
}

async function openPlaceCard() {
  dropPin(PHARMACY);
  await screen.findByRole('heading', { name: '12 Rue de Paris' });
}

async function openFavorites({ runtime }) {
  await act(async () => runtime.services.favorites.saveFavorite('custom', PHARMACY, 'Gym'));
  await openMenuItem('Favorites');
}

describe.each([
  ['a new favorite', openPlaceCard, ['Save to favorites'], 'Name', '12 Rue de Paris'],
  ['a renamed favorite', openFavorites, ['Edit Gym', 'Rename'], 'Name', 'Gym'],
  ['a nickname', () => openMenuItem('Account'), ['Change nickname'], 'Nickname', USER.nickname],
  ['a report', () => {}, ['Report incident', 'Add a comment'], COMMENT_LABEL, ''],
])('the sheet of %s', (_name, openScreen, buttonNames, fieldLabel, savedText) => {
  test('asks before it discards typed text', async () => {
    await openScreen(await renderSignedInApp());
    await pressControls(...buttonNames);
    await fillField(fieldLabel, 'Chez Cam');

    for (const closeSheet of [pressBack, dragSheetDown]) {
      await closeSheet();
      expect(screen.getByText(QUESTION)).toBeOnTheScreen();
      await pressControl('Keep editing');
      expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('Chez Cam');
    }

    await pressBack();
    await pressControls('Discard', ...buttonNames);
    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue(savedText);
  });

  test('closes at once with blank or unchanged text', async () => {
    await openScreen(await renderSignedInApp());
    for (const text of [' ', `${savedText} `]) {
      await pressControls(...buttonNames);
      expect(screen.getByLabelText(fieldLabel).props.value).toBe(savedText);
      await fillField(fieldLabel, text);
      await pressBack();
      expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    }
  });
});

test('in a moving car a favorite name is kept without a question', async () => {
  await driveEast(await renderTripApp(), 0, 40);
  await openPlaceCard();
  await pressControl('Save to favorites');
  await fillField('Name', 'Chez Cam');
  await pressBack();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();

  await pressControl('Save to favorites');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Chez Cam');
});

test.each([
  ['is sent once it is reopened', ['Continue your comment'], 'Ice'],
  ['is not sent unseen', [], undefined],
])('in guidance a comment is kept without a question, and %s', async (_name, steps, expected) => {
  const app = await renderSignedInApp();
  await startGuidance(app);
  await pressControls('Report incident', 'Add a comment');
  await fillField(COMMENT_LABEL, 'Ice');
  await pressBack();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  await pressControl('Report incident');
  await pressClose();

  await pressControls('Report incident', ...steps, 'Hazard');
  await screen.findByText('Report sent. Thank you');
  expect(app.api.incidents.sendReport.mock.lastCall[0].comment).toBe(expected);

  await pressControls('Report incident', 'Add a comment');
  expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue('');
});

test('sign-in keeps its email and nickname when it is left, until the account changes', async () => {
  const app = await renderTripApp();
  const newUser = { ...USER, hasChosenNickname: false };
  await openMenuItem('Account');
  await fillField('Email', 'driver@exa');
  await pressControls('Back', /^Account/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('driver@exa');

  await signIn(app, newUser);
  await fillField('Nickname', 'cami');
  await pressControls('Back', /^Account/);
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('cami');

  await act(async () => app.runtime.services.auth.signOut());
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
  await signIn(app, { ...newUser, id: 'user-2' });
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('');
});

describe('an unsent chat message', () => {
  const getMessageField = () => screen.getByLabelText('Message');

  async function openChannelWithDraft(options) {
    const app = await renderTripApp(options);
    const region = { kind: 'region', centerLat: 48, centerLng: -2 };
    app.api.chat = {
      findChannels: async () => ['Rennes', 'Cesson'].map((name) => ({ ...region, id: name, name })),
      getMessagePage: async () => ({ messages: [], hasOlderMessages: false }),
      listBlockedUsers: async () => [],
    };
    await signIn(app);
    await pressControls(/^Chats/, /^Rennes, /);
    await fillField('Message', 'Slow after');
    return app;
  }

  test('is kept for its own channel only', async () => {
    await openChannelWithDraft();
    await pressControls('Back', /^Cesson, /);
    expect(getMessageField()).toHaveDisplayValue('');
    await pressControls('Back', /^Rennes, /);
    expect(getMessageField()).toHaveDisplayValue('Slow after');
  });

  test('is cleared at sign-out', async () => {
    const app = await openChannelWithDraft();
    await pressControl('Back');
    await act(async () => app.runtime.services.auth.signOut());
    await signIn(app);
    await pressControl(/^Rennes, /);
    expect(getMessageField()).toHaveDisplayValue('');
  });

  test('is kept through a render error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const MapMarker = jest.fn(() => null);
    await openChannelWithDraft({ map: { ...createFakeMap().components, MapMarker } });
    await pressControls('Back', 'Map');
    MapMarker.mockImplementation(() => {
      throw new Error('MapMarker failed');
    });
    dropPin(PHARMACY);
    await screen.findByText('Something went wrong');
    MapMarker.mockImplementation(() => null);
    await pressControls('Retry', 'Close', /^Chats/, /^Rennes, /);
    expect(getMessageField()).toHaveDisplayValue('Slow after');
    consoleError.mockRestore();
  });

  test.each([
    ['Slow after', ''],
    ['Clear now', 'Clear now'],
  ])(
    '%j becomes %j when "Slow after" is acknowledged after a reopening',
    async (text, expected) => {
      const { socket } = await openChannelWithDraft();
      let acknowledgeMessage;
      socket.setHandler('message:send', (draft) => {
        const message = { ...draft, id: '1', authorId: USER.id, createdAt: USER.createdAt };
        return new Promise(
          (resolve) => (acknowledgeMessage = () => resolve({ ok: true, message })),
        );
      });
      await pressControls('Send', 'Back', /^Rennes, /);
      await fillField('Message', text);
      await act(async () => acknowledgeMessage());
      expect(getMessageField()).toHaveDisplayValue(expected);
    },
  );
});
