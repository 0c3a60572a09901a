import { SAMPLE_LOCATIONS } from '../../../../dev/sample-map/index.ts';
import type { ScenarioSession } from '../../scenario-session.ts';

export async function runSearchScenario(session: ScenarioSession): Promise<void> {
  const { t } = session;
  const { simulator } = await session.openPhone({ position: SAMPLE_LOCATIONS.roundabout });
  const fillQuery = (query: string) => session.fillField(t('search.label'), query);
  await session.captureScreen('map', 'Station du Berry');
  await session.pressControl(t('map.searchPrompt'));
  await session.captureScreen('empty', t('search.emptyHistory'));
  await session.captureLoadingScreen('loading', '/places', () => fillQuery('gare'));
  await session.captureWithKeyboard('results-keyboard');
  await fillQuery('belrive');
  await session.captureScreen('exact-match', t('search.exactMatch'));
  await fillQuery('wxkvbz');
  await session.captureScreen('no-results', t('search.noResults'));
  await session.captureErrorScreen('error', '/places', () => fillQuery('mairie'));

  await fillQuery('999 rue Pasteur');
  await session.pressControl('Rue Pasteur');
  await session.captureScreen('house-not-found', t('place.approximate'));
  await session.pressControl(t('common.close'));
  await simulator.setOnline(false);
  await session.captureScreen('map-offline', t('common.noConnection'));
  await session.pressControl(t('map.searchPrompt'));
  await session.captureScreen('history-offline', t('search.recent'));
  await fillQuery('école');
  await session.captureScreen('offline', t('common.retry'));
}
