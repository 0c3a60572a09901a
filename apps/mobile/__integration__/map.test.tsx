import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeMap } from '../test/fake-map.tsx';
import {
  advanceTimers,
  CAR_POSITION,
  dropPin,
  PHARMACY,
  pickSearchResult,
  pressControl,
  renderTripApp,
} from '../test/trip-fixtures.ts';

const DENIED_ACCESS = { foregroundPermission: 'denied' };

test('opens on the Map, centred on the driver, with three tabs', async () => {
  const app = await renderTripApp();
  for (const name of ['Map', 'Chats', 'Menu'])
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  expect(app.cameras.at(-1).center).toEqual(CAR_POSITION);
});

test('stops following after a pan, until the driver asks for their location', async () => {
  const app = await renderTripApp();
  fireEvent(screen.getByTestId('map'), 'gestureStart');
  const newPosition = { lat: 48.1101, lng: -1.68 };
  await act(async () => {
    app.clock.advanceTime(10_000);
    app.location.emitFix({ ...newPosition, speedKmh: 5 });
  });
  expect(app.cameras.at(-1).center).toEqual(CAR_POSITION);

  await pressControl('Show my location');
  expect(app.cameras.at(-1).center).toEqual(newPosition);
});

describe('location access', () => {
  test('is explained before the system asks', async () => {
    const app = await renderTripApp({ locationAccess: { foregroundPermission: 'undetermined' } });
    await screen.findByText(/uses your location/);
    expect(await app.location.getAccess()).toMatchObject({ foregroundPermission: 'undetermined' });

    await pressControl('Allow location');
    await screen.findByRole('button', { name: 'Show my location' });
    expect(screen.queryByText(/uses your location/)).toBeNull();
  });

  test.each([
    [DENIED_ACCESS, /no access to your location/, 'openAppSettings'],
    [{ isPrecise: false }, /only approximate/, 'openAppSettings'],
    [{ areServicesEnabled: false }, /turned off on this phone/, 'openLocationSettings'],
  ])(
    '%j has its own banner, which links to the settings',
    async (locationAccess, message, linkName) => {
      const app = await renderTripApp({ locationAccess });
      await screen.findByText(message);
      await pressControl('Open settings');
      expect(app.systemLinks[linkName]).toHaveBeenCalledTimes(1);
    },
  );

  test('when denied, the map centres on the last searched place', async () => {
    const { storageEntries } = await renderTripApp();
    await pressControl('Where to?');
    await pickSearchResult(PHARMACY.name);
    await advanceTimers(1000);
    screen.unmount();

    const app = await renderTripApp({ storageEntries, locationAccess: DENIED_ACCESS });
    expect(app.cameras.at(-1).center).toEqual({ lat: PHARMACY.lat, lng: PHARMACY.lng });
  });

  test('when denied, a trip can be planned from another place but not started', async () => {
    await renderTripApp({ locationAccess: DENIED_ACCESS });
    dropPin(CAR_POSITION);
    await pressControl('Route');
    await pressControl('Choose a starting point');
    await pickSearchResult(PHARMACY.name);
    expect(await screen.findAllByRole('radio')).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Go' })).toBeDisabled();
  });
});

test('local places appear at street zoom only, and open the Place card', async () => {
  const app = await renderTripApp();
  const setZoom = async (zoom) => {
    const bounds = { west: -1.66, south: 48.105, east: -1.65, north: 48.115 };
    fireEvent(screen.getByTestId('map'), 'viewportChange', { center: PHARMACY, zoom, bounds });
    await advanceTimers(1000);
  };
  await setZoom(14);
  expect(app.api.search.findLocalPlaces).not.toHaveBeenCalled();

  await setZoom(17);
  await pressControl(PHARMACY.name);
  expect(await screen.findByRole('heading', { name: PHARMACY.name })).toBeOnTheScreen();
});

test('the automatic theme turns to night after sunset', async () => {
  const app = await renderTripApp();
  expect(screen.getByTestId('map')).toHaveProp('theme', 'day');
  await act(async () => {
    app.clock.setTime(Date.parse('2026-06-15T20:30:00Z'));
    app.clock.advanceTime(60_000);
  });
  expect(screen.getByTestId('map')).toHaveProp('theme', 'night');
});

test("uses the first of the phone's languages that it has", async () => {
  await renderTripApp({ getLanguageTags: () => ['kk-KZ', 'ru-KZ', 'en-US'] });
  expect(screen.getByRole('button', { name: 'Куда едем?' })).toBeOnTheScreen();
});

test('a render error shows a message, and Retry brings the app back', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { components } = createFakeMap();
  let shouldThrow = true;
  function MapMarker() {
    if (shouldThrow) throw new Error('MapMarker failed');
    return null;
  }
  await renderTripApp({ map: { ...components, MapMarker } });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  shouldThrow = false;
  await pressControl('Retry');
  expect(await screen.findByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
