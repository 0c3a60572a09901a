import { useIsFocused } from '@react-navigation/native';
import { RADIUS, SPACING } from '@virage/theme';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../hooks/theme/useTheme.ts';

/** The navy panel at the top edge of Menu and sign-in. */
export function HeaderPanel({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.panel, { paddingTop: insets.top + SPACING.xs }]}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.xs,
    marginBottom: SPACING.sm,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    backgroundColor: colors.headerBackground,
  },
}));
