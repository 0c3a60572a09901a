import { useEffect } from 'react';

import { selectIsFreeDriving } from '../../store/guidance-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';
import { useGuidanceActions } from './useGuidanceActions.ts';

/** Returns whether the car is followed without a destination. Only one component may call it. */
export function useFreeDrive(isMapVisible: boolean): boolean {
  const { setMapVisible } = useGuidanceActions();
  useEffect(() => {
    setMapVisible(isMapVisible);
    return () => setMapVisible(false);
  }, [isMapVisible, setMapVisible]);
  return useAppSelector(selectIsFreeDriving);
}
