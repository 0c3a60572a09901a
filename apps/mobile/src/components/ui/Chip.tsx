import { BORDER_WIDTH, CHIP_MAX_WIDTH, RADIUS, SPACING, TOUCH_TARGET } from '@virage/theme';

import { createStylesHook } from '../../hooks/theme/useTheme.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';
import { Typography } from './Typography.tsx';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  icon?: IconName;
  isSelected?: boolean;
  /** Defaults to `checkbox` when `isSelected` is defined. */
  role?: 'button' | 'checkbox' | 'radio';
  isDisabled?: boolean;
  /** `floating` is for chips over the map. */
  variant?: 'filled' | 'floating';
  /** Fills the chip with the accent colour, as the main action of its screen. */
  isPrimary?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  isDisabled,
  variant = 'filled',
  isPrimary,
}: ChipProps) {
  const styles = useStyles();
  const shownIcon = isSelected ? 'checkmark' : icon;
  const primaryColor = isPrimary ? 'actionForeground' : undefined;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.chip,
        styles[variant],
        isSelected && styles.selected,
        isPrimary && styles.primary,
      ]}
    >
      {shownIcon && <Icon name={shownIcon} color={primaryColor ?? 'selectionForeground'} />}
      <Typography
        variant="detail"
        weight="medium"
        color={primaryColor ?? (isSelected ? 'selectionForeground' : 'bodyText')}
        numberOfLines={variant === 'floating' ? 1 : 2}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: TOUCH_TARGET.standard,
    minHeight: TOUCH_TARGET.standard,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.round,
  },
  filled: { flexShrink: 1, backgroundColor: colors.inputBackground },
  floating: {
    maxWidth: CHIP_MAX_WIDTH,
    borderWidth: BORDER_WIDTH.hairline,
    borderColor: colors.dividerLine,
    backgroundColor: colors.cardBackground,
  },
  selected: { backgroundColor: colors.selectionBackground },
  primary: { borderColor: colors.actionBackground, backgroundColor: colors.actionBackground },
  label: { flexShrink: 1 },
}));
