import type { Point } from '@virage/contracts';
import {
  BORDER_WIDTH,
  PIN_CAPTION_SIZE,
  PIN_SIZE,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from '@virage/theme';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/ui/Icon.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useDependencies } from '../../hooks/app/useRuntime.ts';
import { useTheme } from '../../hooks/theme/useTheme.ts';
import { MAP_Z_INDEX } from './map-z-index.ts';

const VARIANT_COLORS = {
  accent: {
    background: 'actionBackground',
    foreground: 'actionForeground',
    border: 'markerOutline',
  },
  ink: { background: 'headerBackground', foreground: 'headerText', border: 'markerOutline' },
  plain: {
    background: 'cardBackground',
    foreground: 'selectionForeground',
    border: 'plainMarkerOutline',
  },
} as const;

interface PinMarkerProps {
  point: Point;
  accessibilityLabel: string;
  icon?: IconName;
  /** A few characters, such as the number of a stop or the duration of a route. */
  text?: string;
  /** A name below the pin. */
  caption?: string;
  variant?: keyof typeof VARIANT_COLORS;
  size?: keyof typeof PIN_SIZE;
  zIndex?: number;
  /** Takes taps in a margin around the pin. For pins that are laid out a touch target apart. */
  hasFullTouchTarget?: boolean;
  onPress?: () => void;
}

export function PinMarker({
  icon,
  text,
  caption,
  variant = 'accent',
  size = 'medium',
  zIndex = MAP_Z_INDEX.pin,
  hasFullTouchTarget,
  ...markerProps
}: PinMarkerProps) {
  const { MapMarker } = useDependencies().map;
  const { name: themeName, colors } = useTheme();
  const { background, foreground, border } = VARIANT_COLORS[variant];

  return (
    <MapMarker
      key={[themeName, variant, size, icon, text, caption].join()}
      zIndex={zIndex}
      {...markerProps}
    >
      <View style={[!!caption && styles.captionedPin, hasFullTouchTarget && styles.touchTarget]}>
        <View
          style={[
            styles.pin,
            !!icon && text !== undefined && styles.pinWithIconAndText,
            { minWidth: PIN_SIZE[size], height: PIN_SIZE[size] },
            { backgroundColor: colors[background], borderColor: colors[border] },
          ]}
        >
          {icon && (
            <Icon name={icon} size={size === 'large' ? 'medium' : 'small'} color={foreground} />
          )}
          {text !== undefined && (
            <Typography
              variant={text.length > 2 ? 'footnote' : 'detail'}
              weight="medium"
              color={foreground}
              style={text.length > 2 && styles.longText}
              maxFontSizeMultiplier={1}
            >
              {text}
            </Typography>
          )}
        </View>
        {!!caption && (
          <Typography
            variant="footnote"
            weight="medium"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1}
            style={styles.caption}
          >
            {caption}
          </Typography>
        )}
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  // The padding balances the caption, so that the pin stays on its point.
  captionedPin: { alignItems: 'center', paddingTop: PIN_CAPTION_SIZE.height },
  caption: PIN_CAPTION_SIZE,
  longText: { paddingHorizontal: SPACING.xxs },
  touchTarget: {
    minWidth: TOUCH_TARGET.standard,
    minHeight: TOUCH_TARGET.standard,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pinWithIconAndText: {
    flexDirection: 'row',
    gap: BORDER_WIDTH.emphasis,
    paddingHorizontal: SPACING.xxs,
  },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: BORDER_WIDTH.emphasis,
    paddingHorizontal: BORDER_WIDTH.emphasis,
  },
});
