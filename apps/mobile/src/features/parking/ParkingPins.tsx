import { useTranslation } from 'react-i18next';

import { useParkingActions } from '../../hooks/parking/useParkingActions.ts';
import { useParkingSpots } from '../../hooks/parking/useParkingSpots.ts';
import { PinMarker } from '../map/PinMarker.tsx';

export function ParkingPins() {
  const { t } = useTranslation();
  const { data: spots } = useParkingSpots();
  const { driveToSpot } = useParkingActions();

  return spots?.map((spot) => (
    <PinMarker
      key={spot.placeId}
      point={spot}
      icon="parking"
      accessibilityLabel={spot.name ?? t('parking.unnamed')}
      onPress={() => driveToSpot(spot)}
    />
  ));
}
