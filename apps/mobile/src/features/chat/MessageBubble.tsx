import type { ChatMessage } from '@virage/contracts';
import { BORDER_WIDTH, RADIUS, SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '../../components/ui/Touchable.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { createStylesHook } from '../../hooks/theme/useTheme.ts';
import { formatShortAge } from '../../lib/format-short-age.ts';

interface MessageBubbleProps {
  message: ChatMessage;
  isOwn: boolean;
  nowMs: number;
  /** Called for other drivers' messages only. */
  onPress: () => void;
}

export function MessageBubble({ message, isOwn, nowMs, onPress }: MessageBubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const author = isOwn ? t('chat.you') : message.authorNickname;
  const age = formatShortAge(message.createdAt, nowMs, t);
  const content = (
    <>
      <Typography variant="detail" color="supportingText">
        <Typography variant="detail" weight="medium">
          {author}
        </Typography>
        {` · ${age}`}
      </Typography>
      <Typography>{message.text}</Typography>
    </>
  );

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {isOwn ? (
        <View accessible style={[styles.bubble, styles.ownBubble]}>
          {content}
        </View>
      ) : (
        <Touchable
          aria-label={`${author}, ${age}, ${message.text}`}
          style={styles.bubble}
          onPress={onPress}
        >
          {content}
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { alignItems: 'flex-start', paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  ownRow: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    // Stacked accents would otherwise draw over the neighbouring messages.
    overflow: 'hidden',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.hairline,
    borderColor: colors.dividerLine,
    backgroundColor: colors.cardBackground,
  },
  ownBubble: {
    borderColor: colors.selectionBackground,
    backgroundColor: colors.selectionBackground,
  },
}));
