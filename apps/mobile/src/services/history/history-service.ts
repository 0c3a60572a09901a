import type { HistoryCollection, NamedTarget, SearchHistoryItem } from '@virage/contracts';

import { getSearchKey, selectSearches } from '../../store/history-slice.ts';
import type { ServiceContext } from '../service-context.ts';
import { commitEdits, toStoredTarget, toStoredText } from '../sync/records.ts';

export function createHistoryService(context: ServiceContext) {
  const { store, dependencies } = context;

  function findEqualSearches(
    search: Pick<SearchHistoryItem, 'query' | 'target'>,
  ): SearchHistoryItem[] {
    const key = getSearchKey(search);
    return selectSearches(store.getState()).filter((item) => getSearchKey(item) === key);
  }

  return {
    /** Records a submitted query, or an opened result. A repeat moves the earlier item to the top. */
    recordSearch: (query: string, target?: NamedTarget): void => {
      const value = {
        query: toStoredText(query),
        placeId: target?.placeId,
        target: target && toStoredTarget(target),
      };
      if (!value.query && !target) return;
      const id = findEqualSearches(value)[0]?.id ?? dependencies.createUuid();
      commitEdits(context, [{ collection: 'searches', id, value }]);
    },

    deleteSearch: (searchId: string): void => {
      const search = selectSearches(store.getState()).find(({ id }) => id === searchId);
      if (!search) return;
      commitEdits(
        context,
        findEqualSearches(search).map(({ id }) => ({ collection: 'searches', id, value: null })),
      );
    },

    deleteRoute: (id: string): void =>
      commitEdits(context, [{ collection: 'routes', id, value: null }]),

    clearHistory: (collection: HistoryCollection): void =>
      commitEdits(context, [{ collection: 'historyClears', id: collection, value: null }]),
  };
}
