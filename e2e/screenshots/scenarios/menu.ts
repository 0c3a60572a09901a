import { remove } from 'es-toolkit';

import type { ScenarioSession } from '../scenario-session.ts';

export async function runMenuScenario(session: ScenarioSession): Promise<void> {
  const { t } = session;
  const { page, simulator, consoleErrors } = await session.openPhone();
  await session.openTab('Menu');
  await session.captureScreen('signed-out', t('menu.settings.title'));
  await session.captureInLandscape('signed-out-landscape');
  await session.pressControl(t('menu.favorites.title'));
  await session.captureScreen('favorites-empty', t('menu.favorites.empty'));
  await session.pressControl(t('common.back'));
  await session.pressControl(t('menu.history.title'));
  await session.captureScreen('search-history-empty', t('menu.history.empty.searches'));
  await session.pressControl(t('menu.history.tabs.routes'), 'tab');
  await session.captureScreen('route-history-empty', t('menu.history.empty.routes'));
  await session.pressControl(t('common.back'));
  await session.pressControl(t('menu.about.title'));
  await session.captureWithScrolling('about', t('menu.about.credits'));
  await session.pressControl(t('common.back'));

  await session.pressControl(t('menu.settings.title'));
  await session.pressControl(t('menu.settings.language'));
  await session.captureScreen('language', 'Türkçe');
  await session.pressControl(t('common.close'));
  await session.captureWithScrolling('settings', t('menu.settings.voiceOn'));
  await session.pressControl(t('menu.settings.backgroundGuidance'), 'switch');
  await simulator.setLocationAccess({ isBackgroundGranted: false });
  await session.getControl(t('common.openSettings')).scrollIntoViewIfNeeded();
  await session.captureScreen('background-denied');

  await simulator.setMapFailing(true);
  await session.captureScreen('crash', t('common.errors.INTERNAL_ERROR'));
  remove(consoleErrors, (message) => message.includes('setMapFailing'));
  await simulator.setMapFailing(false);
  await session.pressControl(t('common.retry'));
  await page.getByRole('tab').first().waitFor();
}
