import { act } from '@testing-library/react-native';
import { movePoint } from '@virage/geo';

import { updateSession } from '../src/store/auth-session-slice.ts';
import { setBackgroundOfferAnswered } from '../src/store/guidance-slice.ts';
import { changeSettings } from '../src/store/settings-slice.ts';
import { CAR_POSITION, createRoute, PHARMACY } from './trip-fixtures.ts';

/** The point `offsetM` along the straight route of `createRoute`. */
export const getRoutePoint = (offsetM) => movePoint(CAR_POSITION, 90, offsetM);

export async function startGuidance(
  { runtime },
  { route = createRoute(1, 130), isFirstDrive = false } = {},
) {
  await act(async () => {
    if (!isFirstDrive) {
      runtime.store.dispatch(setBackgroundOfferAnswered(true));
      runtime.store.dispatch(changeSettings({ shareSpeeds: false }));
    }
    runtime.services.guidance.startGuidance({
      route,
      alternatives: [],
      destination: { lat: PHARMACY.lat, lng: PHARMACY.lng, name: PHARMACY.name },
      stops: [],
      avoidTolls: false,
      avoidUnpaved: false,
    });
  });
}

/** Drives east at 72 km/h, with a fix every 20 m after `fromOffsetM` up to `toOffsetM`. */
export async function driveEast(
  { clock, location },
  fromOffsetM,
  toOffsetM,
  { northM = 0, ...fields } = {},
) {
  await act(async () => {
    for (let offsetM = fromOffsetM + 20; offsetM <= toOffsetM; offsetM += 20) {
      clock.advanceTime(1000);
      location.emitFix({
        ...movePoint(getRoutePoint(offsetM), 0, northM),
        speedKmh: 72,
        headingDeg: 90,
        ...fields,
      });
    }
  });
}

export function signInDriver({ store }, id = 'driver') {
  store.dispatch(
    updateSession({ token: `token-${id}`, user: { id, nickname: id, role: 'driver' } }),
  );
}

export function createIncident(offsetM, fields = {}) {
  return {
    ...getRoutePoint(offsetM),
    id: `incident-${offsetM}`,
    type: 'construction',
    heading: 90,
    authorId: 'other-driver',
    createdAt: '2026-06-15T09:48:00Z',
    expiresAt: '2026-06-15T11:48:00Z',
    confirmations: 0,
    dismissals: 0,
    status: 'active',
    edge: { datasetId: '1', id: 1 },
    ...fields,
  };
}
