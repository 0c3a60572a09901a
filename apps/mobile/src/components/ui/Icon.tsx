import Ionicons from '@expo/vector-icons/Ionicons';
import { type ColorName, ICON_SIZE } from '@virage/theme';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../hooks/theme/useTheme.ts';

/** Outlines on a 24-unit grid, for the subjects that Ionicons lacks. */
const CUSTOM_ICON_PATHS = {
  parking: 'M8 20V4h5.5a4.75 4.75 0 0 1 0 9.5H8',
  fuel: 'M3 21h13M4.5 21V5a2 2 0 0 1 2-2h6a2 2 0 0 1 2 2v16M4.5 10h10M14.5 13H16a1.5 1.5 0 0 1 1.5 1.5V17a1.75 1.75 0 0 0 3.5 0V9l-3-3',
};

type CustomIconName = keyof typeof CUSTOM_ICON_PATHS;
export type IconName = keyof typeof Ionicons.glyphMap | CustomIconName;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: ColorName;
}

function isCustomIcon(name: IconName): name is CustomIconName {
  return name in CUSTOM_ICON_PATHS;
}

/** Hidden from screen readers: the control or text beside it carries the label. */
export function Icon({ name, size = 'medium', color = 'bodyText' }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.box, { width: ICON_SIZE[size], height: ICON_SIZE[size] }]}>
      {isCustomIcon(name) ? (
        <Svg width={ICON_SIZE[size]} height={ICON_SIZE[size]} viewBox="0 0 24 24">
          <Path
            d={CUSTOM_ICON_PATHS[name]}
            fill="none"
            stroke={colors[color]}
            strokeWidth={size === 'small' ? 2.2 : 1.7}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Ionicons name={name} size={ICON_SIZE[size]} color={colors[color]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
