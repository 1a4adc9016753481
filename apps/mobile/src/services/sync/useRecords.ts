import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { KEPT_OFFLINE } from '../queryCache';
import { useServices } from '../useServices';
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
export const useRecords = <Selected>(select: (records: Records) => Selected) => {
  const { data: known, error, isPaused, refetch } = useQuery(recordsQuery(useServices().sync));
  const { queue, isRestored } = useOutbox();
  const data = useMemo(
    () => (known && isRestored ? select(withEdits(known, queue)) : undefined),
    [known, isRestored, queue, select],
  );
  return { data, error, isPaused, refetch };
};

const newestCases = ({ cases }: Records) =>
  [...cases].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));

const soonestDeadlines = ({ deadlines }: Records) =>
  [...deadlines].sort((a, b) => Date.parse(a.dueAt) - Date.parse(b.dueAt));

export const fileOf = (records: Records, caseId?: string) => {
  const found = records.cases.find(({ id }) => id === caseId);
  if (!found) return null;
  return {
    case: found,
    deadlines: soonestDeadlines(records).filter((deadline) => deadline.caseId === caseId),
    entries: records.prepEntries.filter((entry) => entry.caseId === caseId),
  };
};

/** A case with its deadlines, soonest first, and its prep entries. */
export type CaseFile = NonNullable<ReturnType<typeof fileOf>>;

export const useCases = () => useRecords(newestCases);

export const useDeadlines = () => useRecords(soonestDeadlines);

/** `data` is null when there is no such case, as after its deletion. */
export const useCaseFile = (caseId?: string) =>
  useRecords(useCallback((records: Records) => fileOf(records, caseId), [caseId]));
