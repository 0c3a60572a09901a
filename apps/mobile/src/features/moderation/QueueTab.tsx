import type { ModerationCase } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { Typography } from '../../components/ui/Typography.tsx';
import { useModerationQueue } from '../../hooks/moderation/useModeration.ts';
import { CaseCard } from './CaseCard.tsx';
import { ModerationList } from './ModerationList.tsx';

const renderCases = (cases: ModerationCase[]) =>
  cases.map((moderationCase) => (
    <CaseCard key={`${moderationCase.kind}/${moderationCase.id}`} moderationCase={moderationCase} />
  ));

export function QueueTab() {
  const { t } = useTranslation();
  const query = useModerationQueue();
  const openCases = query.data?.cases.filter(({ status }) => status === 'open');
  const reviewedCases = query.data?.cases.filter(({ status }) => status !== 'open') ?? [];

  return (
    <>
      <ModerationList query={query} items={openCases} emptyMessage={t('moderation.empty.queue')}>
        {renderCases}
      </ModerationList>
      {reviewedCases.length > 0 && (
        <Typography role="heading" variant="subtitle">
          {t('moderation.reviewed')}
        </Typography>
      )}
      {renderCases(reviewedCases)}
    </>
  );
}
