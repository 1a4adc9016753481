import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { KEPT_OFFLINE } from '../queryCache';
import { useServices } from '../useServices';
import { allFiles, fileOf, newestCases, soonestDeadlines } from './caseFiles';
import { RECORDS_KEY, type Sync } from './createSync';
import { withEdits, type Records } from './records';

const RETRY_MS = 10_000;

const recordsQuery = (sync: Sync) => ({
  queryKey: RECORDS_KEY,
  queryFn: sync.refresh,
  ...KEPT_OFFLINE,
});

export const useOutbox = () => useStore(useServices().sync.outbox);

/** Syncs at sign-in, on reconnecting, on coming to the front, and for as long as edits wait. */
export const useAutoSync = () => {
  const { sync } = useServices();
  const hasUnsent = useStore(sync.outbox, ({ queue }) => queue.length > 0);
  useQuery({
    ...recordsQuery(sync),
    staleTime: 0,
    refetchInterval: hasUnsent && RETRY_MS,
    notifyOnChangeProps: [],
  });
};

/** Shaped like a query, for `QueryState`. `select` must keep its identity between renders. */
const useRecords = <Selected>(select: (records: Records) => Selected) => {
  const { data: known, error, isPaused, refetch } = useQuery(recordsQuery(useServices().sync));
  const { queue, isRestored } = useOutbox();
  const data = useMemo(
    () => (known && isRestored ? select(withEdits(known, queue)) : undefined),
    [known, isRestored, queue, select],
  );
  return { data, error, isPaused, refetch };
};

export const useCases = () => useRecords(newestCases);

export const useCaseFiles = () => useRecords(allFiles);

export const useDeadlines = () => useRecords(soonestDeadlines);

/** `data` is null when there is no such case, as after its deletion. */
export const useCaseFile = (caseId?: string) =>
  useRecords(useCallback((records: Records) => fileOf(records, caseId), [caseId]));
