import type { NamedTarget } from '@virage/contracts';
import { SPACING } from '@virage/theme';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { useDependencies } from '../../hooks/app/useRuntime.ts';
import { useErrorToast, useToast } from '../../hooks/app/useToast.ts';
import { useFavorites } from '../../hooks/favorites/useFavorites.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import { formatCoordinates } from '../../lib/place-text.ts';
import { SaveFavoriteSheet } from '../favorites/SaveFavoriteSheet.tsx';

interface PlaceActionsProps {
  target: NamedTarget;
  /** False while a pin's address and building are being looked up. Route waits for them. */
  isResolved: boolean;
}

export function PlaceActions({ target, isResolved }: PlaceActionsProps) {
  const { t } = useTranslation();
  const { sharing } = useDependencies();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const { previewRoute } = useTripActions();
  const isSaved = useFavorites().findFavorite(target) !== undefined;
  const [isSaveSheetOpen, setIsSaveSheetOpen] = useState(false);
  // Save and Share lose their labels once they have wrapped, in a long language or large text.
  const [isCompact, setIsCompact] = useState(false);
  const [isRouteRequested, setIsRouteRequested] = useState(false);

  const openPreview = useEffectEvent(() => previewRoute(target));
  useEffect(() => {
    if (isRouteRequested && isResolved) openPreview();
  }, [isRouteRequested, isResolved]);

  async function shareCoordinates() {
    const coordinates = formatCoordinates(target);
    await sharing.copyText(coordinates);
    showToast(t('place.coordinatesCopied'), 'success');
    await sharing.shareText(`${target.name}\n${coordinates}`);
  }

  const secondaryActions = [
    {
      icon: isSaved ? 'star' : 'star-outline',
      label: t(isSaved ? 'place.saved' : 'common.save'),
      accessibilityLabel: t('place.saveToFavorites'),
      onPress: () => setIsSaveSheetOpen(true),
    },
    {
      icon: 'share-outline',
      label: t('place.share'),
      accessibilityLabel: t('place.shareCoordinates'),
      onPress: () => void shareCoordinates().catch(showErrorToast),
    },
  ] as const;

  return (
    <View>
      <View style={styles.row}>
        <Button
          icon="navigate"
          label={t('place.route')}
          isLoading={isRouteRequested}
          onPress={() => setIsRouteRequested(true)}
          style={styles.routeButton}
        />
        <View
          style={styles.pair}
          onLayout={({ nativeEvent }) => {
            if (nativeEvent.layout.y > 0) setIsCompact(true);
          }}
        >
          {secondaryActions.map((action, index) =>
            isCompact ? (
              <IconButton
                key={index}
                {...action}
                label={action.accessibilityLabel}
                variant="secondary"
              />
            ) : (
              <Button key={index} {...action} variant="secondary" style={styles.button} />
            ),
          )}
        </View>
      </View>
      {isSaveSheetOpen && (
        <SaveFavoriteSheet target={target} onClose={() => setIsSaveSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  routeButton: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  // Its buttons must not grow: Yoga would then measure the pair at the full width, and wrap it.
  pair: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  button: { paddingHorizontal: SPACING.sm },
});
