import type { NamedTarget } from '@virage/contracts';
import { SPACING } from '@virage/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button.tsx';
import { useErrorMessage } from '../../hooks/app/useErrorMessage.ts';
import { useDependencies } from '../../hooks/app/useRuntime.ts';
import { useToast } from '../../hooks/app/useToast.ts';
import { useFavorites } from '../../hooks/favorites/useFavorites.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import { SaveFavoriteSheet } from '../favorites/SaveFavoriteSheet.tsx';
import { formatCoordinates } from '../../lib/place-text.ts';

export function PlaceActions({ target }: { target: NamedTarget }) {
  const { t } = useTranslation();
  const { sharing } = useDependencies();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { previewRoute } = useTripActions();
  const isSaved = useFavorites().findFavorite(target) !== undefined;
  const [isSaveSheetOpen, setIsSaveSheetOpen] = useState(false);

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

  return (
    <View>
      <View style={styles.row}>
        <Button
          icon="navigate"
          label={t('place.route')}
          onPress={() => previewRoute(target)}
          style={[styles.button, styles.route]}
        />
        {/* The pair wraps as one, so that Route gets a whole line where the three do not fit. */}
        <View style={[styles.row, styles.pair]}>
          <Button
            icon={isSaved ? 'star' : 'star-outline'}
            label={t(isSaved ? 'place.saved' : 'common.save')}
            accessibilityLabel={t('place.saveToFavorites')}
            variant="secondary"
            onPress={() => setIsSaveSheetOpen(true)}
            style={styles.button}
          />
          <Button
            icon="share-outline"
            label={t('place.share')}
            accessibilityLabel={t('place.shareCoordinates')}
            variant="secondary"
            onPress={() => void shareCoordinates()}
            style={styles.button}
          />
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
  pair: { flexGrow: 1, maxWidth: '100%' },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  route: { flexGrow: 2 },
});
