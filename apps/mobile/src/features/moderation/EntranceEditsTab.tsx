import type { EntranceEdit } from '@virage/contracts';
import { getDistanceM } from '@virage/geo';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/ui/Badge.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useModerationQueue } from '../../hooks/moderation/useModeration.ts';
import { useDistanceFormatter } from '../../hooks/settings/useDistanceFormatter.ts';
import { ModerationList } from './ModerationList.tsx';
import { ReviewCard } from './ReviewCard.tsx';

export function EntranceEditsTab() {
  const { t } = useTranslation();
  const query = useModerationQueue();
  const formatLength = useDistanceFormatter();

  /** Returns the label, as "1 → 2" if it changed, and how far the entrance moved. */
  function describeChange({ action, before, after }: EntranceEdit): string {
    const labels = [...new Set([before?.label, after?.label])].filter(Boolean).join(' → ');
    const distance =
      action === 'move' && before && after && formatLength(getDistanceM(before, after));
    return [labels && t('moderation.entranceLabel', { label: labels }), distance]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <ModerationList
      query={query}
      items={query.data?.entranceEdits}
      emptyMessage={t('moderation.empty.edits')}
    >
      {(edits) =>
        edits.map((edit) => (
          <ReviewCard
            key={edit.id}
            title={t(`moderation.edits.${edit.action}`)}
            badge={edit.isReverted && <Badge label={t('moderation.results.revert_edit')} />}
            author={edit.author}
            createdAt={edit.createdAt}
            point={edit.after ?? edit.before}
            bulkType="revert_all"
            decisions={
              edit.isReverted
                ? []
                : [
                    {
                      label: t('moderation.revert'),
                      action: { type: 'revert_edit', editId: edit.id },
                    },
                  ]
            }
          >
            {!!describeChange(edit) && <Typography>{describeChange(edit)}</Typography>}
          </ReviewCard>
        ))
      }
    </ModerationList>
  );
}
