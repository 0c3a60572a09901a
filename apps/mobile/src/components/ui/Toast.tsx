import {
  DRIVING_MAX_FONT_SCALE,
  RADIUS,
  SIDE_PANEL_WIDTH,
  SPACING,
  TOAST_BOTTOM_OFFSET,
  type Tone,
  TOUCH_TARGET,
} from '@virage/theme';
import { useEffect } from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useVisibleToast } from '../../hooks/app/useToast.ts';
import { useGuidanceSheet } from '../../hooks/driving/useGuidanceSheet.ts';
import { useDrivingStatus } from '../../hooks/guidance/useDrivingStatus.ts';
import { useSessionState } from '../../hooks/guidance/useSessionState.ts';
import { createStylesHook } from '../../hooks/theme/useTheme.ts';
import { Icon, type IconName } from './Icon.tsx';
import { getSidePanelWidth } from './side-panel.ts';
import { Typography } from './Typography.tsx';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

/** Shows the message of the last `showToast` call, without taking any touch. */
export function Toast({ isInModal }: { isInModal?: boolean }) {
  const styles = useStyles();
  const toast = useVisibleToast();

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.container]}>
      {toast && <ToastCard {...toast} isInModal={isInModal} />}
    </KeyboardAvoidingView>
  );
}

interface ToastCardProps {
  message: string;
  tone?: Tone;
  isInModal?: boolean;
}

/** Sits above the bottom bar, or on that bar while the speedometer is above it. */
function ToastCard({ message, tone = 'neutral', isInModal }: ToastCardProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isDriving = useDrivingStatus() !== undefined;
  const hasArrived = useSessionState() === 'arrived';
  const { sheet } = useGuidanceSheet();
  const isOnBottomBar = isDriving && !hasArrived && !sheet && !isInModal;
  const frameStyle = isOnBottomBar
    ? {
        width: width > height ? getSidePanelWidth(width, insets.left) : width,
        paddingLeft: Math.max(insets.left, SPACING.xs),
        paddingRight: SPACING.xs,
        paddingBottom: insets.bottom + SPACING.xxs,
      }
    : { paddingHorizontal: SPACING.gutter, paddingBottom: insets.bottom + TOAST_BOTTOM_OFFSET };

  return (
    <View style={[styles.frame, frameStyle]}>
      <Animated.View
        role="status"
        entering={FadeIn}
        style={[styles.toast, isOnBottomBar && styles.bottomBarToast]}
      >
        <Icon name={TONE_ICONS[tone]} color="headerText" />
        <Typography
          variant="detail"
          weight="medium"
          color="headerText"
          maxFontSizeMultiplier={isOnBottomBar ? DRIVING_MAX_FONT_SCALE : undefined}
          style={styles.message}
        >
          {message}
        </Typography>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { justifyContent: 'flex-end', pointerEvents: 'none' },
  frame: { alignItems: 'center' },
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
  bottomBarToast: { maxWidth: '100%', minHeight: TOUCH_TARGET.go, paddingVertical: SPACING.xs },
  message: { flex: 1 },
}));
