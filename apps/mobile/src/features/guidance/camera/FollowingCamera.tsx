import type { DrivingStatus } from '@virage/guidance';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRouteLine } from '../../../hooks/driving/useRouteLine.ts';
import { useDrivingStatus } from '../../../hooks/guidance/useDrivingStatus.ts';
import { useRouteProgress } from '../../../hooks/guidance/useRouteProgress.ts';
import { useMapLayout } from '../../../hooks/map/useMapLayout.ts';
import { useMapPadding } from '../../../hooks/map/useMapPadding.ts';
import { VehicleIcon } from '../icons/VehicleIcon.tsx';
import { getFollowingCamera } from './following-camera.ts';
import { useCameraAnimation } from './useCameraAnimation.ts';

/** The share of the map's height that lies ahead of the car. */
const AHEAD_FRACTION = 0.78;

/** While mounted, keeps the car fixed on the screen and moves the map under it, heading-up. */
export function FollowingCamera({ maxZoom = Infinity }: { maxZoom?: number }) {
  const status = useDrivingStatus();
  const { height, padding } = useMapLayout();
  // The camera's centre is the middle of the unpadded area, so top padding moves the car down.
  useMapPadding({ top: (height - padding.bottom) * (2 * AHEAD_FRACTION - 1) });

  return (
    <View style={[styles.unpaddedArea, padding]}>
      {/* The key applies a new zoom limit at once, instead of over several fixes. */}
      {status && <FollowedVehicle key={maxZoom} status={status} maxZoom={maxZoom} />}
    </View>
  );
}

function FollowedVehicle({ status, maxZoom }: { status: DrivingStatus; maxZoom: number }) {
  const { t } = useTranslation();
  const line = useRouteLine();
  const progress = useRouteProgress();
  const camera = getFollowingCamera(status.vehicle, line && progress && { ...progress, line });
  useCameraAnimation({ ...camera, zoom: Math.min(camera.zoom, maxZoom) });

  return (
    <View accessible role="img" aria-label={t('guidance.vehicle')}>
      <VehicleIcon isPositionUncertain={status.signal !== 'good'} />
    </View>
  );
}

const styles = StyleSheet.create({
  unpaddedArea: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
