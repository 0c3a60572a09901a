import { RADIUS, SPACING, type Tone, TONE_COLORS } from '@virage/theme';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/theme/useTheme.ts';
import { Button } from './Button.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Typography } from './Typography.tsx';

interface EmptyListPlaceholderProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  actionLabel?: string;
  onAction?: () => void;
}

export function EmptyListPlaceholder({
  icon,
  message,
  tone = 'accent',
  actionLabel,
  onAction,
}: EmptyListPlaceholderProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size="huge" color={foreground} />
      </View>
      <Typography align="center">{message}</Typography>
      {!!actionLabel && onAction && (
        <Button label={actionLabel} onPress={onAction} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.md, padding: SPACING.gutter },
  action: { paddingHorizontal: SPACING.xl },
  iconCircle: { padding: SPACING.md, borderRadius: RADIUS.round },
});
