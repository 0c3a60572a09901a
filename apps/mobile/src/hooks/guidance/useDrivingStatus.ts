import { selectDrivingStatus } from '../../store/guidance-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';

/** Re-renders on every fix, with or without a route. */
export const useDrivingStatus = () => useAppSelector(selectDrivingStatus);
