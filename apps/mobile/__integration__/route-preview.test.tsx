import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getBoundingBoxAround } from '@virage/geo';

import { ApiError } from '../src/lib/api-error.ts';
import { selectActiveRoute } from '../src/store/guidance-slice.ts';
import {
  advanceTimers,
  createRoute,
  createSearchResult,
  dropPin,
  PHARMACY,
  pickSearchResult,
  pressControl,
  renderTripApp,
} from '../test/trip-fixtures.ts';

const BERLIN = { lat: 52.52, lng: 13.4 };

async function openPreview(destination = PHARMACY) {
  dropPin(destination);
  await pressControl('Route');
}

test.each([
  ['destination', {}, BERLIN],
  ['origin', { position: BERLIN }, PHARMACY],
])(
  'sends no request when the %s is outside the six countries',
  async (_name, options, destination) => {
    const app = await renderTripApp(options);
    await openPreview(destination);
    expect(await screen.findByText("Guidance isn't available in this area")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Go' })).toBeNull();
    expect(app.api.routing.findRoutes).not.toHaveBeenCalled();
  },
);

test('a card names its main road, incidents, toll, ferry, unpaved stretch and border', async () => {
  const app = await renderTripApp();
  app.api.routing.findRoutes.mockResolvedValue([
    createRoute(1, 4500, {
      incidentIds: ['first', 'second'],
      hasToll: true,
      hasUnpaved: true,
      hasLiveTraffic: false,
      ferries: [{ fromIdx: 0, toIdx: 1 }],
      borderCrossings: [{ offsetM: 500, fromCountry: 'RU', toCountry: 'KZ' }],
    }),
  ]);
  await openPreview();
  expect(await screen.findByRole('radio')).toHaveAccessibleName(
    /^1 h 15 min, \d\d:\d\d · 1\.8\skm, Rue 1, 2 incidents, Toll, Ferry, Unpaved, Border: Kazakhstan$/,
  );
  expect(screen.getByRole('img', { name: 'Border: Kazakhstan' })).toBeOnTheScreen();
  expect(screen.getByText('No live traffic data for this route')).toBeOnTheScreen();
});

test('Go starts the chosen route, also after the routes were renewed in another order', async () => {
  const app = await renderTripApp();
  await openPreview();
  await pressControl(/Rue 2/, 'radio');
  app.api.routing.findRoutes.mockResolvedValue([
    createRoute(1, 310),
    createRoute(3, 400),
    createRoute(2, 480),
  ]);
  await advanceTimers(61_000);
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^8 min.*Rue 2/);

  await pressControl('Go');
  await advanceTimers(0);
  expect(selectActiveRoute(app.runtime.store.getState()).id).toBe('route-2-480');
});

test('the duration label of an alternative route selects it', async () => {
  const app = await renderTripApp();
  const route = createRoute(1, 300);
  const polyline = [route.polyline[0], [48.2, -1.7], route.polyline.at(-1)];
  app.api.routing.findRoutes.mockResolvedValue([route, createRoute(2, 480, { polyline })]);
  await openPreview();
  const viewport = { center: PHARMACY, zoom: 15, bounds: getBoundingBoxAround(PHARMACY, 900) };
  fireEvent(screen.getByTestId('map'), 'viewportChange', viewport);
  await pressControl('Alternative route, 8 min');
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^8 min/);
  expect(screen.getByRole('button', { name: /^Alternative route/ })).toHaveTextContent('5 min');
});

test('shows "No connection", and Retry loads the routes', async () => {
  const app = await renderTripApp();
  app.api.routing.findRoutes.mockRejectedValueOnce(new ApiError('NO_CONNECTION'));
  await openPreview();
  await screen.findByText('No connection');
  await pressControl('Retry');
  expect(await screen.findAllByRole('radio')).toHaveLength(2);
});

test('an avoid option is sent, and survives a restart', async () => {
  const { storageEntries } = await renderTripApp();
  await openPreview();
  await pressControl('Avoid tolls', 'checkbox');
  await advanceTimers(100);
  screen.unmount();

  const app = await renderTripApp({ storageEntries });
  await openPreview();
  await screen.findAllByRole('radio');
  expect(screen.getByRole('checkbox', { name: 'Avoid tolls' })).toBeChecked();
  expect(app.api.routing.findRoutes.mock.lastCall[0]).toMatchObject({
    avoidTolls: true,
    avoidUnpaved: false,
  });
});

test('a trip takes five stops and no more', async () => {
  const places = [1, 2, 3, 4, 5].map((number) =>
    createSearchResult(`Shop ${number}`, number * 100),
  );
  const app = await renderTripApp({ places });
  await openPreview();
  await pressControl(/^Edit trip/);
  for (const { name } of places) {
    await pressControl('Add a stop');
    await pickSearchResult(name);
  }
  await screen.findByText('A trip can have up to 5 stops');
  expect(screen.queryByRole('button', { name: 'Add a stop' })).toBeNull();
  expect(
    app.api.routing.findRoutes.mock.lastCall[0].waypoints.map(({ placeId }) => placeId),
  ).toEqual(places.map(({ providerId }) => providerId));
});

test('a favorite can be the starting point', async () => {
  const app = await renderTripApp();
  await pressControl('Set Home');
  await pickSearchResult(PHARMACY.name);
  await openPreview({ lat: 48.2, lng: -1.7 });
  for (const name of [/^Edit trip/, /Starting point$/, 'Home', 'Done']) await pressControl(name);

  expect(screen.getByText('From: Home')).toBeOnTheScreen();
  expect(app.api.routing.findRoutes.mock.lastCall[0].origin).toEqual({
    lat: PHARMACY.lat,
    lng: PHARMACY.lng,
  });
});

test('a setting that cannot be stored gives a message', async () => {
  const app = await renderTripApp();
  app.keyValueStorage.setItem = () => Promise.reject(new Error('storage is full'));
  await openPreview();
  await pressControl('Avoid tolls', 'checkbox');
  expect(await screen.findByText(/save on this phone/)).toBeOnTheScreen();
});

test('the routes are renewed at once when the position proves to have been out of date', async () => {
  const app = await renderTripApp();
  await openPreview();
  await screen.findAllByRole('radio');
  const newPosition = { lat: 48.15, lng: -1.6 };
  app.clock.setTime(app.clock.getTimeMs() + 3_600_000);
  await act(async () => app.location.emitFix({ ...newPosition, speedKmh: 0 }));
  await advanceTimers(100);
  expect(app.api.routing.findRoutes.mock.lastCall[0].origin).toEqual(newPosition);
});
