import { BORDER_WIDTH, RADIUS, SPACING, type Tone } from '@virage/theme';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/theme/useTheme.ts';
import type { IconName } from './Icon.tsx';
import { IconTile } from './IconTile.tsx';
import { Touchable } from './Touchable.tsx';
import { Typography } from './Typography.tsx';
import { useIsLargeText } from './useIsLargeText.ts';

/** On a narrower screen, or in larger text, the grid has two columns. */
const THREE_COLUMN_SCREEN_WIDTH = 350;

interface TileGridProps<Value> {
  tiles: { value: Value; label: string; icon: IconName; tone?: Tone }[];
  onSelect: (value: Value) => void;
  isDisabled?: boolean;
}

export function TileGrid<Value extends string>({
  tiles,
  onSelect,
  isDisabled,
}: TileGridProps<Value>) {
  const styles = useStyles();
  const flexBasis = useIsLargeText(THREE_COLUMN_SCREEN_WIDTH) ? '45%' : '30%';
  return (
    <View style={styles.grid}>
      {tiles.map(({ value, label, icon, tone }) => (
        <Touchable
          key={value}
          aria-label={label}
          disabled={isDisabled}
          onPress={() => onSelect(value)}
          style={[styles.tile, { flexBasis }]}
        >
          <IconTile icon={icon} tone={tone} />
          <Typography variant="detail" align="center">
            {label}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.hairline,
    borderColor: colors.dividerLine,
    backgroundColor: colors.cardBackground,
  },
}));
