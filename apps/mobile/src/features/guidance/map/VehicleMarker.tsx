import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../../hooks/app/useRuntime.ts';
import { useDrivingStatus } from '../../../hooks/guidance/useDrivingStatus.ts';
import { useMapFollowing } from '../../../hooks/map/useMapFollowing.ts';
import { useTheme } from '../../../hooks/theme/useTheme.ts';
import { MAP_Z_INDEX } from '../../map/map-z-index.ts';
import { VehicleIcon } from '../icons/VehicleIcon.tsx';

/** Draws the car on the map while `FollowingCamera` does not draw it on the screen. */
export function VehicleMarker() {
  const { t } = useTranslation();
  const { MapMarker } = useDependencies().map;
  const theme = useTheme();
  const status = useDrivingStatus();
  const { isFollowing } = useMapFollowing();
  if (!status || isFollowing) return null;

  const { vehicle, signal } = status;
  return (
    <MapMarker
      key={`${theme.name}-${signal}`}
      point={vehicle}
      headingDeg={vehicle.headingDeg ?? 0}
      zIndex={MAP_Z_INDEX.vehicle}
      accessibilityLabel={t('guidance.vehicle')}
    >
      <VehicleIcon isPositionUncertain={signal !== 'good'} />
    </MapMarker>
  );
}
