import { useEffect, useEffectEvent } from 'react';

import { useSearchHistory } from '../../hooks/history/useSearchHistory.ts';
import { usePosition } from '../../hooks/location/usePosition.ts';
import { useMapCamera } from '../../hooks/map/useMapCamera.ts';
import { useMapFollowing } from '../../hooks/map/useMapFollowing.ts';
import { useMapLayout } from '../../hooks/map/useMapLayout.ts';

const BROWSE_ZOOM = 16.2;

/**
 * Centres the Map on the driver, or without a position on the last searched place, until the user
 * moves it. It is a component so that a fix re-renders nothing else.
 */
export function BrowseCamera() {
  const { moveCamera } = useMapCamera();
  const { isFollowing } = useMapFollowing();
  const { searches } = useSearchHistory();
  const layout = useMapLayout();
  const { lat, lng } = usePosition() ?? searches.find(({ target }) => target)?.target ?? {};

  const centerCamera = useEffectEvent(() => {
    if (!isFollowing || lat === undefined || lng === undefined) return;
    moveCamera({ center: { lat, lng }, zoom: BROWSE_ZOOM, headingDeg: 0, pitchDeg: 0 });
  });
  useEffect(() => centerCamera(), [isFollowing, lat, lng, layout]);

  return null;
}
