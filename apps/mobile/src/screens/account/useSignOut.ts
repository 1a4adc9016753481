import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../services/useServices';

/** The phone forgets its token and data even when the server cannot be told. */
export const useSignOut = () => {
  const { api, session } = useServices();
  return useMutation({ mutationFn: api.auth.signOut, onSettled: session.end });
};
