import { SAMPLE_LOCATIONS } from '../../../../dev/sample-map/town-plan.ts';
import { startDriveToPin } from '../../../support/driving.ts';
import type { ScenarioSession } from '../../scenario-session.ts';

/** No report reaches the server, where the other scenarios would show it. */
export async function runIncidentsScenario(session: ScenarioSession): Promise<void> {
  const { t } = session;
  const phone = await session.openSignedInPhone();
  const { simulator } = phone;
  const type = t('incidents.types.construction');
  const openReport = () => session.pressControl(t('incidents.report.title'));
  const reportAccident = () => session.pressControl(t('incidents.types.accident'));
  const captureIncident = async (screenName: string) => {
    await session.getControl(type).dispatchEvent('click');
    await session.captureScreen(screenName, t('incidents.unconfirmed'));
    await session.pressControl(t('common.close'));
  };

  await captureIncident('incident');
  await openReport();
  await session.captureScreen('report', t('incidents.types.accident'));
  await session.pressControl(t('incidents.report.addComment'));
  await session.fillField(t('incidents.report.comment'), t('incidents.types.closed'));
  await session.captureWithKeyboard('report-comment');
  await session.pressControl(t('common.close'));
  await session.captureScreen('report-discard', t('common.unsavedText.title'));
  await session.pressControl(t('common.unsavedText.discard'));

  await startDriveToPin(phone, SAMPLE_LOCATIONS.pharmacy, t);
  await simulator.driveRoute({ speedKmh: 30, durationS: 3, shouldFreezeTime: true });
  await session.captureScreen('warning-with-votes');
  await session.captureInLandscape('warning-with-votes-landscape');
  await captureIncident('incident-in-guidance');
  await simulator.driveRoute({ speedKmh: 30, distanceM: 125, shouldFreezeTime: true });
  await session.captureScreen('incident-passed', t('incidents.stillThere', { type }));
  await openReport();
  await session.captureScreen('report-in-guidance', t('incidents.types.accident'));
  await session.pressControl(t('incidents.report.addComment'));
  await session.fillField(t('incidents.report.comment'), type);
  await session.pressControl(t('common.close'));
  await openReport();
  await session.captureScreen('report-with-kept-comment', t('incidents.report.continueComment'));
  await session.captureErrorScreen('report-refused', '/incidents', reportAccident);
  await simulator.setOnline(false);
  await reportAccident();
  await session.captureScreen('report-queued', t('incidents.report.queued'));
  await simulator.setGpsQuality('weak');
  await simulator.advanceSeconds(30);
  await openReport();
  await session.captureScreen('report-without-position', t('incidents.report.noPosition'));
}
