import type { SearchResult } from '@virage/contracts';
import { SPACING } from '@virage/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardList } from '../../components/ui/CardList.tsx';
import { ConnectivityNotice } from '../../components/ui/ConnectivityNotice.tsx';
import { EmptyListPlaceholder } from '../../components/ui/EmptyListPlaceholder.tsx';
import { ErrorMessage } from '../../components/ui/ErrorMessage.tsx';
import { LoadingPlaceholder } from '../../components/ui/LoadingPlaceholder.tsx';
import { Section } from '../../components/ui/Section.tsx';
import { Surface } from '../../components/ui/Surface.tsx';
import { Typography } from '../../components/ui/Typography.tsx';
import { useIsOnline } from '../../hooks/app/useIsOnline.ts';
import { type PlaceSearch, usePlaceSearch } from '../../hooks/search/usePlaceSearch.ts';
import { SearchResultRow } from './SearchResultRow.tsx';

interface SearchResultsProps {
  search: PlaceSearch;
  onSelect: (result: SearchResult) => void;
}

export function SearchResults({ search, onSelect }: SearchResultsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: results = [], error, isFetching, refetch } = usePlaceSearch(search);
  // The first row is already in view, and is not repeated above the list.
  const featuredResults = results.slice(1).filter(({ isFeatured }) => isFeatured);
  const hasHeader = featuredResults.length > 0 || (!isOnline && results.length > 0);
  const renderRow = (result: SearchResult) => (
    <SearchResultRow key={result.providerId} result={result} onSelect={onSelect} />
  );

  function renderPlaceholder() {
    if (isFetching) {
      return (
        <Surface hasDividers>
          <LoadingPlaceholder rowCount={4} />
        </Surface>
      );
    }
    if (error) return <ErrorMessage error={error} onRetry={refetch} />;
    return (
      <EmptyListPlaceholder
        icon="search-outline"
        message={t(search.category ? 'search.noCategoryResults' : 'search.noResults')}
      />
    );
  }

  return (
    <CardList
      items={results}
      getKey={({ providerId }) => providerId}
      renderRow={renderRow}
      placeholder={renderPlaceholder()}
      header={
        hasHeader && (
          <>
            <ConnectivityNotice />
            {featuredResults.length > 0 && (
              <>
                <Section title={t('search.exactMatch')}>{featuredResults.map(renderRow)}</Section>
                <Typography role="heading" variant="subtitle">
                  {t('search.nearestFirst')}
                </Typography>
              </>
            )}
          </>
        )
      }
      footer={
        results.length > 0 && (
          <Typography
            variant="footnote"
            color="supportingText"
            align="center"
            style={styles.credit}
          >
            {t('map.credit')}
          </Typography>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ credit: { paddingTop: SPACING.sm } });
