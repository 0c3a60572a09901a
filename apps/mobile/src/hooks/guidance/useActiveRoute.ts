import { selectActiveRoute } from '../../store/guidance-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';

/** Returns the same object between fixes. Traffic and incident updates keep its `polyline`. */
export const useActiveRoute = () => useAppSelector(selectActiveRoute);
