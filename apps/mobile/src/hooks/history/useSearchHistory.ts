import { selectDistinctSearches } from '../../store/history-slice.ts';
import { useAppSelector } from '../app/useAppStore.ts';
import { useServices } from '../app/useRuntime.ts';

export function useSearchHistory() {
  const { recordSearch, deleteSearch, clearHistory } = useServices().history;
  return {
    /** The newest first. */
    searches: useAppSelector(selectDistinctSearches),
    recordSearch,
    deleteSearch,
    clearSearches: () => clearHistory('searches'),
  };
}
