import { useTranslation } from 'react-i18next';

import { useMapCamera } from '../../hooks/map/useMapCamera.ts';
import { useMapLayout } from '../../hooks/map/useMapLayout.ts';
import { usePlaceSearch } from '../../hooks/search/usePlaceSearch.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import { useTripPlanning } from '../../hooks/trip/useTripPlanning.ts';
import { type CategorySearch, toPlaceSelection } from '../../lib/trip-plan.ts';
import { getExpansionCamera } from '../map/pin-clusters.ts';
import { PinMarker } from '../map/PinMarker.tsx';
import { usePinClusters } from '../map/usePinClusters.ts';
import { CATEGORY_ICONS } from '../place/category-icons.ts';

/** The pins of a category. While a Place card is open, only its own pin has the accent colour. */
export function CategoryLayer({ search }: { search: CategorySearch }) {
  const { t } = useTranslation();
  const { showPlace } = useTripActions();
  const { selection } = useTripPlanning();
  const { moveCamera } = useMapCamera();
  const layout = useMapLayout();
  const { data: results = [] } = usePlaceSearch(search);
  const clusters = usePinClusters(
    results.filter(({ providerId }) => providerId !== selection?.placeId),
    selection && [selection],
  );

  return clusters.map(({ point, places }) => {
    const [place] = places;
    const count = places.length;
    const content =
      count === 1
        ? { accessibilityLabel: place.name, onPress: () => showPlace(toPlaceSelection(place)) }
        : {
            text: String(count),
            accessibilityLabel: t('search.zoomToPlaces', { count }),
            onPress: () => moveCamera(getExpansionCamera(places, layout)),
          };
    return (
      <PinMarker
        key={place.providerId}
        point={point}
        icon={CATEGORY_ICONS[place.category]}
        variant={selection ? 'plain' : 'accent'}
        size={selection ? 'small' : 'medium'}
        hasFullTouchTarget
        {...content}
      />
    );
  });
}
