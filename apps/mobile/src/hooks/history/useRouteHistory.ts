import { selectRouteHistory } from '../../store/history-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';
import { useServices } from '../app/useRuntime.ts';

export function useRouteHistory() {
  const { deleteRoute, clearHistory } = useServices().history;
  return {
    /** The newest first. */
    routes: useAppSelector(selectRouteHistory),
    deleteRoute,
    clearRoutes: () => clearHistory('routes'),
  };
}
