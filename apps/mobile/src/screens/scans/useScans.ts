import { PAGE_SIZE } from '@evenhand/api';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../../services/useServices';
import { useRefetchOnFocus } from '../../utils/useRefetchOnFocus';
import { isUnderWay, SCAN_LISTS_KEY } from './useScan';

const POLL_MS = 3_000;

/** All of the user's scans, or one case's, newest first. */
export const useScans = (caseId?: string) => {
  const { api } = useServices();
  const scans = useInfiniteQuery({
    queryKey: [...SCAN_LISTS_KEY, caseId],
    queryFn: ({ pageParam }) => api.scans.list({ caseId, before: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page.length < PAGE_SIZE ? undefined : page.at(-1)?.id),
    select: ({ pages }) => pages.flat(),
    refetchInterval: ({ state }) => (state.data?.pages.flat().some(isUnderWay) ? POLL_MS : false),
  });
  useRefetchOnFocus(scans);
  return scans;
};
