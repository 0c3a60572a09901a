import { selectPosition } from '../../store/location-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';

/** Re-renders on every fix, so it belongs in leaf components only. */
export const usePosition = () => useAppSelector(selectPosition);
