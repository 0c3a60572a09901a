import { RADIUS, SPACING } from '@virage/theme';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../hooks/theme/useTheme.ts';

/** Looks like a sheet, but no gesture can close it. */
export function BottomPanel({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.panel,
        {
          paddingBottom: insets.bottom + SPACING.md,
          paddingLeft: Math.max(insets.left, SPACING.gutter),
        },
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingRight: SPACING.gutter,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.cardBackground,
    boxShadow: `0 -${SPACING.xxs}px ${SPACING.md}px ${colors.sheetShadow}`,
  },
}));
