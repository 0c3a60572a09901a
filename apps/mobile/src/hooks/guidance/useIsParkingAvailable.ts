import { selectRouteProgress } from '../../store/guidance-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';

export const useIsParkingAvailable = () =>
  useAppSelector((state) => selectRouteProgress(state)?.isParkingAvailable ?? false);
