import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { isLiveViewportSupported, type TrafficLayerSegment } from '@virage/contracts';

import { selectSnappedViewport } from '../../store/driving-selectors.ts';
import { selectIsLayerToggledOn, toggleTrafficLayer } from '../../store/traffic-slice.ts';
import { useAppDispatch, useAppSelector } from '../app/useAppStore.ts';
import { useApi } from '../app/useRuntime.ts';
import { useSetting } from '../settings/useSettings.ts';

const REFRESH_INTERVAL_MS = 30_000;
/** When refreshes fail for this long, the last colours are no longer live traffic. */
const MAX_DATA_AGE_MS = 5 * 60_000;

export function useTrafficToggle() {
  const dispatch = useAppDispatch();
  const trafficDefault = useSetting('trafficDefault');
  const isVisible = useAppSelector(selectIsLayerToggledOn) ?? trafficDefault;
  return { isVisible, toggleLayer: () => void dispatch(toggleTrafficLayer(!isVisible)) };
}

export function useTrafficSegments(): TrafficLayerSegment[] {
  const { traffic } = useApi();
  const { isVisible } = useTrafficToggle();
  const viewport = useAppSelector(selectSnappedViewport);
  const isEnabled = isVisible && viewport !== undefined && isLiveViewportSupported(viewport.bbox);

  const { data, dataUpdatedAt, errorUpdatedAt } = useQuery({
    queryKey: ['traffic', viewport],
    queryFn: isEnabled ? ({ signal }) => traffic.findSegments(viewport, signal) : skipToken,
    placeholderData: keepPreviousData,
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: REFRESH_INTERVAL_MS,
  });
  return isEnabled && data && errorUpdatedAt - dataUpdatedAt < MAX_DATA_AGE_MS ? data : [];
}
