import type { Point } from '@virage/contracts';
import { BORDER_WIDTH, PIN_SIZE, RADIUS } from '@virage/theme';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/ui/Icon.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useDependencies } from '../../hooks/app/useRuntime.ts';
import { createStylesHook, useTheme } from '../../hooks/theme/useTheme.ts';
import { MAP_Z_INDEX } from './map-z-index.ts';

const VARIANT_COLORS = {
  accent: {
    background: 'actionBackground',
    foreground: 'actionForeground',
    border: 'markerOutline',
  },
  ink: { background: 'headerBackground', foreground: 'headerText', border: 'markerOutline' },
  plain: { background: 'cardBackground', foreground: 'selectionForeground', border: 'dividerLine' },
} as const;

interface PinMarkerProps {
  point: Point;
  accessibilityLabel: string;
  icon?: IconName;
  /** A few characters, such as the number of a stop. */
  text?: string;
  variant?: keyof typeof VARIANT_COLORS;
  size?: keyof typeof PIN_SIZE;
  zIndex?: number;
  onPress?: () => void;
}

export function PinMarker({
  icon,
  text,
  variant = 'accent',
  size = 'medium',
  zIndex = MAP_Z_INDEX.pin,
  ...markerProps
}: PinMarkerProps) {
  const { MapMarker } = useDependencies().map;
  const { name: themeName, colors } = useTheme();
  const styles = useStyles();
  const { background, foreground, border } = VARIANT_COLORS[variant];

  return (
    <MapMarker key={[themeName, variant, size, icon, text].join()} zIndex={zIndex} {...markerProps}>
      <View
        style={[
          styles.pin,
          { minWidth: PIN_SIZE[size], height: PIN_SIZE[size] },
          { backgroundColor: colors[background], borderColor: colors[border] },
        ]}
      >
        {icon && (
          <Icon name={icon} size={size === 'large' ? 'medium' : 'small'} color={foreground} />
        )}
        {text !== undefined && (
          <Typography variant="detail" weight="medium" color={foreground} allowFontScaling={false}>
            {text}
          </Typography>
        )}
      </View>
    </MapMarker>
  );
}

const useStyles = createStylesHook(() => ({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: BORDER_WIDTH.emphasis,
    paddingHorizontal: BORDER_WIDTH.emphasis,
  },
}));
