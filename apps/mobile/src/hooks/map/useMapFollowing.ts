import { useCallback } from 'react';

import { selectIsMapFollowing, setMapFollowing } from '../../store/map-slice.ts';
import { useAppDispatch, useAppSelector } from '../app/useAppStore.ts';

/** Whether the camera follows the car. A gesture on the map clears it. */
export function useMapFollowing() {
  const dispatch = useAppDispatch();
  return {
    isFollowing: useAppSelector(selectIsMapFollowing),
    setFollowing: useCallback(
      (isFollowing: boolean) => void dispatch(setMapFollowing(isFollowing)),
      [dispatch],
    ),
  };
}
