import { randomUUID } from 'node:crypto';

import {
  type Favorite,
  FAVORITE_ID_BY_KIND,
  type RouteHistoryItem,
  type SearchHistoryItem,
} from '@virage/contracts';

import { SAMPLE_LOCATIONS } from '../../../dev/sample-map/index.ts';
import type { ScenarioSession } from '../scenario-session.ts';

const HOME = { ...SAMPLE_LOCATIONS.residence, name: '12 Rue des Tilleuls' };
const SCHOOL = {
  ...SAMPLE_LOCATIONS.school,
  name: 'École du Moulin',
  address: '8 Rue des Écoles, 41990 Bellerive',
};
const MARKET = {
  ...SAMPLE_LOCATIONS.marketHall,
  name: 'Marché des producteurs de la Halle aux Grains, entrée des livraisons',
  address: '2 Place de la Halle, 41990 Bellerive',
};

function createStoredData() {
  const updatedAt = new Date().toISOString();
  const drive = { origin: HOME, startedAt: updatedAt, updatedAt };
  return {
    favorites: [
      {
        ...HOME,
        id: FAVORITE_ID_BY_KIND.home,
        kind: 'home',
        name: '',
        address: HOME.name,
        updatedAt,
      },
      { ...SCHOOL, id: randomUUID(), kind: 'custom', updatedAt },
      { ...MARKET, id: randomUUID(), kind: 'custom', updatedAt },
    ] satisfies Favorite[],
    'search-history': [
      { id: randomUUID(), query: 'école', target: SCHOOL, createdAt: updatedAt },
      { id: randomUUID(), query: 'boulangerie', createdAt: updatedAt },
      { id: randomUUID(), query: 'marché', target: MARKET, createdAt: updatedAt },
    ] satisfies SearchHistoryItem[],
    'route-history': [
      {
        ...drive,
        id: randomUUID(),
        destination: SCHOOL,
        distanceM: 128_400,
        durationS: 5700,
        completed: true,
      },
      {
        ...drive,
        id: randomUUID(),
        destination: MARKET,
        distanceM: 1400,
        durationS: 200,
        completed: false,
      },
    ] satisfies RouteHistoryItem[],
  };
}

export async function runSavedPlacesScenario(session: ScenarioSession): Promise<void> {
  const { t } = session;
  const phone = await session.openPhone({ storedData: createStoredData() });
  await phone.dropPin(SAMPLE_LOCATIONS.pharmacy);
  await session.pressControl(t('place.saveToFavorites'));
  await session.captureScreen('save-favorite', t('menu.favorites.saveAs.home'));
  await session.captureWithKeyboard('save-favorite-keyboard', t('common.save'));
  await session.pressControl(t('common.close'));
  await phone.simulator.pressBack();

  await session.openTab('Menu');
  await session.pressControl(t('menu.favorites.title'));
  await session.captureScreen('favorites', MARKET.address);
  const editLabel = t('menu.favorites.edit', { name: t('menu.favorites.kinds.home') });
  await session.pressControl(editLabel);
  await session.captureScreen('edit-favorite', t('menu.favorites.rename'));
  await session.pressControl(t('menu.favorites.rename'));
  await session.fillField(t('menu.favorites.name'), '');
  await session.captureWithKeyboard('rename-favorite-keyboard', t('common.save'));
  await session.pressControl(t('common.close'));
  await session.pressControl(t('menu.favorites.edit', { name: MARKET.name }));
  await session.pressControl(t('common.delete'));
  await session.captureScreen('delete-favorite', t('common.cancel'));
  await session.pressControl(t('common.cancel'));
  await session.pressControl(t('common.back'));

  await session.pressControl(t('menu.history.title'));
  await session.captureScreen('search-history', 'boulangerie');
  await session.pressControl(t('menu.history.deleteItem', { name: SCHOOL.name }));
  await session.captureScreen('delete-search', t('menu.history.deleteTitle'));
  await session.pressControl(t('common.cancel'));
  await session.pressControl(t('menu.history.tabs.routes'), 'tab');
  await session.captureScreen('route-history', t('menu.history.abandoned'));
  await session.pressControl(t('menu.history.clearAll'));
  await session.captureScreen('clear-history', t('menu.history.clearMessage'));
}
