import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { selectIsFreeDriving } from '../../store/guidance-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';
import { useGuidanceActions } from '../guidance/useGuidanceActions.ts';
import { useMapMode } from '../map/useMapMode.ts';

/** Allows driving without a destination while the calling screen, which must be the Map, is in view. */
export function useFreeDriveActivation(): void {
  const { setMapVisible } = useGuidanceActions();
  const isFocused = useIsFocused();
  useEffect(() => {
    setMapVisible(isFocused);
    return () => setMapVisible(false);
  }, [isFocused, setMapVisible]);
}

/** Returns whether the Map follows the car without a destination. */
export function useIsFreeDriving(): boolean {
  const mode = useMapMode();
  return useAppSelector(selectIsFreeDriving) && mode === 'browse';
}
