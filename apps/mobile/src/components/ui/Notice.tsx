import { RADIUS, SPACING, type Tone, TONE_COLORS, TOUCH_TARGET } from '@virage/theme';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/theme/useTheme.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';
import { Typography } from './Typography.tsx';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  actionLabel?: string;
  onAction?: () => void;
}

/** A status line. Its action moves below the message when the two do not fit side by side. */
export function Notice({
  message,
  icon = 'information-circle-outline',
  tone = 'warning',
  actionLabel,
  onAction,
}: NoticeProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <View style={styles.statement}>
        <Icon name={icon} color={foreground} />
        <Typography variant="detail" color={foreground} style={styles.message}>
          {message}
        </Typography>
      </View>
      {!!actionLabel && onAction && (
        <Touchable aria-label={actionLabel} onPress={onAction} style={styles.action}>
          <Typography
            variant="detail"
            weight="medium"
            color={foreground}
            style={styles.actionLabel}
          >
            {actionLabel}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  statement: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  message: { flexShrink: 1 },
  action: {
    minWidth: TOUCH_TARGET.standard,
    minHeight: TOUCH_TARGET.standard,
    maxWidth: '100%',
    marginVertical: -SPACING.sm,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
