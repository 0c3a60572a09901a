import { BORDER_WIDTH, RADIUS, SPACING, type Tone } from '@virage/theme';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/theme/useTheme.ts';
import type { IconName } from './Icon.tsx';
import { IconTile } from './IconTile.tsx';
import { Touchable } from './Touchable.tsx';
import { Typography } from './Typography.tsx';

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
  return (
    <View style={styles.grid}>
      {tiles.map(({ value, label, icon, tone }) => (
        <Touchable
          key={value}
          aria-label={label}
          disabled={isDisabled}
          onPress={() => onSelect(value)}
          style={styles.tile}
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
  // Three tiles fill a line. One whose label is wider, in large text, grows and moves to the next.
  tile: {
    flexGrow: 1,
    minWidth: '31%',
    maxWidth: '100%',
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
