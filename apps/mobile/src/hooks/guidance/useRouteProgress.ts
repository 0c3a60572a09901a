import { selectRouteProgress } from '../../store/guidance-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';

/** Re-renders on every fix. */
export const useRouteProgress = () => useAppSelector(selectRouteProgress);
