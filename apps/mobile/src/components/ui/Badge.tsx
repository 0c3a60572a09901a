import { RADIUS, SPACING, type Tone, TONE_COLORS } from '@virage/theme';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/theme/useTheme.ts';
import { Typography } from './Typography.tsx';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Typography variant="footnote" weight="medium" color={foreground}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.card,
  },
});
