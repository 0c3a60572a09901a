import { useEffect, useState } from 'react';

import { useMapFollowing } from '../../../hooks/map/useMapFollowing.ts';

/** `manual` means that the driver has moved the map. */
export type CameraMode = 'following' | 'overview' | 'manual';

export function useCameraMode(hasArrived: boolean) {
  const { isFollowing, setFollowing } = useMapFollowing();
  const [isOverview, setIsOverview] = useState(false);
  if (isFollowing && isOverview) setIsOverview(false);

  // Guidance starts by following the car, also when a parking search resumes it after arrival.
  useEffect(() => {
    setFollowing(!hasArrived);
    return () => setFollowing(true);
  }, [hasArrived, setFollowing]);

  const detachedMode = isOverview || hasArrived ? 'overview' : 'manual';
  const cameraMode: CameraMode = isFollowing ? 'following' : detachedMode;
  return {
    cameraMode,
    recenterCamera: () => setFollowing(true),
    showOverview: () => {
      setFollowing(false);
      setIsOverview(true);
    },
  };
}
