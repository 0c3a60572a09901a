import { SPACING } from '@virage/theme';
import type { PropsWithChildren, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** A row of controls inside the gutter. When it is too wide, it scrolls from edge to edge. */
export function ScrollingRow(props: PropsWithChildren<{ ref?: Ref<ScrollView> }>) {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.viewport}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.gutter },
});
