import type { ModerationAction } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/ui/Icon.tsx';
import { ListItem } from '../../components/ui/ListItem.tsx';
import { Surface } from '../../components/ui/Surface.tsx';
import { useCurrentTimeMs } from '../../hooks/app/useCurrentTimeMs.ts';
import { useModerationLog } from '../../hooks/moderation/useModeration.ts';
import { AGE_REFRESH_INTERVAL_MS, formatShortAge } from '../../lib/format-short-age.ts';
import { formatModerationResult } from '../../lib/moderation-text.ts';
import { ModerationList } from './ModerationList.tsx';

const ACTION_ICONS: Record<ModerationAction['type'], IconName> = {
  hide: 'eye-off-outline',
  hide_all: 'eye-off-outline',
  restore: 'eye-outline',
  revert_edit: 'arrow-undo-outline',
  revert_all: 'arrow-undo-outline',
  ban: 'ban-outline',
  lift_ban: 'lock-open-outline',
};

export function LogTab() {
  const { t } = useTranslation();
  const query = useModerationLog();
  const nowMs = useCurrentTimeMs(AGE_REFRESH_INTERVAL_MS);
  const deletedAccount = t('moderation.deletedAccount');

  return (
    <ModerationList
      query={query}
      items={query.data?.entries}
      emptyMessage={t('moderation.empty.log')}
    >
      {(entries) => (
        <Surface hasDividers>
          {entries.map(
            ({
              id,
              action,
              moderatorNickname: moderator = deletedAccount,
              authorNickname: author = deletedAccount,
              createdAt,
            }) => (
              <ListItem
                key={id}
                icon={ACTION_ICONS[action.type]}
                iconTone="neutral"
                title={formatModerationResult(action, t)}
                subtitle={t('moderation.logParticipants', { author, moderator })}
                trailing={formatShortAge(createdAt, nowMs, t)}
              />
            ),
          )}
        </Surface>
      )}
    </ModerationList>
  );
}
