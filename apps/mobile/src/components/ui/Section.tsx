import { SPACING } from '@virage/theme';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Surface } from './Surface.tsx';
import { Typography } from './Typography.tsx';

/** A heading over a card of rows. */
export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.section}>
      <Typography role="heading" variant="subtitle">
        {title}
      </Typography>
      <Surface hasDividers>{children}</Surface>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
