import { PIN_CAPTION_SIZE, PIN_SIZE } from '@virage/theme';

import { useMapViewport } from '../../hooks/map/useMapViewport.ts';
import { useLocalPlaces } from '../../hooks/search/useLocalPlaces.ts';
import { useTripActions } from '../../hooks/trip/useTripActions.ts';
import { getLabelledEntrances } from '../../lib/place-text.ts';
import { type PlaceSelection, toPlaceSelection } from '../../lib/trip-plan.ts';
import { selectSeparatedLabels } from '../map/label-placement.ts';
import { MAP_Z_INDEX } from '../map/map-z-index.ts';
import { PinMarker } from '../map/PinMarker.tsx';
import { CATEGORY_ICONS } from './category-icons.ts';

const LABEL_SIZE = { ...PIN_CAPTION_SIZE, height: PIN_SIZE.small + PIN_CAPTION_SIZE.height };

/** The businesses around the viewport at street zoom, clear of the selected place's pin. */
export function LocalPlacesLayer({ selection }: { selection?: PlaceSelection }) {
  const { showPlace } = useTripActions();
  const viewport = useMapViewport();
  const places = useLocalPlaces(viewport);
  if (!viewport) return null;

  const obstacles = selection ? [selection, ...getLabelledEntrances(selection.place)] : [];
  return selectSeparatedLabels(places, viewport.zoom, LABEL_SIZE, obstacles).map((place) => (
    <PinMarker
      key={place.providerId}
      point={place}
      icon={CATEGORY_ICONS[place.category]}
      caption={place.name}
      variant="plain"
      size="small"
      zIndex={MAP_Z_INDEX.localPlace}
      accessibilityLabel={place.name}
      onPress={() => showPlace(toPlaceSelection(place))}
    />
  ));
}
