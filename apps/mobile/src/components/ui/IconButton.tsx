import { BORDER_WIDTH, type ColorName, RADIUS, TOUCH_TARGET } from '@virage/theme';

import { createStylesHook } from '../../hooks/theme/useTheme.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `floating` is for buttons over the map. */
  variant?: 'plain' | 'floating' | 'primary' | 'secondary';
  size?: keyof typeof TOUCH_TARGET;
  color?: ColorName;
  /** When defined, the control has the role `switch`. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'standard',
  isSelected,
  color = isSelected ? 'selectionForeground' : 'bodyText',
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        { width: TOUCH_TARGET[size], height: TOUCH_TARGET[size] },
      ]}
    >
      <Icon name={icon} size="large" color={variant === 'primary' ? 'actionForeground' : color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  plain: { borderRadius: RADIUS.control },
  floating: {
    borderRadius: RADIUS.round,
    borderWidth: BORDER_WIDTH.hairline,
    borderColor: colors.dividerLine,
    backgroundColor: colors.cardBackground,
  },
  secondary: { borderRadius: RADIUS.control, backgroundColor: colors.inputBackground },
  primary: { borderRadius: RADIUS.control, backgroundColor: colors.actionBackground },
}));
