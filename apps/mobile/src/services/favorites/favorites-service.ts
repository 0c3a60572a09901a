import {
  type Favorite,
  FAVORITE_ID_BY_KIND,
  type FavoriteKind,
  type NamedTarget,
} from '@virage/contracts';

import { isSameTarget } from '../../lib/is-same-target.ts';
import { selectFavorites } from '../../store/favorites-slice.ts';
import type { ServiceContext } from '../service-context.ts';
import { commitEdits, toStoredTarget } from '../sync/records.ts';

const FAVORITE_LIMIT = 500;

/** Under another `name`, a favorite's address still says which place it is. */
function getAddress(target: NamedTarget, name: string): string | undefined {
  const isPlaceNamed = name === target.name || target.address?.startsWith(target.name);
  return isPlaceNamed ? target.address : [target.name, target.address].filter(Boolean).join(', ');
}

export function createFavoritesService(context: ServiceContext) {
  const { store, dependencies, i18n, showToast } = context;

  function writeFavorite(id: string, kind: FavoriteKind, target: NamedTarget): void {
    commitEdits(context, [
      { collection: 'favorites', id, value: { ...toStoredTarget(target), kind } },
    ]);
  }

  /** Returns undefined when there is no room for another favorite. */
  function getCustomFavoriteId(target: NamedTarget): string | undefined {
    const favorites = selectFavorites(store.getState());
    const existing = favorites.find(
      (favorite) => favorite.kind === 'custom' && isSameTarget(favorite, target),
    );
    return (
      existing?.id ?? (favorites.length < FAVORITE_LIMIT ? dependencies.createUuid() : undefined)
    );
  }

  /** Returns Home or Work if `target` was opened from it, and so is named by its label. */
  function findSourceFavorite(target: NamedTarget): Favorite | undefined {
    return selectFavorites(store.getState()).find(
      (favorite) =>
        favorite.kind !== 'custom' &&
        isSameTarget(favorite, target) &&
        target.name === (favorite.name || i18n.t(`menu.favorites.kinds.${favorite.kind}`)),
    );
  }

  return {
    /** Replaces the previous Home or Work, or the custom favorite for the same place. */
    saveFavorite: (kind: FavoriteKind, target: NamedTarget, customName = ''): void => {
      const id = kind === 'custom' ? getCustomFavoriteId(target) : FAVORITE_ID_BY_KIND[kind];
      if (!id)
        return showToast(i18n.t('menu.favorites.limitReached', { limit: FAVORITE_LIMIT }), 'error');
      const source = findSourceFavorite(target);
      // Home and Work have no name until they are renamed, so that their label follows the language.
      const fixedName = source?.id === id ? source.name : '';
      const name = kind === 'custom' ? customName.trim() || target.name : fixedName;
      const address = source ? source.address : getAddress(target, name);
      writeFavorite(id, kind, { ...target, name, address });
      showToast(i18n.t(`menu.favorites.saved.${kind}`), 'success');
    },

    renameFavorite: (favorite: Favorite, name: string): void =>
      writeFavorite(favorite.id, favorite.kind, { ...favorite, name }),

    deleteFavorite: (id: string): void =>
      commitEdits(context, [{ collection: 'favorites', id, value: null }]),
  };
}
