import { ICON_TILE_SIZE, RADIUS, type Tone, TONE_COLORS } from '@virage/theme';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/theme/useTheme.ts';
import { Icon, type IconName } from './Icon.tsx';

export function IconTile({ icon, tone = 'accent' }: { icon: IconName; tone?: Tone }) {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
