import { usePlacesAlongRoute } from '../../hooks/along-route/usePlacesAlongRoute.ts';
import { useStopAddition } from '../../hooks/driving/useStopMutations.ts';
import { PinMarker } from '../map/PinMarker.tsx';
import { CATEGORY_ICONS } from '../place/category-icons.ts';

export function AlongRoutePins() {
  const { data: places } = usePlacesAlongRoute();
  const { addPlaceAsStop, isAddingStop } = useStopAddition();

  return places?.map((place) => (
    <PinMarker
      key={place.providerId}
      point={place}
      icon={CATEGORY_ICONS[place.category]}
      accessibilityLabel={place.name}
      onPress={() => {
        if (!isAddingStop) addPlaceAsStop(place);
      }}
    />
  ));
}
