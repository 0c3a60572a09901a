import type { AuthorRecord, ModerationAction, Point } from '@virage/contracts';
import { SPACING } from '@virage/theme';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../components/ui/BottomSheet.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { Surface } from '../../components/ui/Surface.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useModerationAction } from '../../hooks/moderation/useModeration.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import { type AuthorAction, getAuthorSheetProps } from './author-sheets.tsx';
import { AuthorRow } from './AuthorRow.tsx';

interface ReviewCardProps {
  title: string;
  badge?: ReactNode;
  author?: AuthorRecord;
  createdAt: string;
  /** The decisions that are still open for this item. */
  decisions: { label: string; action: ModerationAction }[];
  bulkType: 'hide_all' | 'revert_all';
  /** Where the item is, if it has a position. */
  point?: Point;
  children: ReactNode;
}

/** One message, incident or entrance edit, with its author and what a moderator can do about it. */
export function ReviewCard({
  title,
  badge,
  author,
  createdAt,
  decisions,
  bulkType,
  point,
  children,
}: ReviewCardProps) {
  const { t } = useTranslation();
  const { showPlace } = useTripActions();
  const { performAction, isPending } = useModerationAction();
  const [openSheet, setOpenSheet] = useState<AuthorAction>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <Surface role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.heading}>
          <Typography variant="detail" weight="medium" color="supportingText">
            {title}
          </Typography>
          {badge}
        </View>
        {point && (
          <View style={styles.mapButton}>
            <IconButton
              icon="map-outline"
              color="selectionForeground"
              label={t('moderation.showOnMap')}
              onPress={() => showPlace({ lat: point.lat, lng: point.lng, name: title })}
            />
          </View>
        )}
      </View>
      {children}
      <AuthorRow author={author} createdAt={createdAt} />
      <View style={styles.actions}>
        {decisions.map(({ label, action }) => (
          <Button
            key={action.type}
            variant="secondary"
            label={label}
            isDisabled={isPending}
            style={styles.action}
            onPress={() => performAction(action)}
          />
        ))}
        {author && !author.bannedUntil && (
          <Button
            variant="destructive"
            label={t('moderation.ban')}
            style={styles.action}
            onPress={() => setOpenSheet('ban')}
          />
        )}
      </View>
      {author && (
        <Button
          variant="text"
          label={t(`moderation.bulk.${bulkType}.label`)}
          style={styles.bulkAction}
          onPress={() => setOpenSheet(bulkType)}
        />
      )}
      {author && openSheet && (
        <BottomSheet isModal {...getAuthorSheetProps(openSheet, author, closeSheet, t)} />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  mapButton: { marginVertical: -SPACING.xs, marginRight: -SPACING.sm },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xxs,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  action: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  bulkAction: { marginBottom: -SPACING.xs },
});
