import { useNavigation } from '@react-navigation/native';
import type { Favorite } from '@virage/contracts';
import { SPACING } from '@virage/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/ui/Chip.tsx';
import { useFavorites } from '../../hooks/favorites/useFavorites.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import {
  FAVORITE_ICONS,
  FIXED_FAVORITE_KINDS,
  getFavoriteName,
  toFavoriteTarget,
} from './favorite-labels.ts';

const RECENT_FAVORITE_COUNT = 5;

/** Home, Work and the latest favorites. An unset Home or Work leads to setting it. */
export function FavoriteChips({ leading }: { leading: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { favorites } = useFavorites();
  const { showPlace } = useTripActions();

  const renderFavorite = (favorite: Favorite) => (
    <Chip
      key={favorite.id}
      variant="floating"
      icon={FAVORITE_ICONS[favorite.kind]}
      label={getFavoriteName(favorite, t)}
      onPress={() => showPlace(toFavoriteTarget(favorite, t))}
    />
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.chips}
    >
      {leading}
      {FIXED_FAVORITE_KINDS.map((kind) => {
        const favorite = favorites.find((candidate) => candidate.kind === kind);
        return favorite ? (
          renderFavorite(favorite)
        ) : (
          <Chip
            key={kind}
            variant="floating"
            icon={FAVORITE_ICONS[kind]}
            label={t(`menu.favorites.kinds.${kind}`)}
            accessibilityLabel={t(`menu.favorites.add.${kind}`)}
            onPress={() => navigation.navigate('Search', { purpose: kind })}
          />
        );
      })}
      {favorites
        .filter(({ kind }) => kind === 'custom')
        .slice(0, RECENT_FAVORITE_COUNT)
        .map(renderFavorite)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, alignSelf: 'flex-start', maxWidth: '100%' },
  chips: { gap: SPACING.xs, paddingHorizontal: SPACING.gutter },
});
