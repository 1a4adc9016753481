import { useInfiniteQuery } from '@tanstack/react-query';
import { pagedQuery } from '../../services/pagedQuery';
import { useServices } from '../../services/useServices';
import { useRefetchOnFocus } from '../../utils/useRefetchOnFocus';
import { isUnderWay, SCAN_LISTS_KEY } from './useScan';

const POLL_MS = 3_000;

/** All of the user's scans, or one case's, newest first. */
export const useScans = (caseId?: string) => {
  const { api } = useServices();
  const scans = useInfiniteQuery({
    ...pagedQuery([...SCAN_LISTS_KEY, caseId], (before) => api.scans.list({ caseId, before })),
    refetchInterval: ({ state }) => (state.data?.pages.flat().some(isUnderWay) ? POLL_MS : false),
  });
  useRefetchOnFocus(scans);
  return scans;
};
