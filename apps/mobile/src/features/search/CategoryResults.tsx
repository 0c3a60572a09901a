import type { Point, SearchResult } from '@virage/contracts';
import { getBoundingBox, getDistanceM, toCoordinate } from '@virage/geo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/ui/BottomSheet.tsx';
import { ConnectivityNotice } from '../../components/ui/ConnectivityNotice.tsx';
import { DividedRows } from '../../components/ui/DividedRows.tsx';
import { EmptyListPlaceholder } from '../../components/ui/EmptyListPlaceholder.tsx';
import { ErrorMessage } from '../../components/ui/ErrorMessage.tsx';
import { LoadingPlaceholder } from '../../components/ui/LoadingPlaceholder.tsx';
import { useGetPosition } from '../../hooks/location/useGetPosition.ts';
import { useCameraFit } from '../../hooks/map/useCameraFit.ts';
import { usePlaceSearch } from '../../hooks/search/usePlaceSearch.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import { type CategorySearch, toPlaceSelection } from '../../lib/trip-plan.ts';
import { SearchAreaButton } from './SearchAreaButton.tsx';
import { SearchResultRow } from './SearchResultRow.tsx';

/** The camera shows the nearest results only: one far away would shrink them to a single spot. */
const FITTED_RESULT_COUNT = 6;

/** The server measures from the searched area's centre, which after a pan is not the driver. */
function sortByDistanceFrom(origin: Point, results: SearchResult[]): SearchResult[] {
  return results
    .map((result) => ({ ...result, distanceM: getDistanceM(origin, result) }))
    .sort((first, second) => first.distanceM - second.distanceM);
}

export function CategoryResults({ search }: { search: CategorySearch }) {
  const { t } = useTranslation();
  const { showPlace, showCategory, resetTripPlanning } = useTripActions();
  const [positionAtMount] = useState(useGetPosition());
  const { data: results, error, refetch } = usePlaceSearch(search);
  const bounds =
    results &&
    getBoundingBox([search.center, ...results.slice(0, FITTED_RESULT_COUNT)].map(toCoordinate));
  useCameraFit(results?.length ? bounds : undefined);

  function renderContent() {
    if (!results)
      return error ? <ErrorMessage error={error} onRetry={refetch} /> : <LoadingPlaceholder />;
    if (results.length === 0)
      return <EmptyListPlaceholder icon="search-outline" message={t('search.noCategoryResults')} />;
    return (
      <>
        <ConnectivityNotice />
        <DividedRows>
          {sortByDistanceFrom(positionAtMount ?? search.center, results).map((result) => (
            <SearchResultRow
              key={result.providerId}
              result={result}
              onSelect={() => showPlace(toPlaceSelection(result))}
            />
          ))}
        </DividedRows>
      </>
    );
  }

  return (
    <>
      {bounds && (
        <SearchAreaButton
          searchedBounds={bounds}
          onSearch={(center) => showCategory({ ...search, center })}
        />
      )}
      <BottomSheet
        title={t(`search.categories.${search.category}`)}
        maxHeightFraction={results?.length ? 0.5 : 1}
        onClose={() => resetTripPlanning()}
      >
        {renderContent()}
      </BottomSheet>
    </>
  );
}
