import { SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button.tsx';
import { ListItem } from '../../components/ui/ListItem.tsx';
import { Surface } from '../../components/ui/Surface.tsx';
import { useBans, useModerationAction } from '../../hooks/moderation/useModeration.ts';
import { formatDateTime } from '../../lib/format-time.ts';
import { ModerationList } from './ModerationList.tsx';

export function BansTab() {
  const { t, i18n } = useTranslation();
  const query = useBans();
  const { performAction, isPending } = useModerationAction();

  return (
    <ModerationList
      query={query}
      items={query.data?.bans}
      emptyMessage={t('moderation.empty.bans')}
    >
      {(bans) => (
        <Surface hasDividers>
          {bans.map(({ userId, nickname = t('moderation.deletedAccount'), bannedUntil }) => (
            <ListItem
              key={userId}
              icon="ban-outline"
              iconTone="error"
              title={nickname}
              subtitle={t('moderation.bannedUntil', {
                date: formatDateTime(Date.parse(bannedUntil), i18n.language),
              })}
              action={
                <Button
                  variant="text"
                  label={t('moderation.liftBan')}
                  accessibilityLabel={t('moderation.liftUserBan', { nickname })}
                  isDisabled={isPending}
                  style={styles.action}
                  onPress={() => performAction({ type: 'lift_ban', userId })}
                />
              }
            />
          ))}
        </Surface>
      )}
    </ModerationList>
  );
}

const styles = StyleSheet.create({ action: { marginLeft: SPACING.xs } });
