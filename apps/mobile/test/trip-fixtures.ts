import { jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { movePoint } from '@virage/geo';
import { KMH_PER_MPS } from '@virage/guidance';

import { createSyntheticRoute } from '../../../dev/drive-simulator/synthetic-route.ts';
import { createFakeDependencies } from './fake-dependencies.ts';
import { renderApp } from './render-app.tsx';

export const CAR_POSITION = { lat: 48.11, lng: -1.68 };

/** A pharmacy `distanceM` east of the car. */
export function createSearchResult(name, distanceM, fields = {}) {
  return {
    ...movePoint(CAR_POSITION, 90, distanceM),
    providerId: `node/${distanceM}`,
    name,
    address: 'Rue de Paris, Rennes',
    category: 'pharmacy',
    entrances: [],
    distanceM,
    ...fields,
  };
}

export const PHARMACY = createSearchResult('Pharmacie du Thabor', 1800);

/** A straight route from the car to `PHARMACY`. Routes with one `roadNumber` share their edges. */
export function createRoute(roadNumber, durationS, fields = {}) {
  return createSyntheticRoute([{ distanceM: PHARMACY.distanceM }], {
    id: `route-${roadNumber}-${durationS}`,
    origin: CAR_POSITION,
    firstEdgeId: roadNumber,
    pointSpacingM: PHARMACY.distanceM / 2,
    speedKmh: (PHARMACY.distanceM / durationS) * KMH_PER_MPS,
    hasLiveTraffic: true,
    mainRoad: { name: `Rue ${roadNumber}` },
    ...fields,
  });
}

/** Starts the app with the car at `position`, on a server that knows `places` and two routes. */
export async function renderTripApp({
  places = [PHARMACY],
  position = CAR_POSITION,
  ...options
} = {}) {
  const api = {
    routing: { findRoutes: jest.fn(async () => [createRoute(1, 300), createRoute(2, 420)]) },
    search: {
      searchPlaces: jest.fn(async () => places),
      findLocalPlaces: jest.fn(async () => places),
      getPlace: jest.fn(async ({ providerId }) =>
        places.find((place) => place.providerId === providerId),
      ),
      reverseGeocode: jest.fn(async () =>
        createSearchResult('12 Rue de Paris', 500, {
          category: 'address',
          address: '12 Rue de Paris, Rennes',
        }),
      ),
    },
  };
  const app = await renderApp(createFakeDependencies({ api, ...options }));
  await act(async () => app.location.emitFix({ ...position, speedKmh: 0 }));
  return app;
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTimers(0);
}

export function dropPin({ lat, lng }) {
  fireEvent(screen.getByTestId('map'), 'longPress', { lat, lng });
}

export async function typeQuery(text) {
  fireEvent.changeText(await screen.findByLabelText('Search'), text);
}

/** Picks a result in an open Search. */
export async function pickSearchResult(name) {
  await typeQuery(name);
  await pressControl(new RegExp(`^${name}, .*m$`));
}

export const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
