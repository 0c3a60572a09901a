import type { ModerationCase } from '@virage/contracts';
import { RADIUS, SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/ui/Badge.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { createStylesHook } from '../../hooks/theme/useTheme.ts';
import { ReviewCard } from './ReviewCard.tsx';

export function CaseCard({ moderationCase }: { moderationCase: ModerationCase }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, id, status, flagCount, author } = moderationCase;
  const appliedDecision = ({ open: undefined, hidden: 'hide', restored: 'restore' } as const)[
    status
  ];
  const cardProps = {
    author,
    bulkType: 'hide_all' as const,
    badge: appliedDecision ? (
      <Badge
        tone={status === 'restored' ? 'success' : 'neutral'}
        label={t(`moderation.results.${appliedDecision}`)}
      />
    ) : (
      <Badge tone="warning" label={t('moderation.flagCount', { count: flagCount })} />
    ),
    decisions: (['hide', 'restore'] as const)
      .filter((type) => type !== appliedDecision)
      .map((type) => ({ label: t(`moderation.${type}`), action: { type, target: { kind, id } } })),
  };

  if (moderationCase.kind === 'incident') {
    const { incident } = moderationCase;
    const { confirmations, dismissals } = incident;
    return (
      <ReviewCard
        {...cardProps}
        title={t(`incidents.types.${incident.type}`)}
        createdAt={incident.createdAt}
        point={incident}
      >
        {!!incident.comment && <Typography style={styles.quote}>{incident.comment}</Typography>}
        <Typography variant="detail" color="supportingText">
          {t('moderation.votes', { confirmations, dismissals })}
        </Typography>
      </ReviewCard>
    );
  }

  const { message, channelName, precedingMessages } = moderationCase;
  return (
    <ReviewCard
      {...cardProps}
      title={t('moderation.messageIn', { channel: channelName })}
      createdAt={message.createdAt}
    >
      {precedingMessages.map((preceding) => (
        <Typography key={preceding.id} variant="detail" color="supportingText" numberOfLines={2}>
          {t('chat.preview', { author: preceding.authorNickname, text: preceding.text })}
        </Typography>
      ))}
      <Typography style={styles.quote}>{message.text}</Typography>
      {status === 'open' && message.hidden && (
        <Typography variant="detail" color="warningForeground">
          {t('moderation.hiddenUntilReview')}
        </Typography>
      )}
    </ReviewCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  quote: {
    overflow: 'hidden',
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inputBackground,
  },
}));
