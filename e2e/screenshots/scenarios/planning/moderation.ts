import type { ScenarioSession } from '../../scenario-session.ts';
import { MESSAGE_TEXTS, seedCommunity } from './community-data.ts';
import { runWithChangedResponse } from './steps.ts';

export async function runModerationScenario(session: ScenarioSession): Promise<void> {
  const { t } = session;
  const { moderator } = await seedCommunity(session.app.server);
  const phone = await session.openPhone(moderator);
  await session.openTab('Chats');
  await session.captureScreen('chats', MESSAGE_TEXTS.own);
  await phone.getButton(new RegExp(MESSAGE_TEXTS.own)).click();
  await session.pressControl('driver_three');
  await session.captureScreen('message-actions', t('moderation.hideTarget.message'));
  await session.pressControl(t('moderation.ban'));
  await session.captureScreen('ban', t('moderation.banNote'));
  await session.pressControl(t('common.close'));
  await session.pressControl(t('common.back'));

  await session.openTab('Menu');
  await session.captureLoadingScreen('loading', '/moderation/queue', () =>
    session.pressControl(t('moderation.title')),
  );
  await session.captureWithScrolling('queue', MESSAGE_TEXTS.abusive);
  await session.pressControl(t('moderation.tabs.edits'), 'tab');
  await session.captureScreen('edits', t('moderation.edits.add'));
  await session.pressControl(t('moderation.bulk.revert_all.label'));
  await session.captureScreen('revert-all', t('moderation.bulk.revert_all.message'));
  await session.pressControl(t('common.close'));
  await session.pressControl(t('moderation.tabs.log'), 'tab');
  await session.captureScreen('log', t('moderation.results.ban'));
  await runWithChangedResponse(
    session,
    '/moderation/queue',
    () => ({ cases: [], entranceEdits: [] }),
    async () => {
      await session.pressControl(t('moderation.tabs.queue'), 'tab');
      await session.captureScreen('empty', t('moderation.empty.queue'));
    },
  );
  await session.captureErrorScreen('error', '/moderation/bans', () =>
    session.pressControl(t('moderation.tabs.bans'), 'tab'),
  );
  await session.pressControl(t('common.retry'));
  await phone.getText('road_rage').waitFor();
  await phone.simulator.setOnline(false);
  await session.captureScreen('bans-offline', t('common.noConnection'));
}
