import type { AuthorRecord } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { ListItem } from '../../components/ui/ListItem.tsx';
import { useCurrentTimeMs } from '../../hooks/app/useCurrentTimeMs.ts';
import { AGE_REFRESH_INTERVAL_MS, formatShortAge } from '../../lib/format-short-age.ts';
import { formatDateTime } from '../../lib/format-time.ts';

interface AuthorRowProps {
  author?: AuthorRecord;
  createdAt: string;
}

/** An author with their earlier offences, and the age of what they wrote. */
export function AuthorRow({ author, createdAt }: AuthorRowProps) {
  const { t, i18n } = useTranslation();
  const age = formatShortAge(createdAt, useCurrentTimeMs(AGE_REFRESH_INTERVAL_MS), t);
  if (!author)
    return (
      <ListItem
        icon="person-outline"
        iconTone="neutral"
        title={t('moderation.deletedAccount')}
        trailing={age}
      />
    );

  const { nickname, hiddenCount, banCount, bannedUntil } = author;
  const hasOffences = hiddenCount + banCount > 0;
  const lines = [
    hasOffences ? t('moderation.offences', { hiddenCount, banCount }) : t('moderation.noOffences'),
  ];
  if (bannedUntil)
    lines.push(
      t('moderation.bannedUntil', { date: formatDateTime(Date.parse(bannedUntil), i18n.language) }),
    );
  return (
    <ListItem
      icon={bannedUntil ? 'ban-outline' : 'person-outline'}
      iconTone={hasOffences ? 'warning' : 'neutral'}
      title={nickname}
      subtitle={lines.join('\n')}
      trailing={age}
    />
  );
}
