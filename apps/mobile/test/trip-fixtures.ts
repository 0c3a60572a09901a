import { jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { measurePolyline, movePoint, toCoordinate } from '@virage/geo';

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

/** A straight route from the car to `PHARMACY`, on the one edge `edgeId`. */
export function createRoute(edgeId, durationS, fields = {}) {
  const points = [CAR_POSITION, movePoint(CAR_POSITION, 90, 900), PHARMACY];
  const polyline = points.map(toCoordinate);
  const distanceM = Math.round(measurePolyline(polyline).lengthM);
  const step = { instruction: '', road: {}, turnAngleDeg: 0, isMotorway: false };
  const destination = { lat: PHARMACY.lat, lng: PHARMACY.lng };
  return {
    id: `route-${edgeId}-${durationS}`,
    kind: 'trip',
    polyline,
    distanceM,
    durationS,
    steps: [
      { ...step, ...CAR_POSITION, maneuver: 'depart', polylineIndex: 0, distanceM, durationS },
      { ...step, ...destination, maneuver: 'arrive', polylineIndex: 2, distanceM: 0, durationS: 0 },
    ],
    edges: {
      datasetId: '1',
      ids: [edgeId],
      endIndexes: [2],
      durationsS: [durationS],
      freeFlowDurationsS: [durationS],
    },
    trafficSegments: [{ fromIdx: 0, toIdx: 2, level: 'free' }],
    hasLiveTraffic: true,
    incidentIds: [],
    incidents: [],
    dangerZones: [],
    speedLimits: [],
    tunnels: [],
    ferries: [],
    hasToll: false,
    hasUnpaved: false,
    borderCrossings: [],
    mainRoad: { name: `Rue ${edgeId}` },
    destination,
    arrivalSide: 'right',
    ...fields,
  };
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
