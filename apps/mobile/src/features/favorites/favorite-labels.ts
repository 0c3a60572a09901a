import type { Favorite, FavoriteKind, NamedTarget } from '@virage/contracts';
import type { TFunction } from 'i18next';

import type { IconName } from '../../components/ui/Icon.tsx';

export const FIXED_FAVORITE_KINDS = ['home', 'work'] as const;

export const FAVORITE_ICONS: Record<FavoriteKind, IconName> = {
  home: 'home-outline',
  work: 'briefcase-outline',
  custom: 'star-outline',
};

export function getFavoriteName({ kind, name }: Favorite, t: TFunction): string {
  return name || kind === 'custom' ? name : t(`menu.favorites.kinds.${kind}`);
}

export function toFavoriteTarget(favorite: Favorite, t: TFunction): NamedTarget {
  const { lat, lng, placeId, entranceId, address } = favorite;
  return { lat, lng, placeId, entranceId, address, name: getFavoriteName(favorite, t) };
}

/** Returns text such as "Home, Work and 3 more". */
export function summarizeFavorites(favorites: Favorite[], t: TFunction): string {
  if (favorites.length === 0) return t('menu.favorites.summaryEmpty');
  const namedFavorites = [...FIXED_FAVORITE_KINDS, 'custom']
    .flatMap((kind) => favorites.filter((favorite) => favorite.kind === kind))
    .slice(0, 2);
  const names = namedFavorites.map((favorite) => getFavoriteName(favorite, t)).join(', ');
  const moreCount = favorites.length - namedFavorites.length;
  return moreCount > 0 ? t('menu.favorites.summaryMore', { names, moreCount }) : names;
}
