import { useTranslation } from 'react-i18next';

import { useTripPlanning } from '../../hooks/trip/useTripPlanning.ts';
import { PinMarker } from '../map/PinMarker.tsx';

export function LinkedPlacePin() {
  const { t } = useTranslation();
  const { selection } = useTripPlanning();
  if (!selection) return null;
  return (
    <PinMarker
      point={selection}
      icon="location"
      accessibilityLabel={selection.name ?? t('place.droppedPin')}
    />
  );
}
