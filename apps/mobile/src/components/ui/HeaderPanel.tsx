import { useIsFocused } from '@react-navigation/native';
import { MAX_TITLE_FONT_SCALE, RADIUS, SPACING } from '@virage/theme';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../hooks/theme/useTheme.ts';
import { MaxFontScaleContext } from './font-scale.ts';

/** The navy panel at the top edge of Menu and sign-in. It extends under a notch at either side. */
export function HeaderPanel({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const insetStyle = {
    marginLeft: -insets.left,
    marginRight: -insets.right,
    paddingTop: insets.top + SPACING.xs,
    paddingLeft: insets.left + SPACING.gutter,
    paddingRight: insets.right + SPACING.gutter,
  };
  return (
    <View style={[styles.panel, insetStyle]}>
      {isFocused && <StatusBar style="light" />}
      <MaxFontScaleContext value={MAX_TITLE_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    backgroundColor: colors.headerBackground,
  },
}));
