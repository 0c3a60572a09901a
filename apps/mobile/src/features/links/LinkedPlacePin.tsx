import { useTranslation } from 'react-i18next';

import { useTripPlanning } from '../../hooks/trip/useTripPlanning.ts';
import { MAP_Z_INDEX } from '../map/map-z-index.ts';
import { PinMarker } from '../map/PinMarker.tsx';

export function LinkedPlacePin() {
  const { t } = useTranslation();
  const { selection } = useTripPlanning();
  if (!selection) return null;
  return (
    <PinMarker
      point={selection}
      icon="location"
      zIndex={MAP_Z_INDEX.linkedPlace}
      accessibilityLabel={selection.name ?? t('place.droppedPin')}
    />
  );
}
