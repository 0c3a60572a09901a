import { describe, expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { selectActiveRoute } from '../src/store/guidance-slice.ts';
import { createSignedInDevice, USER } from '../test/account-fixtures.ts';
import { renderApp } from '../test/render-app.tsx';
import {
  advanceTimers,
  CAR_POSITION,
  dropPin,
  PHARMACY,
  pressControl,
  renderTripApp,
} from '../test/trip-fixtures.ts';

const getActiveRoute = (app) => selectActiveRoute(app.runtime.store.getState());
const findOpenModal = () =>
  screen.UNSAFE_queryAllByType(Modal).findLast(({ props }) => props.visible);

/** Android gives the press to an open modal, and otherwise to the app's handlers. */
async function pressBack(app) {
  let isHandled = true;
  await act(async () => {
    const modal = findOpenModal();
    if (modal) modal.props.onRequestClose();
    else isHandled = app.pressBack();
  });
  await advanceTimers(500);
  return isHandled;
}

async function startDrive() {
  const app = await renderTripApp();
  dropPin(PHARMACY);
  await pressControl('Route');
  await screen.findAllByRole('radio');
  await pressControl('Go');
  await advanceTimers(100);
  // The first drive asks its questions in modal sheets.
  while (findOpenModal()) await pressBack(app);
  return app;
}

async function renderModeratorApp() {
  const channel = {
    id: 'region-1',
    kind: 'region',
    name: 'Rennes',
    centerLat: 48.11,
    centerLng: -1.68,
  };
  const author = { id: 'user-2', nickname: 'driver_one', hiddenCount: 0, banCount: 0 };
  const { createdAt } = USER;
  const message = {
    id: '1',
    channelId: channel.id,
    authorId: author.id,
    authorNickname: author.nickname,
    text: 'Right lane closed',
    createdAt,
    hidden: false,
    flagCount: 0,
  };
  const entranceEdit = {
    id: '7',
    action: 'label',
    before: { ...CAR_POSITION, label: '1' },
    after: { ...CAR_POSITION, label: '2' },
    author,
    createdAt,
  };
  const api = {
    chat: {
      findChannels: async () => [channel],
      getMessagePage: async () => ({ messages: [message], hasOlderMessages: false }),
      listBlockedUsers: async () => [],
    },
    moderation: { getQueue: async () => ({ cases: [], entranceEdits: [entranceEdit] }) },
  };
  const app = await renderApp(createSignedInDevice({ user: { ...USER, role: 'moderator' }, api }));
  await act(async () => app.location.emitFix({ ...CAR_POSITION, speedKmh: 0 }));
  return app;
}

describe('links', () => {
  test.each([
    'geo:0,0?q=48.12,-1.67(Chez%20Paul)',
    'virage://place?lat=48.12&lng=-1.67&name=Chez+Paul',
  ])('%s opens the Place card and starts nothing', async (url) => {
    const app = await renderTripApp();
    await pressControl('Menu');
    await act(async () => app.openLink(url));
    expect(await screen.findByRole('heading', { name: 'Chez Paul' })).toBeOnTheScreen();
    await screen.findByText('48.12000, -1.67000');
    expect(app.api.routing.findRoutes).not.toHaveBeenCalled();
  });

  test('a link with an address opens Search on it', async () => {
    const app = await renderTripApp();
    await act(async () => app.openLink('geo:0,0?q=12+rue+de+Paris'));
    expect(await screen.findByText(PHARMACY.name)).toBeOnTheScreen();
    expect(screen.getByLabelText('Search')).toHaveDisplayValue('12 rue de Paris');
  });

  test('the link that launched the app is opened', async () => {
    const subscribeToIncomingLinks = (listener) => {
      void Promise.resolve('virage://search?q=gare').then(listener);
      return () => {};
    };
    await renderTripApp({ systemLinks: { subscribeToIncomingLinks } });
    expect(await screen.findByLabelText('Search')).toHaveDisplayValue('gare');
  });

  test('a malformed link gives a message', async () => {
    const app = await renderTripApp();
    await act(async () => app.openLink('geo:north,east'));
    expect(screen.getByText("This link doesn't lead to a place")).toBeOnTheScreen();
  });

  test('during a drive, a link changes the route only when the driver asks', async () => {
    const app = await startDrive();
    const { findRoutes } = app.api.routing;
    findRoutes.mockClear();
    await act(async () => app.openLink('geo:48.12,-1.67'));
    await screen.findByText('48.12000, -1.67000');
    expect(findRoutes).not.toHaveBeenCalled();

    await pressControl('Add as a stop');
    await advanceTimers(100);
    expect(findRoutes.mock.lastCall[0].waypoints).toMatchObject([{ lat: 48.12, lng: -1.67 }]);
    expect(findOpenModal()).toBeUndefined();
  });
});

describe("Android's back button", () => {
  test('closes one layer of the Map at a time, then leaves the app', async () => {
    const app = await renderTripApp();
    for (const name of ['Where to?', 'Pharmacy', /^Pharmacie du Thabor, /, 'Route', /^Edit trip/])
      await pressControl(name);
    await screen.findByRole('heading', { name: 'Your trip' });

    for (const expectedButton of ['Go', 'Route', /^Pharmacie du Thabor, /, 'Where to?']) {
      expect(await pressBack(app)).toBe(true);
      expect(screen.getByRole('button', { name: expectedButton })).toBeOnTheScreen();
    }
    expect(await pressBack(app)).toBe(false);
  });

  test('closes the save sheet and keeps the Place card', async () => {
    const app = await renderTripApp();
    dropPin(PHARMACY);
    await pressControl('Save to favorites');
    expect(findOpenModal()).toBeDefined();
    await pressBack(app);
    expect(findOpenModal()).toBeUndefined();
    expect(screen.getByRole('button', { name: 'Route' })).toBeOnTheScreen();
  });

  test.each([
    [['Where to?']],
    [['Chats']],
    [['Menu', /^Favorites/]],
    [['Menu', /^History/]],
    [['Menu', /^Settings/]],
    [['Menu', /^Account/]],
    [['Menu', /^About/]],
  ])('returns to the Map from %p in as many presses', async (buttonNames) => {
    const app = await renderTripApp();
    for (const name of buttonNames) await pressControl(name);
    for (let count = 0; count < buttonNames.length; count++) {
      expect(screen.queryByRole('button', { name: 'Where to?' })).toBeNull();
      expect(await pressBack(app)).toBe(true);
    }
    expect(screen.getByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
  });

  test("closes a message's sheet, then the Channel", async () => {
    const app = await renderModeratorApp();
    for (const name of [/^Chats/, /^Rennes, /, /^driver_one, /]) await pressControl(name);
    expect(findOpenModal()).toBeDefined();
    await pressBack(app);
    expect(findOpenModal()).toBeUndefined();
    expect(screen.getByRole('button', { name: 'Send' })).toBeOnTheScreen();

    expect(await pressBack(app)).toBe(true);
    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
    expect(screen.getByRole('button', { name: /^Rennes, / })).toBeOnTheScreen();
  });

  test('closes a confirmation, then Moderation', async () => {
    const app = await renderModeratorApp();
    for (const name of ['Menu', /^Moderation/]) await pressControl(name);
    await pressControl('Edits', 'tab');
    await pressControl('Revert all by this author');
    expect(findOpenModal()).toBeDefined();
    await pressBack(app);
    expect(findOpenModal()).toBeUndefined();
    expect(screen.getByRole('tab', { name: 'Edits' })).toBeOnTheScreen();

    expect(await pressBack(app)).toBe(true);
    expect(screen.queryByRole('tab', { name: 'Edits' })).toBeNull();
    expect(screen.getByRole('button', { name: /^Moderation/ })).toBeOnTheScreen();
  });

  test('closes each sheet of Guidance and keeps the drive', async () => {
    const app = await startDrive();
    for (const [buttonName, name] of [
      [/^Trip options/, 'Trip options'],
      ['Report incident', 'Report incident'],
      ['End', 'End this drive?'],
    ]) {
      await pressControl(buttonName);
      await screen.findByRole('heading', { name });
      await pressBack(app);
      expect(screen.queryByRole('heading', { name })).toBeNull();
      expect(findOpenModal()).toBeUndefined();
    }
    expect(getActiveRoute(app)).toBeDefined();
  });

  test('never ends a drive, however often it is pressed', async () => {
    const app = await startDrive();
    for (let count = 0; count < 5; count++) {
      expect(await pressBack(app)).toBe(true);
      expect(getActiveRoute(app)).toBeDefined();
    }
  });
});
