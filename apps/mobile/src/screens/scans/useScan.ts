import type { Scan, ScanSummary } from '@evenhand/api';
import { skipToken, useMutation, useQuery, type QueryClient } from '@tanstack/react-query';
import type { Api } from '../../services/api';
import { PROFILE_KEY } from '../../services/queryCache';
import { useServices } from '../../services/useServices';
import { hasErrorCode } from '../../utils/errors';

const FIRST_POLL_MS = 100;
const SLOWEST_POLL_MS = 1_500;

export const SCAN_LISTS_KEY = ['scans'];
const REVISIONS_KEY = ['revision'];

export const scanKey = (scanId?: string) => ['scan', scanId];

export const isUnderWay = ({ status }: ScanSummary) => status !== 'done' && status !== 'failed';

export const refreshDependents = (queryClient: QueryClient) => {
  for (const queryKey of [SCAN_LISTS_KEY, REVISIONS_KEY, PROFILE_KEY])
    void queryClient.invalidateQueries({ queryKey });
};

/** Most reviews take under a second, so polling starts fast and then slows. */
export const useScan = (scanId?: string) => {
  const { api, queryClient } = useServices();

  const read = async (id: string) => {
    const scan = await api.scans.read(id);
    const known = queryClient.getQueryData<Scan>(scanKey(id));
    if (scan.status !== known?.status) refreshDependents(queryClient);
    return scan;
  };

  return useQuery({
    queryKey: scanKey(scanId),
    queryFn: scanId ? () => read(scanId) : skipToken,
    refetchInterval: ({ state: { data, error, dataUpdateCount } }) => {
      if (!data || !isUnderWay(data) || hasErrorCode(error, 'not_found')) return false;
      return error ? SLOWEST_POLL_MS : Math.min(SLOWEST_POLL_MS, FIRST_POLL_MS * dataUpdateCount);
    },
  });
};

/** Any request that the server answers with the changed scan. */
export const useScanMutation = <Input = void>(
  change: (scans: Api['scans'], input: Input) => Promise<Scan>,
) => {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (input: Input) => change(api.scans, input),
    onSuccess: async (scan) => {
      await queryClient.cancelQueries({ queryKey: scanKey(scan.id), exact: true });
      queryClient.setQueryData(scanKey(scan.id), scan);
      refreshDependents(queryClient);
    },
  });
};

export const useContractText = (scanId: string) => {
  const { api } = useServices();
  return useQuery({
    queryKey: [...scanKey(scanId), 'text'],
    queryFn: () => api.scans.readText(scanId),
  });
};

export const useRevision = (scanId: string) => {
  const { api } = useServices();
  return useQuery({
    queryKey: [...REVISIONS_KEY, scanId],
    queryFn: () => api.scans.readRevision(scanId),
  });
};
