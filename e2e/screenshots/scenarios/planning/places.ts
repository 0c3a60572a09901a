import type { SearchResult } from '@virage/contracts';

import { SAMPLE_LOCATIONS } from '../../../../dev/sample-map/index.ts';
import type { ScenarioSession } from '../../scenario-session.ts';
import { openSearchResult, runWithChangedResponse } from './steps.ts';

/** Adds 11 results at the address of the first one. */
function addFoodCourt({ places }: { places: SearchResult[] }) {
  const copies = Array.from({ length: 11 }, (_, index) => ({
    ...places[0]!,
    providerId: `node/${1e9 + index}`,
  }));
  return { places: [...places, ...copies] };
}

export async function runPlacesScenario(session: ScenarioSession): Promise<void> {
  const { t } = session;
  const phone = await session.openPhone({ position: SAMPLE_LOCATIONS.roundabout });
  const closeSheet = () => session.pressControl(t('common.close'));
  async function openCategory(label: string) {
    await session.pressControl(t('map.searchPrompt'));
    await session.pressControl(label);
  }

  await session.captureLoadingScreen('category-loading', '/places', () =>
    openCategory(t('search.categories.pharmacy')),
  );
  await session.captureScreen('category', 'Pharmacie de la Liberté');
  await phone.simulator.panMap(SAMPLE_LOCATIONS.tunnelApproach);
  await session.captureScreen('category-panned', t('search.searchThisArea'));
  await session.pressControl('Pharmacie du Pont');
  await session.captureScreen('place', t('place.route'));
  await phone.simulator.pressBack();
  await closeSheet();
  await runWithChangedResponse(session, '/places', addFoodCourt, async () => {
    await openCategory(t('search.categories.food'));
    await session.captureScreen('category-clustered', 'Café de la République');
  });
  await closeSheet();
  await session.captureErrorScreen('category-error', '/places', () =>
    openCategory(t('search.categories.hotel')),
  );
  await runWithChangedResponse(
    session,
    '/places',
    () => ({ places: [] }),
    async () => {
      await session.pressControl(t('common.retry'));
      await session.captureScreen('category-empty', t('search.noCategoryResults'));
    },
  );
  await closeSheet();

  await session.pressControl(t('map.searchPrompt'));
  await openSearchResult(session, 'Résidence des Tilleuls');
  await session.captureScreen('entrances', t('place.nearestEntrance'));
  await closeSheet();
  await session.captureLoadingScreen('pin-loading', '/places/reverse', () =>
    phone.dropPin(SAMPLE_LOCATIONS.eastVillage),
  );
  await session.captureScreen('pin');
  await closeSheet();
  await session.captureErrorScreen('pin-error', '/places/reverse', () =>
    phone.dropPin(SAMPLE_LOCATIONS.farm),
  );
}
