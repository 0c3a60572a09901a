import { BORDER_WIDTH, RADIUS, SPACING } from '@virage/theme';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '../../hooks/theme/useTheme.ts';
import { DividedRows } from './DividedRows.tsx';

interface SurfaceProps extends ViewProps {
  /** Lays the children out as rows with a line between them. */
  hasDividers?: boolean;
}

/** A card. */
export function Surface({ hasDividers, style, children, ...viewProps }: SurfaceProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, !hasDividers && styles.padded, style]} {...viewProps}>
      {hasDividers ? <DividedRows>{children}</DividedRows> : children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.hairline,
    borderColor: colors.dividerLine,
    backgroundColor: colors.cardBackground,
  },
  padded: { paddingVertical: SPACING.md },
}));
