import type { Incident } from '@virage/contracts';
import { SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button.tsx';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.ts';
import { useFlagging, useModerationAction } from '../../hooks/moderation/useModeration.ts';

/** Flag for any signed-in driver but the author, and Hide for moderators. */
export function IncidentModerationActions({
  incident,
  onDone,
}: {
  incident: Incident;
  onDone: () => void;
}) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const flagTarget = useFlagging();
  const { performAction } = useModerationAction();
  const target = { kind: 'incident', id: incident.id } as const;
  const canFlag = !!user && user.id !== incident.authorId;
  const canHide = user?.role === 'moderator';
  if (!canFlag && !canHide) return null;

  return (
    <View style={styles.actions}>
      {canFlag && (
        <Button
          variant="text"
          icon="flag-outline"
          label={t('moderation.flag.incident')}
          onPress={() => flagTarget(target, { onSuccess: onDone })}
        />
      )}
      {canHide && (
        <Button
          variant="text"
          icon="eye-off-outline"
          label={t('moderation.hideTarget.incident')}
          onPress={() => performAction({ type: 'hide', target }, { onSuccess: onDone })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
  },
});
