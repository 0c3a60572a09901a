import { RADIUS, SIDE_PANEL_WIDTH, SPACING, TOAST_BOTTOM_OFFSET, type Tone } from '@virage/theme';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useVisibleToast } from '../../hooks/app/useToast.ts';
import { createStylesHook } from '../../hooks/theme/useTheme.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Typography } from './Typography.tsx';

export const TOAST_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

/** Shows the message of the last `showToast` call, without taking any touch. */
export function Toast({ isInModal }: { isInModal?: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useVisibleToast(isInModal ? 'modal' : 'app');

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.container]}>
      {toast && (
        <Animated.View
          role="status"
          entering={FadeIn}
          style={[styles.toast, { marginBottom: insets.bottom + TOAST_BOTTOM_OFFSET }]}
        >
          <Icon name={TOAST_ICONS[toast.tone ?? 'neutral']} color="headerText" />
          <Typography variant="detail" weight="medium" color="headerText" style={styles.message}>
            {toast.message}
          </Typography>
        </Animated.View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.gutter,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: SIDE_PANEL_WIDTH,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.toastBackground,
  },
  message: { flex: 1 },
}));
