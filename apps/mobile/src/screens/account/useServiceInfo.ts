import { useQuery } from '@tanstack/react-query';
import { KEPT_OFFLINE } from '../../services/queryCache';
import { useServices } from '../../services/useServices';

export const useServiceInfo = () => {
  const { api } = useServices();
  return useQuery({
    queryKey: ['service-info'],
    queryFn: api.account.readServiceInfo,
    ...KEPT_OFFLINE,
  });
};
