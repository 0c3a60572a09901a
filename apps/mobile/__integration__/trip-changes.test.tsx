import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { selectTrip } from '../src/store/guidance-slice.ts';
import { selectRouteHistory } from '../src/store/history-slice.ts';
import { driveEast, getRoutePoint, startGuidance } from '../test/guidance-screen.ts';
import {
  advanceTimers,
  createRoute,
  createSearchResult,
  PHARMACY,
  pressControl,
  renderTripApp,
} from '../test/trip-fixtures.ts';

const PLACE_LINK = 'geo:0,0?q=48.12,-1.67(Chez%20Paul)';

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => (deferred.resolve = resolve));
  return deferred;
}

async function renderGuidedApp() {
  const app = await renderTripApp();
  await startGuidance(app);
  return app;
}

test('a link after arrival closes the arrival summary and opens the Place card', async () => {
  const app = await renderGuidedApp();
  await driveEast(app, 0, PHARMACY.distanceM);
  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();

  await act(async () => app.openLink(PLACE_LINK));
  await pressControl('Route');
  expect(await screen.findAllByRole('radio')).toHaveLength(2);
});

test('a destination chosen after arrival keeps the completed drive in the history', async () => {
  const app = await renderGuidedApp();
  await act(async () => app.openLink(PLACE_LINK));
  await driveEast(app, 0, PHARMACY.distanceM);
  await pressControl('Go here instead');
  await advanceTimers(100);
  await act(async () => app.runtime.services.guidance.endGuidance());

  expect(selectRouteHistory(app.runtime.store.getState())).toMatchObject([
    { destination: { name: 'Chez Paul' }, completed: false, distanceM: 0 },
    { destination: { name: PHARMACY.name }, completed: true },
  ]);
});

test('a stop that a later change has superseded is not announced as added', async () => {
  const app = await renderGuidedApp();
  const response = createDeferred();
  app.api.search.searchAlongRoute = async () => [createSearchResult('Total', 900, { detourS: 0 })];
  app.api.routing.findRoutes.mockReturnValueOnce(response.promise);
  for (const name of [/^Trip options/, 'Fuel', /^Total, /]) await pressControl(name);

  await act(async () => app.openLink(PLACE_LINK));
  await pressControl('Go here instead');
  response.resolve([createRoute(3, 200)]);
  await advanceTimers(100);

  expect(selectTrip(app.runtime.store.getState()).stops).toEqual([]);
  expect(screen.queryByText('Stop added: Total')).toBeNull();
});

test('a parking loop that a chosen spot has superseded is not announced as started', async () => {
  const app = await renderGuidedApp();
  const response = createDeferred();
  const spot = { ...getRoutePoint(1700), placeId: 'way/1', name: 'Hoche', kind: 'surface' };
  app.api.search.findParkingSpots = async () => [{ ...spot, distanceM: 100 }];
  app.api.routing.findParkingLoop = () => response.promise;
  await driveEast(app, 0, 1400);
  for (const name of ['Parking', 'Spot too tight', /^Hoche, /]) await pressControl(name);
  response.resolve(createRoute(3, 200, { kind: 'parking_loop' }));
  await advanceTimers(100);

  expect(selectTrip(app.runtime.store.getState()).parkingTarget.name).toBe('Hoche');
  expect(screen.queryByText(app.runtime.i18n.t('parking.loopStarted'))).toBeNull();
});
