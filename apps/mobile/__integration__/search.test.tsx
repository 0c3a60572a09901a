import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '../src/lib/api-error.ts';
import {
  advanceTimers,
  createSearchResult,
  dropPin,
  PHARMACY,
  pickSearchResult,
  pressControl,
  renderTripApp,
  typeQuery,
} from '../test/trip-fixtures.ts';

async function openSearch(options) {
  const app = await renderTripApp(options);
  await pressControl('Where to?');
  return app;
}

describe('Search', () => {
  test('sends one request, 300 ms after the last key', async () => {
    const { searchPlaces } = (await openSearch()).api.search;
    await typeQuery('pha');
    await advanceTimers(200);
    await typeQuery('pharm ');
    await advanceTimers(299);
    expect(searchPlaces).not.toHaveBeenCalled();

    await advanceTimers(1);
    expect(searchPlaces.mock.calls.map(([{ query }]) => query)).toEqual(['pharm']);
    expect(await screen.findByText(PHARMACY.name)).toBeOnTheScreen();
  });

  test('a slow earlier response does not replace a later one', async () => {
    const { searchPlaces } = (await openSearch()).api.search;
    let resolveSlowRequest;
    searchPlaces.mockReturnValueOnce(new Promise((resolve) => (resolveSlowRequest = resolve)));
    await typeQuery('gare');
    await advanceTimers(300);
    await typeQuery('pharmacie');
    await screen.findByText(PHARMACY.name);

    await act(async () => resolveSlowRequest([createSearchResult('Gare de Rennes', 700)]));
    await advanceTimers(100);
    expect(screen.queryByText('Gare de Rennes')).toBeNull();
    expect(screen.getByText(PHARMACY.name)).toBeOnTheScreen();
  });

  test('shows "No connection" with Retry, and says when nothing is found', async () => {
    const { searchPlaces } = (await openSearch({ places: [] })).api.search;
    searchPlaces.mockRejectedValueOnce(new ApiError('NO_CONNECTION'));
    await typeQuery('gare');
    await screen.findByText('No connection');
    await pressControl('Retry');
    expect(await screen.findByText(/^Nothing found/)).toBeOnTheScreen();
  });

  test('lists submitted queries and opened results once each while the field is empty', async () => {
    await openSearch();
    for (let count = 0; count < 2; count++) {
      await typeQuery('boulangerie');
      fireEvent(screen.getByLabelText('Search'), 'submitEditing');
      await pickSearchResult(PHARMACY.name);
      await pressControl('Close');
      await pressControl('Where to?');
    }
    expect(screen.getAllByText('boulangerie')).toHaveLength(1);
    expect(screen.getAllByText(PHARMACY.name)).toHaveLength(1);
  });

  test('offers an exactly named town above nearer results', async () => {
    const town = createSearchResult('Rennes', 9000, { category: 'settlement', isFeatured: true });
    await openSearch({ places: [createSearchResult('Rue de Rennes', 100), town] });
    await typeQuery('Rennes');
    const rows = await screen.findAllByRole('button', { name: /Rennes/ });
    expect(rows[0]).toHaveAccessibleName(/^Rennes/);
    expect(rows[1]).toHaveAccessibleName(/^Rue de Rennes/);
  });

  test('searches a category where the map was moved to, with distances from the driver', async () => {
    const { searchPlaces } = (await openSearch()).api.search;
    await pressControl('Pharmacy');
    await screen.findByText(PHARMACY.name);
    expect(screen.queryByRole('button', { name: 'Search this area' })).toBeNull();

    const farPharmacy = createSearchResult('Pharmacie de Cesson', 6000);
    searchPlaces.mockResolvedValue([{ ...farPharmacy, distanceM: 0 }]);
    const bounds = { west: -1.62, south: 48.1, east: -1.58, north: 48.12 };
    fireEvent(screen.getByTestId('map'), 'viewportChange', {
      center: farPharmacy,
      zoom: 14,
      bounds,
    });
    await pressControl('Search this area');

    await screen.findByRole('button', { name: /^Pharmacie de Cesson, .*, 6(\.0)?\skm$/ });
    expect(searchPlaces.mock.lastCall[0]).toMatchObject({
      lng: farPharmacy.lng,
      category: 'pharmacy',
    });
  });

  test('marks a street that stands in for a missing house number', async () => {
    await openSearch({ places: [createSearchResult('Rue Hoche', 100, { isApproximate: true })] });
    await typeQuery('999 rue Hoche');
    await pressControl(/^Rue Hoche, House not found/);
    expect(await screen.findByText(/house number isn't on the map/)).toBeOnTheScreen();
  });
});

describe('Place card', () => {
  test('gives a dropped pin its address, and shares and copies its own coordinates', async () => {
    const app = await renderTripApp();
    dropPin({ lat: 48.12, lng: -1.67 });
    await screen.findByRole('heading', { name: '12 Rue de Paris' });
    await pressControl('Share coordinates');
    await screen.findByText('Coordinates copied');
    expect(app.sharing.copyText).toHaveBeenCalledWith('48.12000, -1.67000');
    expect(app.sharing.shareText).toHaveBeenCalledWith('12 Rue de Paris\n48.12000, -1.67000');
  });

  test('routes a pin inside a building to that building, also when Route is tapped before it is known', async () => {
    const { api } = await renderTripApp();
    let resolveLookup;
    api.search.reverseGeocode.mockReturnValue(new Promise((resolve) => (resolveLookup = resolve)));
    dropPin(PHARMACY);
    await pressControl('Route');
    expect(api.routing.findRoutes).not.toHaveBeenCalled();

    resolveLookup({
      ...PHARMACY,
      containsPoint: true,
      entrances: [{ id: 'door', lat: 48.11, lng: -1.66 }],
    });
    await screen.findAllByRole('radio');
    expect(api.routing.findRoutes.mock.lastCall[0].destination.placeId).toBe(PHARMACY.providerId);
  });

  test('shows malformed hours as written', async () => {
    await openSearch({ places: [{ ...PHARMACY, hours: 'le matin, sauf août' }] });
    await pickSearchResult(PHARMACY.name);
    expect(await screen.findByText('le matin, sauf août')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Open|Closed)$/)).toBeNull();
  });

  test('preselects the entrance in the query, and routes to the chosen one', async () => {
    const entrances = ['10', '2', '3'].map((label) => ({
      id: `door-${label}`,
      label,
      lat: 48.11,
      lng: -1.66,
    }));
    const app = await openSearch({
      places: [{ ...PHARMACY, entrances, selectedEntranceId: 'door-3' }],
    });
    await pickSearchResult(PHARMACY.name);
    expect(await screen.findByRole('radio', { name: 'Entrance 3' })).toBeChecked();
    expect(screen.getAllByRole('radio').at(-1)).toHaveAccessibleName('Entrance 10');

    await pressControl('Entrance 2', 'radio');
    await pressControl('Route');
    await screen.findByRole('radio', { name: /^5 min/ });
    expect(app.api.routing.findRoutes.mock.lastCall[0].destination).toMatchObject({
      placeId: PHARMACY.providerId,
      entranceId: 'door-2',
    });
  });
});
