import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { persistQueryClient, removeOldestQuery } from '@tanstack/react-query-persist-client';

import { hasErrorCode } from '../lib/api-error.ts';
import type { AppDependencies } from '../ports/app-dependencies.ts';
import type { ObservableValue } from '../ports/subscription.ts';

const PERSISTED_CACHE_MAX_AGE_MS = 7 * 24 * 3600 * 1000;

declare module '@tanstack/react-query' {
  interface Register {
    /** With `isPersisted`, a query's data survives a restart. */
    queryMeta: { isPersisted?: boolean };
  }
}

function forwardValue({ getValue, subscribe }: ObservableValue<boolean>) {
  return (setValue: (value: boolean) => void) => {
    setValue(getValue());
    return subscribe(() => setValue(getValue()));
  };
}

export function createQueryClient({ isOnline, isInForeground }: AppDependencies): QueryClient {
  onlineManager.setEventListener(forwardValue(isOnline));
  focusManager.setEventListener(forwardValue(isInForeground));
  return new QueryClient({
    defaultOptions: {
      // Offline, a request fails at once with "No connection" instead of pausing behind a placeholder.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount === 0 && hasErrorCode(error, 'SERVICE_UNAVAILABLE'),
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Restores the persisted queries, then stores them after each change. */
export async function persistQueries(
  queryClient: QueryClient,
  { keyValueStorage, appVersion }: AppDependencies,
): Promise<void> {
  const [, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: keyValueStorage,
      key: 'query-cache',
      retry: removeOldestQuery,
    }),
    buster: appVersion,
    maxAge: PERSISTED_CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      // A query whose refetch failed offline still holds the data that the next start needs.
      shouldDehydrateQuery: ({ meta, state }) => !!meta?.isPersisted && state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: PERSISTED_CACHE_MAX_AGE_MS } } },
  });
  // The persister has already discarded a cache that it could not read.
  await restoration.catch(() => undefined);
}
