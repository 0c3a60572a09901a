import { usePlaceSearch } from '../../hooks/search/usePlaceSearch.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import { type CategorySearch, toPlaceSelection } from '../../lib/trip-plan.ts';
import { PinMarker } from '../map/PinMarker.tsx';
import { CATEGORY_ICONS } from '../place/category-icons.ts';

export function CategoryLayer({ search }: { search: CategorySearch }) {
  const { showPlace } = useTripActions();
  return usePlaceSearch(search).data?.map((result) => (
    <PinMarker
      key={result.providerId}
      point={result}
      icon={CATEGORY_ICONS[result.category]}
      accessibilityLabel={result.name}
      onPress={() => showPlace(toPlaceSelection(result))}
    />
  ));
}
