import { selectCoarsePosition } from '../../store/location-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';

/** Changes once the phone has moved 100 m. */
export const useCoarsePosition = () => useAppSelector(selectCoarsePosition);
