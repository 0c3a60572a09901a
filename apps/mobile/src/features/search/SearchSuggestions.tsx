import type { GridCategory, NamedTarget } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/ui/CardList.tsx';
import { ConnectivityNotice } from '../../components/ui/ConnectivityNotice.tsx';
import { EmptyListPlaceholder } from '../../components/ui/EmptyListPlaceholder.tsx';
import { ListItem } from '../../components/ui/ListItem.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useSearchHistory } from '../../hooks/history/useSearchHistory.ts';
import { getAddressDetail } from '../../lib/place-text.ts';
import { CategoryGrid } from './CategoryGrid.tsx';
import { FavoriteShortcuts } from './FavoriteShortcuts.tsx';

interface SearchSuggestionsProps {
  onSelectCategory: (category: GridCategory) => void;
  onSelectTarget: (target: NamedTarget) => void;
  onSelectQuery: (query: string) => void;
  /** Favorites are offered only when this is given. */
  onSelectFavorite?: (target: NamedTarget) => void;
}

/** What Search shows while its field is empty: the categories and the search history. */
export function SearchSuggestions({
  onSelectCategory,
  onSelectTarget,
  onSelectQuery,
  onSelectFavorite,
}: SearchSuggestionsProps) {
  const { t } = useTranslation();
  const { searches } = useSearchHistory();
  return (
    <CardList
      items={searches}
      getKey={({ id }) => id}
      header={
        <>
          <ConnectivityNotice />
          {onSelectFavorite && <FavoriteShortcuts onSelect={onSelectFavorite} />}
          <CategoryGrid onSelect={onSelectCategory} />
          {searches.length > 0 && (
            <Typography role="heading" variant="subtitle">
              {t('search.recent')}
            </Typography>
          )}
        </>
      }
      placeholder={<EmptyListPlaceholder icon="time-outline" message={t('search.emptyHistory')} />}
      renderRow={({ query, target }) => (
        <ListItem
          icon="time-outline"
          title={target?.name ?? query}
          subtitle={target && getAddressDetail(target)}
          onPress={() => (target ? onSelectTarget(target) : onSelectQuery(query))}
        />
      )}
    />
  );
}
