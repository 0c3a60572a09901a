import { RADIUS, SPACING, TONE_COLORS, TOUCH_TARGET } from '@virage/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { Icon, type IconName } from '../../components/ui/Icon.tsx';
import { useTheme } from '../../hooks/theme/useTheme.ts';
import { DrivingText } from './DrivingText.tsx';

interface WarningBannerProps {
  icon: IconName;
  message: string;
  tone?: 'warning' | 'error';
  /** Controls after the message. */
  children?: ReactNode;
}

export function WarningBanner({ icon, message, tone = 'warning', children }: WarningBannerProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <Animated.View
      role="alert"
      entering={FadeInUp.springify()}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size="large" color={foreground} />
      <DrivingText weight="medium" color={foreground} style={styles.message}>
        {message}
      </DrivingText>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    alignItems: 'center',
    minHeight: TOUCH_TARGET.driving,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.card,
  },
  message: {
    flex: 1,
    minWidth: '40%',
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xxs,
    paddingVertical: SPACING.xxs,
  },
});
