import type { NamedTarget } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/ui/Chip.tsx';
import { ScrollingRow } from '../../components/ui/ScrollingRow.tsx';
import { useFavorites } from '../../hooks/favorites/useFavorites.ts';
import { FAVORITE_ICONS, toFavoriteTarget } from '../favorites/favorite-labels.ts';

const MAX_SHORTCUT_COUNT = 12;

/** Offers Home, Work and other favorites as a starting point, a stop or a new destination. */
export function FavoriteShortcuts({ onSelect }: { onSelect: (target: NamedTarget) => void }) {
  const { t } = useTranslation();
  const favorites = [...useFavorites().favorites].sort(
    (first, second) => Number(first.kind === 'custom') - Number(second.kind === 'custom'),
  );
  if (favorites.length === 0) return null;

  return (
    <ScrollingRow>
      {favorites.slice(0, MAX_SHORTCUT_COUNT).map((favorite) => {
        const target = toFavoriteTarget(favorite, t);
        return (
          <Chip
            key={favorite.id}
            variant="floating"
            icon={FAVORITE_ICONS[favorite.kind]}
            label={target.name}
            onPress={() => onSelect(target)}
          />
        );
      })}
    </ScrollingRow>
  );
}
