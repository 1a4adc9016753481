import { useQuery } from '@tanstack/react-query';
import { KEPT_OFFLINE } from '../../services/queryCache';
import { useServices } from '../../services/useServices';

export const ENTITLEMENT_KEY = ['entitlement'];

export const useEntitlement = (refetchInterval: number | false = false) => {
  const { billing } = useServices();
  return useQuery({
    queryKey: ENTITLEMENT_KEY,
    queryFn: billing.getEntitlement,
    refetchInterval,
    ...KEPT_OFFLINE,
  });
};
