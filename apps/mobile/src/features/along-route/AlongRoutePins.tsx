import { usePlacesAlongRoute } from '../../hooks/along-route/usePlacesAlongRoute.ts';
import { useStopAddition } from '../../hooks/driving/useStopMutations.ts';
import { PinMarker } from '../map/PinMarker.tsx';
import { usePinClusters } from '../map/usePinClusters.ts';
import { CATEGORY_ICONS } from '../place/category-icons.ts';

/** A cluster shows only its first place, so that a stop takes one tap. The sheet lists the others. */
export function AlongRoutePins() {
  const { data: places = [] } = usePlacesAlongRoute();
  const { addPlaceAsStop, isAddingStop } = useStopAddition();

  return usePinClusters(places).map(({ point, places: [place] }) => (
    <PinMarker
      key={place.providerId}
      point={point}
      icon={CATEGORY_ICONS[place.category]}
      hasFullTouchTarget
      accessibilityLabel={place.name}
      onPress={() => {
        if (!isAddingStop) addPlaceAsStop(place);
      }}
    />
  ));
}
