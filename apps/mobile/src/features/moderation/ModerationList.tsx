import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectivityNotice } from '../../components/ui/ConnectivityNotice.tsx';
import { EmptyListPlaceholder } from '../../components/ui/EmptyListPlaceholder.tsx';
import { ErrorMessage } from '../../components/ui/ErrorMessage.tsx';
import { LoadingPlaceholder } from '../../components/ui/LoadingPlaceholder.tsx';
import { Surface } from '../../components/ui/Surface.tsx';

interface ModerationListProps<Item> {
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
  items: Item[] | undefined;
  emptyMessage: string;
  children: (items: Item[]) => ReactNode;
}

/** Draws the loading, error, offline and empty states of a tab, and `children` once it has items. */
export function ModerationList<Item>({
  query: { error, refetch },
  items,
  emptyMessage,
  children,
}: ModerationListProps<Item>) {
  const { t } = useTranslation();
  if (!items)
    return error ? (
      <ErrorMessage error={error} onRetry={refetch} />
    ) : (
      <Surface hasDividers>
        <LoadingPlaceholder />
      </Surface>
    );
  return (
    <>
      <ConnectivityNotice />
      {items.length > 0 ? (
        children(items)
      ) : (
        <EmptyListPlaceholder
          icon="shield-checkmark-outline"
          message={emptyMessage}
          actionLabel={t('moderation.refresh')}
          onAction={() => void refetch()}
        />
      )}
    </>
  );
}
