import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { RoadBanners } from '../src/features/guidance/RoadBanners.tsx';
import { driveEast, startGuidance } from '../test/guidance-screen.ts';
import {
  advanceTimers,
  createSearchResult,
  pressControl,
  renderTripApp,
} from '../test/trip-fixtures.ts';

const STATION = createSearchResult('Station du Berry', 900, { category: 'fuel', detourS: 60 });

async function searchFuel() {
  await pressControl(/^Trip options/);
  await pressControl('Fuel');
  await advanceTimers(10);
}

async function renderFuelResults() {
  const app = await renderTripApp();
  app.api.search.searchAlongRoute = jest.fn(async () => [STATION]);
  await startGuidance(app);
  await driveEast(app, 0, 100);
  await searchFuel();
  return app;
}

async function pressStationPin() {
  fireEvent.press(screen.getByLabelText(STATION.name));
  await advanceTimers(10);
}

test('results along the route are pinned north-up, and a pin adds the stop', async () => {
  const app = await renderFuelResults();
  expect(screen.getByLabelText(STATION.name).props.point).toEqual(STATION);
  expect(app.cameras.at(-1)).toMatchObject({ headingDeg: 0, pitchDeg: 0 });

  await pressStationPin();

  expect(app.api.routing.findRoutes.mock.lastCall[0].waypoints).toMatchObject([
    { placeId: STATION.providerId },
  ]);
  expect(app.cameras.at(-1).headingDeg).toBeCloseTo(90, 0);
});

test('each opening searches once, and closing removes the pins', async () => {
  const app = await renderFuelResults();
  await driveEast(app, 100, 400);
  expect(app.api.search.searchAlongRoute).toHaveBeenCalledTimes(1);

  await pressControl('Close');
  await advanceTimers(10);
  expect(screen.queryByLabelText(STATION.name)).toBeNull();
  await searchFuel();
  expect(app.api.search.searchAlongRoute).toHaveBeenCalledTimes(2);
});

test('a toast is a banner on Guidance, and is still shown on a screen above it', async () => {
  const app = await renderFuelResults();
  await pressStationPin();
  const banners = within(screen.UNSAFE_getByType(RoadBanners));
  expect(banners.getByText(/^Stop added/)).toBe(screen.getByText(/^Stop added/));
  await driveEast(app, 100, 220);
  expect(screen.queryByText(/^Stop added/)).toBeNull();

  await pressControl(/^Trip options/);
  await pressControl('Change destination');
  await act(async () => app.runtime.showToast('Report sent'));
  expect(screen.getByText('Report sent')).toBeOnTheScreen();
});

test('offline, Skip gives way to how a stop is skipped without a new route', async () => {
  const app = await renderFuelResults();
  await pressStationPin();
  await pressControl(/^Trip options/);
  expect(screen.getByText('Skip')).toBeOnTheScreen();

  await act(async () => app.isOnline.setValue(false));

  expect(screen.queryByText('Skip')).toBeNull();
  expect(screen.getByText(/rejoin the route beyond it/)).toBeOnTheScreen();
});

test('a pin is ignored while a stop is being added', async () => {
  const { api } = await renderFuelResults();
  api.routing.findRoutes.mockClear().mockReturnValue(new Promise(() => {}));

  await pressStationPin();
  await pressStationPin();

  expect(api.routing.findRoutes).toHaveBeenCalledTimes(1);
});
