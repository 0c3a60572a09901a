import type { RouteTarget } from '@virage/contracts';

import { isSameTarget } from '../../lib/is-same-target.ts';
import { selectFavorites } from '../../store/favorites-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';
import { useServices } from '../app/useRuntime.ts';

export function useFavorites() {
  const favorites = useAppSelector(selectFavorites);
  return {
    ...useServices().favorites,
    /** The most recently saved first. */
    favorites,
    findFavorite: (target: RouteTarget) =>
      favorites.find((favorite) => isSameTarget(favorite, target)),
  };
}
