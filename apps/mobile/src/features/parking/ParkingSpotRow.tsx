import type { ParkingSpot } from '@virage/contracts';
import { useTranslation } from 'react-i18next';

import { ListItem } from '../../components/ui/ListItem.tsx';
import { useDistanceFormatter } from '../../hooks/settings/useDistanceFormatter.ts';

interface ParkingSpotRowProps {
  spot: ParkingSpot;
  isSelected: boolean;
  onPress: () => void;
}

export function ParkingSpotRow({ spot, isSelected, onPress }: ParkingSpotRowProps) {
  const { t } = useTranslation();
  const formatDistance = useDistanceFormatter();
  const details = [
    isSelected && t('parking.selected'),
    t(`parking.kinds.${spot.kind}`),
    spot.hasFee !== undefined && t(spot.hasFee ? 'parking.paid' : 'parking.free'),
    spot.capacity !== undefined && t('parking.capacity', { count: spot.capacity }),
  ];

  return (
    <ListItem
      icon={isSelected ? 'checkmark' : 'parking'}
      title={spot.name ?? t('parking.unnamed')}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={formatDistance(spot.distanceM)}
      onPress={onPress}
    />
  );
}
