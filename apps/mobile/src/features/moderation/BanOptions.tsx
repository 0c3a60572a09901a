import type { UserSummary } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { DividedRows } from '../../components/ui/DividedRows.tsx';
import { ListItem } from '../../components/ui/ListItem.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useModerationAction } from '../../hooks/moderation/useModeration.ts';

const DAY_S = 86_400;
const BAN_DURATIONS = [
  ['hour', 3600],
  ['day', DAY_S],
  ['week', 7 * DAY_S],
  ['month', 30 * DAY_S],
  ['year', 365 * DAY_S],
] as const;

export function BanOptions({ author, onClose }: { author: UserSummary; onClose: () => void }) {
  const { t } = useTranslation();
  const { performAction } = useModerationAction();
  return (
    <>
      <Typography color="supportingText">{t('moderation.banNote')}</Typography>
      <DividedRows>
        {BAN_DURATIONS.map(([name, durationS]) => (
          <ListItem
            key={name}
            icon="time-outline"
            isDestructive
            title={t(`moderation.banDurations.${name}`)}
            onPress={() => {
              performAction({ type: 'ban', userId: author.id, durationS });
              onClose();
            }}
          />
        ))}
      </DividedRows>
    </>
  );
}
