import type { ModerationCase } from '@virage/contracts';
import { RADIUS, SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/ui/Badge.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { createStylesHook } from '../../hooks/theme/useTheme.ts';
import { ReviewCard } from './ReviewCard.tsx';

const DECISIONS_BY_STATUS = {
  open: ['hide', 'restore'],
  hidden: ['restore'],
  restored: ['hide'],
} as const;

function getVisibility(moderationCase: ModerationCase) {
  if (moderationCase.kind === 'incident') return moderationCase.incident.status;
  return moderationCase.message.hidden ? 'hidden' : 'active';
}

export function CaseCard({ moderationCase }: { moderationCase: ModerationCase }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, id, status, flagCount, author } = moderationCase;
  const visibility = getVisibility(moderationCase);
  const isHidden = visibility === 'hidden';
  const cardProps = {
    author,
    bulkType: 'hide_all' as const,
    badge:
      status === 'open' ? (
        <Badge tone="warning" label={t('moderation.flagCount', { count: flagCount })} />
      ) : (
        <Badge
          tone={status === 'restored' ? 'success' : 'neutral'}
          label={t(`moderation.statuses.${status}`)}
        />
      ),
    // Each action closes the case, so the one that changes nothing else is labelled "Keep".
    decisions: DECISIONS_BY_STATUS[status].map((type) => ({
      label: t(`moderation.decisions.${isHidden ? 'hidden' : 'visible'}.${type}`),
      action: { type, target: { kind, id } },
    })),
  };
  const visibilityNote = status === 'open' && (
    <Typography variant="detail" color={isHidden ? 'warningForeground' : 'supportingText'}>
      {t(`moderation.visibility.${visibility}`)}
    </Typography>
  );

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
        {visibilityNote}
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
      {visibilityNote}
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
