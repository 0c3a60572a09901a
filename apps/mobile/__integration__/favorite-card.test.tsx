import { expect, test } from '@jest/globals';
import { act } from '@testing-library/react-native';

import { selectFavorites } from '../src/store/favorites-slice.ts';
import { PHARMACY, pickSearchResult, pressControl, renderTripApp } from '../test/trip-fixtures.ts';

const ENTRANCE = { id: 'node/2', label: 'B', lat: PHARMACY.lat, lng: PHARMACY.lng };
const SAVED_ADDRESS = `${PHARMACY.name}, ${PHARMACY.address}`;

async function renderAppWithHome() {
  const { runtime } = await renderTripApp({ places: [{ ...PHARMACY, entrances: [ENTRANCE] }] });
  await pressControl('Set Home');
  await pickSearchResult(PHARMACY.name);
  return { runtime, getNewestFavorite: () => selectFavorites(runtime.store.getState())[0] };
}

test("saving Home's card as Work keeps the label Home out of the address", async () => {
  const { getNewestFavorite } = await renderAppWithHome();
  for (const name of ['Home', 'Save to favorites', /as Work/]) await pressControl(name);
  expect(getNewestFavorite()).toMatchObject({ kind: 'work', name: '', address: SAVED_ADDRESS });
});

test('choosing an entrance for a renamed Home keeps its name and address', async () => {
  const { runtime, getNewestFavorite } = await renderAppWithHome();
  await act(async () => runtime.services.favorites.renameFavorite(getNewestFavorite(), 'Flat'));
  await pressControl('Flat');
  await pressControl('Entrance B', 'radio');
  for (const name of ['Save to favorites', /as Home/]) await pressControl(name);
  expect(getNewestFavorite()).toMatchObject({
    name: 'Flat',
    address: SAVED_ADDRESS,
    entranceId: ENTRANCE.id,
  });
});
