import { useEffect, useState } from 'react';

import { useMapFollowing } from '../../../hooks/map/useMapFollowing.ts';

/** `manual` means that the driver has moved the map. */
export type CameraMode = 'following' | 'overview' | 'manual';

export function useCameraMode(isOverviewRequired: boolean) {
  const { isFollowing, setFollowing } = useMapFollowing();
  const [isOverview, setIsOverview] = useState(false);
  if (isFollowing && isOverview) setIsOverview(false);

  // The camera follows the car at the start, and again once no overview is required.
  useEffect(() => {
    setFollowing(!isOverviewRequired);
    return () => setFollowing(true);
  }, [isOverviewRequired, setFollowing]);

  const detachedMode = isOverview || isOverviewRequired ? 'overview' : 'manual';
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
