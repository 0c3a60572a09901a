import { RADIUS, SPACING, TOUCH_TARGET } from '@virage/theme';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook, useTheme } from '../../hooks/theme/useTheme.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';
import { Typography } from './Typography.tsx';

const FOREGROUND_COLORS = {
  primary: 'actionForeground',
  secondary: 'bodyText',
  destructive: 'errorForeground',
  text: 'selectionForeground',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  variant?: keyof typeof FOREGROUND_COLORS;
  size?: keyof typeof TOUCH_TARGET;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'standard',
  icon,
  isDisabled,
  isLoading,
  maxFontSizeMultiplier,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = FOREGROUND_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        { minHeight: TOUCH_TARGET[size] },
        size === 'go' && styles.pill,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Typography
        variant={size === 'go' ? 'title' : 'paragraph'}
        weight="medium"
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  pill: { borderRadius: RADIUS.round },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.actionBackground },
  secondary: { backgroundColor: colors.inputBackground },
  destructive: { backgroundColor: colors.errorBackground },
  text: { paddingHorizontal: SPACING.xs },
}));
