import { useNavigation } from '@react-navigation/native';
import type { Favorite, FavoriteKind } from '@virage/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../components/ui/CardList.tsx';
import { EmptyListPlaceholder } from '../components/ui/EmptyListPlaceholder.tsx';
import { IconButton } from '../components/ui/IconButton.tsx';
import { ListItem } from '../components/ui/ListItem.tsx';
import { NavigationHeader } from '../components/ui/NavigationHeader.tsx';
import { ScreenLayout } from '../components/ui/ScreenLayout.tsx';
import { Surface } from '../components/ui/Surface.tsx';
import { EditFavoriteSheet } from '../features/favorites/EditFavoriteSheet.tsx';
import {
  FAVORITE_ICONS,
  FIXED_FAVORITE_KINDS,
  getFavoriteName,
  toFavoriteTarget,
} from '../features/favorites/favorite-labels.ts';
import { useFavorites } from '../hooks/favorites/useFavorites.ts';
import { useTripActions } from '../hooks/trip/useTripActions.ts';
import { getAddressDetail } from '../lib/place-text.ts';

export function FavoritesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { favorites } = useFavorites();
  const { previewRoute } = useTripActions();
  const [editedId, setEditedId] = useState<string>();
  const editedFavorite = favorites.find(({ id }) => id === editedId);
  const customFavorites = favorites.filter(({ kind }) => kind === 'custom');
  const addFavorite = (kind: FavoriteKind) => navigation.navigate('Search', { purpose: kind });

  function renderFavorite(favorite: Favorite) {
    const name = getFavoriteName(favorite, t);
    return (
      <ListItem
        key={favorite.id}
        icon={FAVORITE_ICONS[favorite.kind]}
        title={name}
        subtitle={getAddressDetail(favorite)}
        action={
          <IconButton
            icon="ellipsis-horizontal"
            color="supportingText"
            label={t('menu.favorites.edit', { name })}
            onPress={() => setEditedId(favorite.id)}
          />
        }
        onPress={() => previewRoute(toFavoriteTarget(favorite, t))}
      />
    );
  }

  const addButton = favorites.length > 0 && (
    <IconButton
      icon="add"
      variant="primary"
      label={t('menu.favorites.add.custom')}
      onPress={() => addFavorite('custom')}
    />
  );

  return (
    <ScreenLayout
      header={<NavigationHeader title={t('menu.favorites.title')} trailing={addButton} />}
    >
      <CardList
        header={
          <Surface hasDividers>
            {FIXED_FAVORITE_KINDS.map((kind) => {
              const favorite = favorites.find((candidate) => candidate.kind === kind);
              return favorite ? (
                renderFavorite(favorite)
              ) : (
                <ListItem
                  key={kind}
                  icon={FAVORITE_ICONS[kind]}
                  iconTone="neutral"
                  title={t(`menu.favorites.add.${kind}`)}
                  hasChevron
                  onPress={() => addFavorite(kind)}
                />
              );
            })}
          </Surface>
        }
        items={customFavorites}
        getKey={({ id }) => id}
        renderRow={renderFavorite}
        placeholder={
          favorites.length > 0 ? undefined : (
            <EmptyListPlaceholder
              icon="star-outline"
              message={t('menu.favorites.empty')}
              actionLabel={t('menu.favorites.add.custom')}
              onAction={() => addFavorite('custom')}
            />
          )
        }
      />
      {editedFavorite && (
        <EditFavoriteSheet favorite={editedFavorite} onClose={() => setEditedId(undefined)} />
      )}
    </ScreenLayout>
  );
}
