import { useQuery } from '@tanstack/react-query';
import { KEPT_OFFLINE, PROFILE_KEY } from '../../services/queryCache';
import { useServices } from '../../services/useServices';

export const useProfile = () => {
  const { api } = useServices();
  return useQuery({ queryKey: PROFILE_KEY, queryFn: api.profile.read, ...KEPT_OFFLINE });
};
