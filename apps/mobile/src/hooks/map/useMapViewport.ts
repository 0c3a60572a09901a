import { selectMapViewport } from '../../store/map-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';

/** Returns undefined until the map has loaded. It changes at most twice a second. */
export const useMapViewport = () => useAppSelector(selectMapViewport);
