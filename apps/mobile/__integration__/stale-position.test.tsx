import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { createFakeDependencies } from '../test/fake-dependencies.ts';
import { driveEast, getRoutePoint } from '../test/guidance-screen.ts';
import { renderApp } from '../test/render-app.tsx';
import {
  advanceTimers,
  CAR_POSITION,
  PHARMACY,
  pressControl,
  renderTripApp,
} from '../test/trip-fixtures.ts';

const DISTANT_POSITION = getRoutePoint(40_000);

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
