import { usePlaceSearch } from '../../hooks/search/usePlaceSearch.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import { useTripPlanning } from '../../hooks/trip/useTripPlanning.ts';
import { type CategorySearch, toPlaceSelection } from '../../lib/trip-plan.ts';
import { PinMarker } from '../map/PinMarker.tsx';
import { CATEGORY_ICONS } from '../place/category-icons.ts';

/** The pins of a category. While a Place card is open, only its own pin has the accent colour. */
export function CategoryLayer({ search }: { search: CategorySearch }) {
  const { showPlace } = useTripActions();
  const { selection } = useTripPlanning();
  return usePlaceSearch(search).data?.map((result) => (
    <PinMarker
      key={result.providerId}
      point={result}
      icon={CATEGORY_ICONS[result.category]}
      variant={selection ? 'plain' : 'accent'}
      size={selection ? 'small' : 'medium'}
      accessibilityLabel={result.name}
      onPress={() => showPlace(toPlaceSelection(result))}
    />
  ));
}
