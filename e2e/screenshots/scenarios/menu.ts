import { SAMPLE_LOCATIONS } from '../../../dev/sample-map/index.ts';
import { startFirstDrive } from '../../support/driving.ts';
import type { ScenarioSession } from '../scenario-session.ts';

export async function runMenuScenario(session: ScenarioSession): Promise<void> {
  const { t } = session;
  const phone = await session.openPhone();
  await session.openTab('Menu');
  await session.captureScreen('signed-out', t('menu.settings.title'));
  for (const area of ['favorites', 'history', 'about'] as const) {
    await session.pressControl(t(`menu.${area}.title`));
    await session.captureScreen(area === 'about' ? area : `${area}-empty`);
    await session.pressControl(t('common.back'));
  }
  await session.pressControl(t('menu.settings.title'));
  await session.captureScreen('settings', t('menu.settings.voiceOn'));
  for (const key of ['warnTypes', 'shareSpeedsNote'] as const) {
    await phone.getText(t(`menu.settings.${key}`)).scrollIntoViewIfNeeded();
    await session.captureScreen('settings-scrolled');
  }
  await session.pressControl(t('common.back'));

  await session.openTab('Map');
  await phone.dropPin(SAMPLE_LOCATIONS.pharmacy);
  await session.pressControl(t('place.saveToFavorites'));
  await session.captureScreen('save-favorite', t('menu.favorites.saveAs.home'));
  await session.captureWithKeyboard('save-favorite-keyboard');
  await session.pressControl(t('menu.favorites.saveAs.home'));
  await session.pressControl(t('place.route'));
  await startFirstDrive(phone, t);
  await session.pressControl(t('guidance.end'));
  await session.pressControl(t('guidance.endDialog.confirm'));

  await session.openTab('Menu');
  await session.pressControl(t('menu.favorites.title'));
  await session.captureScreen('favorites');
  await session.pressControl(t('menu.favorites.edit', { name: t('menu.favorites.kinds.home') }));
  await session.captureScreen('edit-favorite', t('menu.favorites.rename'));
  await session.pressControl(t('common.close'));
  await session.pressControl(t('common.back'));
  await session.pressControl(t('menu.history.title'));
  await session.pressControl(t('menu.history.tabs.routes'), 'tab');
  await session.captureScreen('route-history');
  await session.pressControl(t('menu.history.clearAll'));
  await session.captureScreen('clear-history', t('menu.history.clearMessage'));
}
