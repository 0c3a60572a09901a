import { GRID_CATEGORIES, type GridCategory } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/ui/Chip.tsx';
import { ScrollingRow } from '../../components/ui/ScrollingRow.tsx';
import { CATEGORY_ICONS } from '../place/category-icons.ts';

/** One row, because a grid would fill a small phone's sheet and hide the options below it. */
export function CategoryChips({ onSelect }: { onSelect: (category: GridCategory) => void }) {
  const { t } = useTranslation();
  return (
    <ScrollingRow>
      {GRID_CATEGORIES.map((category) => (
        <Chip
          key={category}
          icon={CATEGORY_ICONS[category]}
          label={t(`search.categories.${category}`)}
          onPress={() => onSelect(category)}
        />
      ))}
    </ScrollingRow>
  );
}
