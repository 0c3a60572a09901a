import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { createFakeDependencies } from '../test/fake-dependencies.ts';
import {
  createIncident,
  driveEast,
  getRoutePoint,
  signInDriver,
  startGuidance,
} from '../test/guidance-screen.ts';
import { renderApp } from '../test/render-app.tsx';
import {
  advanceTimers,
  CAR_POSITION,
  PHARMACY,
  pressControl,
  renderTripApp,
} from '../test/trip-fixtures.ts';

const DISTANT_POSITION = getRoutePoint(40_000);
const NO_POSITION_TEXT = /^A report needs your exact position/;

async function suspendAppForOneHour({ clock, isInForeground }) {
  await act(async () => isInForeground.setValue(false));
  clock.setTime(clock.getTimeMs() + 3_600_000);
  await act(async () => isInForeground.setValue(true));
}

async function emitStandingFix({ clock, location }, fix) {
  await act(async () => {
    clock.advanceTime(1000);
    location.emitFix({ ...fix, speedKmh: 0 });
  });
  await advanceTimers(100);
}

async function renderSignedInApp() {
  const app = await renderTripApp();
  app.api.incidents = { sendReport: jest.fn(async () => createIncident(0)) };
  await act(async () => signInDriver(app.runtime));
  return app;
}

test('a search link that launches the app searches around the first fix', async () => {
  const searchPlaces = jest.fn(async () => [PHARMACY]);
  const app = await renderApp(createFakeDependencies({ api: { search: { searchPlaces } } }));
  await act(async () => app.openLink('geo:0,0?q=12+rue+de+Paris'));
  await emitStandingFix(app, CAR_POSITION);
  expect(searchPlaces.mock.lastCall[0]).toMatchObject({
    ...CAR_POSITION,
    query: '12 rue de Paris',
  });
});

test('a search link that resumes the app searches around the new position', async () => {
  const app = await renderTripApp();
  await suspendAppForOneHour(app);
  await act(async () => app.openLink('virage://search?q=pharmacy'));
  await emitStandingFix(app, DISTANT_POSITION);
  expect(app.api.search.searchPlaces.mock.lastCall[0]).toMatchObject(DISTANT_POSITION);
});

test('search results do not reload as the car drives', async () => {
  const app = await renderTripApp();
  await act(async () => app.openLink('virage://search?q=pharmacy'));
  for (let offsetM = 0; offsetM < 1000; offsetM += 100) {
    await driveEast(app, offsetM, offsetM + 100);
  }
  await advanceTimers(100);
  expect(app.api.search.searchPlaces).toHaveBeenCalledTimes(1);
});

test('after a return from the background, a report needs a new fix', async () => {
  const app = await renderSignedInApp();
  await suspendAppForOneHour(app);
  await pressControl('Report incident');
  expect(screen.getByText(NO_POSITION_TEXT)).toBeOnTheScreen();

  await emitStandingFix(app, DISTANT_POSITION);
  for (const name of ['Close', 'Report incident', 'Accident']) await pressControl(name);
  expect(app.api.incidents.sendReport.mock.lastCall[0]).toMatchObject(DISTANT_POSITION);
});

test('no report is offered from a weak fix without a drive', async () => {
  const app = await renderSignedInApp();
  await emitStandingFix(app, { ...getRoutePoint(600), accuracyM: 900 });
  await pressControl('Report incident');
  expect(screen.getByText(NO_POSITION_TEXT)).toBeOnTheScreen();
});

test('a drive that was guided in the background offers a report at once', async () => {
  const app = await renderSignedInApp();
  await startGuidance(app);
  await act(() => app.runtime.services.guidance.setBackgroundGuidance(true));
  await act(async () => app.isInForeground.setValue(false));
  await act(async () => {
    app.clock.advanceTime(1000);
    const timestampMs = app.clock.getTimeMs();
    await app.runtime.receiveBackgroundFixes([{ ...getRoutePoint(20), timestampMs, accuracyM: 5 }]);
    app.isInForeground.setValue(true);
  });
  await pressControl('Report incident');
  expect(screen.getByRole('button', { name: 'Accident' })).toBeOnTheScreen();
});
