import type { NamedTarget } from '@virage/contracts';
import { SPACING } from '@virage/theme';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { useErrorMessage } from '../../hooks/app/useErrorMessage.ts';
import { useDependencies } from '../../hooks/app/useRuntime.ts';
import { useToast } from '../../hooks/app/useToast.ts';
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
  const getErrorMessage = useErrorMessage();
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
    try {
      await sharing.copyText(coordinates);
      showToast(t('place.coordinatesCopied'), 'success');
      await sharing.shareText(`${target.name}\n${coordinates}`);
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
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
      onPress: () => void shareCoordinates(),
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
          style={styles.button}
        />
        <View
          style={[styles.pair, !isCompact && styles.widePair]}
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
  pair: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  widePair: { flexGrow: 1 },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
