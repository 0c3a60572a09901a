import { GRID_CATEGORIES, type GridCategory } from '@virage/contracts';
import { SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/ui/Chip.tsx';
import { CATEGORY_ICONS } from '../place/category-icons.ts';

/** One row, because a grid would fill a small phone's sheet and hide the options below it. */
export function CategoryChips({ onSelect }: { onSelect: (category: GridCategory) => void }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.chips}
    >
      {GRID_CATEGORIES.map((category) => (
        <Chip
          key={category}
          icon={CATEGORY_ICONS[category]}
          label={t(`search.categories.${category}`)}
          onPress={() => onSelect(category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  chips: { gap: SPACING.xs, paddingHorizontal: SPACING.gutter },
});
