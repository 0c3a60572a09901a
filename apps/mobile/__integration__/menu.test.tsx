import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { fillField, openMenuItem } from '../test/account-fixtures.ts';
import {
  advanceTimers,
  createRoute,
  PHARMACY,
  pickSearchResult,
  pressControl,
  renderTripApp,
} from '../test/trip-fixtures.ts';

const PHARMACY_TARGET = {
  lat: PHARMACY.lat,
  lng: PHARMACY.lng,
  name: PHARMACY.name,
  placeId: PHARMACY.providerId,
  entranceId: 'n3',
};

async function restartApp({ storageEntries }) {
  await advanceTimers(0);
  screen.unmount();
  return renderTripApp({ storageEntries });
}

describe('Favorites', () => {
  test('an unset Work chip leads to setting it, and Work survives a restart', async () => {
    const app = await renderTripApp();
    await pressControl('Set Work');
    await pickSearchResult(PHARMACY.name);
    await screen.findByText('Saved as Work');
    await restartApp(app);
    await openMenuItem('Favorites, Work');
    expect(await screen.findByText(`${PHARMACY.name}, ${PHARMACY.address}`)).toBeOnTheScreen();
  });

  test('renames a favorite, and routes to its entrance', async () => {
    const { runtime, api } = await renderTripApp();
    act(() => runtime.services.favorites.saveFavorite('custom', PHARMACY_TARGET));
    await openMenuItem('Favorites');
    await pressControl(`Edit ${PHARMACY.name}`);
    await pressControl('Rename');
    await fillField('Name', '  ');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    await fillField('Name', 'Аптека');
    await pressControl('Save');
    await pressControl('Аптека');
    await screen.findByRole('button', { name: 'Go' });
    expect(api.routing.findRoutes.mock.lastCall[0].destination).toMatchObject({
      placeId: PHARMACY.providerId,
      entranceId: 'n3',
    });
  });

  test('mounts only the first rows of a long list', async () => {
    const { runtime } = await renderTripApp();
    act(() => {
      for (let index = 0; index < 100; index++)
        runtime.services.favorites.saveFavorite('custom', {
          lat: 48,
          lng: index / 10,
          name: `Client ${index}`,
        });
    });
    await openMenuItem('Favorites');
    expect((await screen.findAllByLabelText(/^Edit Client/)).length).toBeLessThan(50);
  });

  test('deletes a favorite after a confirmation', async () => {
    const { runtime } = await renderTripApp();
    act(() => runtime.services.favorites.saveFavorite('home', PHARMACY_TARGET));
    await openMenuItem('Favorites');
    await pressControl('Edit Home');
    await pressControl('Delete');
    await screen.findByText('Delete Home?');
    await pressControl('Delete');
    expect(await screen.findByText('Set Home')).toBeOnTheScreen();
  });
});

describe('History', () => {
  test('keeps the last 200 searches, deletes one, and clears all after a confirmation', async () => {
    const { runtime } = await renderTripApp();
    const getQueries = () => runtime.store.getState().history.searches.map(({ query }) => query);
    act(() => {
      for (let index = 1; index <= 205; index++)
        runtime.services.history.recordSearch(`query ${index}`);
    });
    expect([getQueries()[0], getQueries().at(-1)]).toEqual(['query 205', 'query 6']);
    await openMenuItem('History');
    await pressControl('Delete query 205');
    await pressControl('Delete');
    await pressControl('Clear all');
    expect(getQueries()).toHaveLength(199);
    await pressControl('Clear history');
    expect(await screen.findByText('Places you search for will appear here')).toBeOnTheScreen();
  });

  test('records an abandoned drive, which can be driven again', async () => {
    const { runtime, api } = await renderTripApp();
    const { guidance } = runtime.services;
    const trip = {
      route: createRoute(1, 300),
      alternatives: [],
      destination: PHARMACY_TARGET,
      stops: [],
      avoidTolls: false,
      avoidUnpaved: false,
    };
    await act(async () => guidance.startGuidance(trip));
    await act(async () => guidance.endGuidance());
    await openMenuItem('History');
    await pressControl('Routes', 'tab');
    await pressControl(/^Pharmacie du Thabor, From 12 Rue de Paris.*Ended early$/s);
    await screen.findByRole('button', { name: 'Go' });
    expect(api.routing.findRoutes.mock.lastCall[0].destination.entranceId).toBe('n3');
  });
});

test('Settings changes every field at once, and keeps them over a restart', async () => {
  const app = await renderTripApp();
  await openMenuItem('Settings');
  await pressControl('Decrease: Volume');
  for (const label of [
    'Alerts only',
    'Voice guidance',
    'Show traffic',
    'Avoid tolls',
    'Avoid unpaved roads',
    'Background guidance',
    'Share speeds anonymously',
  ]) {
    await act(async () => fireEvent.press(screen.getByText(label)));
  }
  for (const label of [
    'Night',
    'Miles',
    'Increase: Speed alert tolerance',
    'Police check',
    /^Language/,
    'Русский',
  ]) {
    fireEvent.press(screen.getByLabelText(label));
  }
  expect(await screen.findByText('+7 миль/ч')).toBeOnTheScreen();

  const { runtime } = await restartApp(app);
  expect(runtime.store.getState().settings.values).toEqual({
    voiceOn: false,
    alertsOnly: true,
    volume: 0.9,
    units: 'mi',
    theme: 'night',
    language: 'ru',
    trafficDefault: false,
    speedToleranceKmh: 11,
    warnTypes: ['accident', 'construction', 'closed', 'hazard', 'other'],
    backgroundGuidance: true,
    shareSpeeds: true,
    avoidTolls: true,
    avoidUnpaved: true,
  });
});

test('Settings explains a refused background permission, and links to the system settings', async () => {
  const { location, systemLinks } = await renderTripApp();
  location.requestBackgroundPermission = async () => {};
  await openMenuItem('Settings');
  fireEvent.press(await screen.findByText('Background guidance'));
  await pressControl('Open settings');
  expect(systemLinks.openAppSettings).toHaveBeenCalled();
});

test('About lists the version, and links to the data credits', async () => {
  const { systemLinks } = await renderTripApp();
  await openMenuItem('About');
  await screen.findByText('Version 1.0.0');
  await pressControl(/^© OpenStreetMap contributors, Roads/);
  expect(systemLinks.openUrl).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});
