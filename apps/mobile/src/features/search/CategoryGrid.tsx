import { GRID_CATEGORIES, type GridCategory } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { TileGrid } from '../../components/ui/TileGrid.tsx';
import { CATEGORY_ICONS } from '../place/category-icons.ts';

export function CategoryGrid({ onSelect }: { onSelect: (category: GridCategory) => void }) {
  const { t } = useTranslation();
  const tiles = GRID_CATEGORIES.map((category) => ({
    value: category,
    label: t(`search.categories.${category}`),
    icon: CATEGORY_ICONS[category],
  }));
  return <TileGrid tiles={tiles} onSelect={onSelect} />;
}
