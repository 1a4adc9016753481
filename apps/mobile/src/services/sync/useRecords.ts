import { replaceEqualDeep, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../useServices';
import { allFiles, fileOf, newestCases, soonestDeadlines } from './caseFiles';
import type { Sync } from './createSync';
import { withEdits, type Records } from './records';

const RETRY_MS = 10_000;

/** The query decides when to sync and reports how it went. The records land beside the queue. */
const syncQuery = (sync: Sync) => ({
  queryKey: ['sync'],
  queryFn: () => sync.refresh().then(() => null),
});

export const useSyncState = () => useStore(useServices().sync.store);

/** Syncs at sign-in, on reconnecting, on coming to the front, and for as long as edits wait. */
export const useAutoSync = () => {
  const { sync } = useServices();
  const hasUnsent = useStore(sync.store, ({ queue }) => queue.length > 0);
  useQuery({
    ...syncQuery(sync),
    refetchOnMount: 'always',
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
    refetchInterval: ({ state }) => (hasUnsent || state.status === 'error') && RETRY_MS,
    notifyOnChangeProps: [],
  });
};

/** Shaped like a query, for `QueryState`. */
const useRecords = <Selected>(select: (records: Records) => Selected) => {
  const { sync } = useServices();
  const { error, isPaused, refetch } = useQuery(syncQuery(sync));
  const last = useRef<Selected>(undefined);
  // What has not changed keeps its identity, so a tick redraws only the screens that show it.
  const data = useStore(sync.store, ({ known, queue }) => {
    last.current = known
      ? replaceEqualDeep(last.current, select(withEdits(known, queue)))
      : undefined;
    return last.current;
  });
  return { data, error, isPaused, refetch };
};

/** Stays true during a retry, when the query's own error is cleared. */
export const useLastSyncFailed = (): boolean => {
  const { errorUpdatedAt, dataUpdatedAt } = useQuery(syncQuery(useServices().sync));
  return errorUpdatedAt > dataUpdatedAt;
};

export const useCases = () => useRecords(newestCases);

export const useCaseFiles = () => useRecords(allFiles);

export const useDeadlines = () => useRecords(soonestDeadlines);

/** `data` is null when there is no such case, as after its deletion. */
export const useCaseFile = (caseId?: string) => useRecords((records) => fileOf(records, caseId));
