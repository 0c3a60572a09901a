import { FlashList } from '@shopify/flash-list';
import { BORDER_WIDTH, RADIUS, SPACING } from '@virage/theme';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/theme/useTheme.ts';
import { Divider } from './Divider.tsx';

interface CardListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** Takes the place of the card while there are no items. */
  placeholder?: ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A virtualized list that fills its screen, and whose rows look like one `Surface`. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  placeholder,
  header,
  footer,
}: CardListProps<Item>) {
  const styles = useStyles();
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // New first rows must come into view, instead of being inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View>{footer}</View> : null}
      ListEmptyComponent={placeholder}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { padding: SPACING.gutter, paddingTop: SPACING.xs },
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
  row: {
    paddingHorizontal: SPACING.md,
    borderLeftWidth: BORDER_WIDTH.hairline,
    borderRightWidth: BORDER_WIDTH.hairline,
    borderColor: colors.dividerLine,
    backgroundColor: colors.cardBackground,
  },
  firstRow: {
    borderTopWidth: BORDER_WIDTH.hairline,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    borderBottomWidth: BORDER_WIDTH.hairline,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
