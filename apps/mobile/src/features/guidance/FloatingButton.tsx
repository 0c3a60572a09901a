import { BORDER_WIDTH, RADIUS } from '@virage/theme';
import type { ComponentProps } from 'react';

import { Button } from '../../components/ui/Button.tsx';
import { createStylesHook } from '../../hooks/theme/useTheme.ts';

type FloatingButtonProps = Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'onPress'> & {
  isPrimary?: boolean;
};

/** A labelled button over the map. */
export function FloatingButton({ isPrimary, ...buttonProps }: FloatingButtonProps) {
  const styles = useStyles();
  return (
    <Button
      {...buttonProps}
      variant={isPrimary ? 'primary' : 'secondary'}
      size="driving"
      style={[styles.button, !isPrimary && styles.outlined]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { borderRadius: RADIUS.round },
  outlined: {
    borderWidth: BORDER_WIDTH.hairline,
    borderColor: colors.dividerLine,
    backgroundColor: colors.cardBackground,
  },
}));
