import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getBoundingBoxAround } from '@virage/geo';
import { Modal } from 'react-native';

import { updateSession } from '../src/store/auth-session-slice.ts';
import { selectSessionState } from '../src/store/guidance-slice.ts';
import { tripPlanningSlice } from '../src/store/trip-planning-slice.ts';
import { fillField, USER } from '../test/account-fixtures.ts';
import { createIncident, driveEast, startGuidance } from '../test/guidance-screen.ts';
import {
  advanceTimers,
  CAR_POSITION,
  dropPin,
  PHARMACY,
  pressControl,
  renderTripApp,
} from '../test/trip-fixtures.ts';

const { createdAt } = USER;
const author = { id: 'user-2', nickname: 'driver_one', hiddenCount: 0, banCount: 0 };
const CHANNEL = { id: 'region-1', kind: 'region', name: 'Rennes', centerLat: 48, centerLng: -2 };
const MESSAGE = {
  id: '1',
  channelId: CHANNEL.id,
  authorId: author.id,
  authorNickname: author.nickname,
  text: 'Right lane closed',
  createdAt,
};
const ENTRANCE_EDIT = { id: '7', action: 'add', after: CAR_POSITION, author, createdAt };

const getSessionState = (app) => selectSessionState(app.runtime.store.getState());
const listVisibleTexts = () => [
  ...screen.queryAllByText(/\w/).map(({ props }) => String(props.children)),
  ...screen.queryAllByRole('button').map(({ props }) => props.accessibilityLabel),
];

/** Android gives the press to an open modal, and otherwise to the app. False means that the app is left. */
async function pressBack(app) {
  const modal = screen.UNSAFE_queryAllByType(Modal).findLast(({ props }) => props.visible);
  const isHandled = await act(async () => (modal ? modal.props.onRequestClose() : app.pressBack()));
  await advanceTimers(500);
  return !!modal || isHandled;
}

/** A step is the name of a button, or a function of the app. */
async function runSteps(app, steps) {
  for (const step of [steps].flat()) {
    await (typeof step === 'function' ? step(app) : pressControl(step));
    await advanceTimers(1000);
  }
}

function signIn({ api, runtime }) {
  api.chat = {
    findChannels: async () => [CHANNEL],
    getMessagePage: async () => ({ messages: [MESSAGE], hasOlderMessages: false }),
    listBlockedUsers: async () => [],
  };
  api.moderation = { getQueue: async () => ({ cases: [], entranceEdits: [ENTRANCE_EDIT] }) };
  const session = { token: 'token', user: { ...USER, role: 'moderator' } };
  return act(async () => runtime.store.dispatch(updateSession(session)));
}

function enterEmail({ api }) {
  api.account = { requestCode: async () => {} };
  return fillField('Email', USER.email);
}

function addUserData({ runtime: { services } }) {
  return act(async () => {
    services.favorites.renameFavorite(
      { ...PHARMACY, id: crypto.randomUUID(), kind: 'custom' },
      'Gym',
    );
    services.history.recordSearch('gare');
  });
}

async function showIncident({ socket }) {
  const bounds = getBoundingBoxAround(CAR_POSITION, 2000);
  fireEvent(screen.getByTestId('map'), 'viewportChange', {
    center: CAR_POSITION,
    zoom: 15,
    bounds,
  });
  await act(async () => socket.emitEvent('incident:new', createIncident(900)));
}

const openPin = () => dropPin(PHARMACY);
const openLink = (app) => act(async () => app.openLink('geo:48.12,-1.67'));
const openEdits = () => pressControl('Edits', 'tab');
const focusComposer = () => fireEvent(screen.getByLabelText('Message'), 'focus');
const driveTo = (offsetM) => (app) => driveEast(app, 0, offsetM);

/** Opens one layer after another, and expects each press of Back to restore the view before it. */
async function verifyLayers(app, layers) {
  const earlierViews = [];
  for (const steps of layers) {
    earlierViews.unshift(listVisibleTexts());
    await runSteps(app, steps);
    expect(listVisibleTexts()).not.toEqual(earlierViews[0]);
  }
  for (const expectedTexts of earlierViews) {
    expect(await pressBack(app)).toBe(true);
    expect(listVisibleTexts()).toEqual(expectedTexts);
  }
}

const IN_FAVORITES = [addUserData, 'Menu', /^Favorites/];
const IN_HISTORY = [addUserData, 'Menu', /^History/];
const IN_ACCOUNT = [signIn, addUserData, 'Menu', /^Account/];
const IN_CHANNEL = [signIn, /^Chats/, /^Rennes, /];
const IN_MODERATION = [signIn, 'Menu', /^Moderation/, openEdits];

// Each row has a name, the steps that lead to the first view, and the paths of layers that open from it.
// prettier-ignore
test.each([
  ['Map', [], [
    [['Where to?', 'Pharmacy'], /^Pharmacie du Thabor, /, 'Route', /^Edit trip/, 'Add a stop'],
    [openPin, 'Save to favorites'],
    ['Where to?'],
    ['Report incident', 'Sign in'],
    ['Chats', 'Sign in', [enterEmail, 'Send code']],
    ['Menu'],
  ]],
  ['Map with an incident', [signIn, showIncident], [['Roadworks'], ['Report incident']]],
  ['Menu', [signIn, 'Menu'], [
    [/^Favorites/, 'Set Home'], [/^History/], [/^Settings/, /^Language/],
    [/^Account/], [/^Moderation/], [/^About/],
  ]],
  ['Favorites', IN_FAVORITES, [['Edit Gym'], [['Edit Gym', 'Rename']], [['Edit Gym', 'Delete']]]],
  ['History', IN_HISTORY, [['Delete gare'], ['Clear all']]],
  ['Account', IN_ACCOUNT, [['Change nickname'], [/^Sign out/], ['Delete account']]],
  ['Chats', [...IN_CHANNEL, 'Back'], [[/^Rennes, /, /^driver_one, /]]],
  ['Channel', [...IN_CHANNEL, driveTo(40)], [[focusComposer], [[/^driver_one, /, 'Ban user']]]],
  ['Moderation', IN_MODERATION, [['Ban user'], ['Revert all by this author']]],
  ['Guidance', [signIn, startGuidance, showIncident], [
    ['Overview'], ['End'], ['Roadworks'], ['Report incident'], [openLink],
    [/^Trip options/, 'Fuel'],
    [[/^Trip options/, 'Change destination']],
    [[/^Trip options/, /^Road chat/]],
  ]],
  ['a report with a comment', [signIn, 'Report incident', 'Add a comment', () => fillField('Comment (optional)', 'Ice')], [[pressBack]]],
  ['Guidance near the destination', [startGuidance, driveTo(1400)], [['Parking']]],
  ['the arrival summary', [startGuidance, driveTo(1800)], [['Parking']]],
])('from %s, Back closes one layer at a time', async (_name, firstSteps, paths) => {
  const app = await renderTripApp();
  await runSteps(app, firstSteps);
  for (const layers of paths) await verifyLayers(app, layers);
});

// prettier-ignore
test.each([
  ['the Map', [], [false], 'idle'],
  ['Guidance', [startGuidance], [true, true, true, true], 'guiding'],
  ['a sheet of Guidance', [startGuidance, /^Trip options/], [true, true, true, true], 'guiding'],
  ['the questions of a first drive', [openPin, 'Route', 'Go'], [true, true, true, true], 'guiding'],
  ['the arrival summary', [startGuidance, driveTo(1800)], [true, false], 'ended'],
])('repeated presses on %s', async (_name, steps, expectedResults, expectedState) => {
  const app = await renderTripApp();
  await runSteps(app, steps);
  for (const isHandled of expectedResults) expect(await pressBack(app)).toBe(isHandled);
  expect(getSessionState(app)).toBe(expectedState);
});

test('two presses within one frame only ask before ending the drive', async () => {
  const app = await renderTripApp();
  await startGuidance(app);
  expect(await act(async () => [app.pressBack(), app.pressBack()])).toEqual([true, true]);
  expect(screen.getByText('End this drive?')).toBeOnTheScreen();
  expect(getSessionState(app)).toBe('guiding');
});

test('Back on the offer to resume keeps the stored drive', async () => {
  const { storageEntries, ...firstApp } = await renderTripApp();
  await startGuidance(firstApp);
  for (let launchCount = 0; launchCount < 2; launchCount++) {
    screen.unmount();
    const app = await renderTripApp({ storageEntries });
    await screen.findByRole('button', { name: 'Resume' });
    await pressBack(app);
  }
});

async function relaunchDuringDrive() {
  const { storageEntries, ...firstApp } = await renderTripApp();
  await startGuidance(firstApp);
  screen.unmount();
  const app = await renderTripApp({ storageEntries });
  await screen.findByText('Resume your drive?');
  return app;
}

test.each([
  ['Resume', 'guiding'],
  ['End drive', 'idle'],
])(
  'a chip reopens the closed offer to resume, and %s removes it',
  async (answer, expectedState) => {
    const app = await relaunchDuringDrive();
    await pressBack(app);
    expect(screen.queryByText('Resume your drive?')).toBeNull();

    await runSteps(app, 'Resume');
    expect(screen.getByText('Resume your drive?')).toBeOnTheScreen();
    await runSteps(app, answer);

    expect(getSessionState(app)).toBe(expectedState);
    expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
  },
);

test('Back closes a linked place that was open before the drive resumed', async () => {
  const { openPlace } = tripPlanningSlice.actions;
  const app = await relaunchDuringDrive();
  await act(async () => app.runtime.store.dispatch(openPlace({ ...CAR_POSITION, name: 'Depot' })));
  await runSteps(app, 'Resume');
  expect(screen.getByText('Depot')).toBeOnTheScreen();

  await pressBack(app);

  expect(screen.queryByText('Depot')).toBeNull();
  expect(getSessionState(app)).toBe('guiding');
});
