import { BORDER_WIDTH, RADIUS, SPACING, type Tone, TONE_COLORS, TOUCH_TARGET } from '@virage/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { Icon, type IconName } from '../../components/ui/Icon.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useTheme } from '../../hooks/theme/useTheme.ts';

interface WarningBannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  /** For a message about the app, which must not compete with one about the road. */
  isMinor?: boolean;
  /** Controls after the message. */
  children?: ReactNode;
}

export function WarningBanner({
  icon,
  message,
  tone = 'warning',
  isMinor,
  children,
}: WarningBannerProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  const minHeight = TOUCH_TARGET[isMinor ? 'standard' : 'driving'];
  return (
    <Animated.View
      role="alert"
      entering={FadeInUp.springify()}
      style={[
        styles.banner,
        { minHeight, backgroundColor: colors[background], borderColor: colors[foreground] },
      ]}
    >
      <Icon name={icon} size={isMinor ? 'medium' : 'large'} color={foreground} />
      <Typography
        variant={isMinor ? 'detail' : 'paragraph'}
        weight="medium"
        color={foreground}
        style={styles.message}
      >
        {message}
      </Typography>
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
    marginTop: SPACING.xs,
    paddingLeft: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.hairline,
  },
  message: {
    flex: 1,
    minWidth: '45%',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xxs,
  },
});
