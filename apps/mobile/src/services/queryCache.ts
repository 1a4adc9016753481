import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { isTransient } from '../utils/errors';
import { phoneStorage } from './phoneStorage';

/** Spread into a query to keep its data on the phone. Never for contract text or quotes. */
export const KEPT_OFFLINE = { meta: { keptOffline: true }, gcTime: Infinity };

export const PROFILE_KEY = ['profile'];

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 10_000,
        retry: (failures, error) => failures < 1 && isTransient(error),
      },
      // Offline, an action fails where the user can see it instead of running unasked later.
      mutations: { networkMode: 'always' },
    },
  });

export const createPersistOptions = (): PersistQueryClientProviderProps['persistOptions'] => ({
  persister: createAsyncStoragePersister({
    storage: phoneStorage,
    key: 'evenhand.cache',
    throttleTime: 200,
  }),
  maxAge: Infinity,
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  dehydrateOptions: {
    // By default one failed refresh would drop the data that is still held.
    shouldDehydrateQuery: ({ meta, state }) =>
      meta?.keptOffline === true && state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
});
