import { useEffect, useId } from 'react';

import type { MapPadding } from '../../ports/map.ts';
import { removeMapPadding, setMapPadding } from '../../store/map-slice.ts';
import { useAppDispatch } from '../app/useAppStore.ts';

/** Declares how much of the map the calling component covers. On each edge the largest value wins. */
export function useMapPadding({ top, right, bottom, left }: Partial<MapPadding>): void {
  const id = useId();
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(setMapPadding({ id, padding: { top, right, bottom, left } }));
    return () => void dispatch(removeMapPadding(id));
  }, [dispatch, id, top, right, bottom, left]);
}
