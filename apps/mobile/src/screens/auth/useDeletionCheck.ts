import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/useServices';
import { useSessionStore } from '../../stores/sessionStore';

/** An expired session leaves data and reminders on the phone, which must not outlast their account. */
export const useDeletionCheck = () => {
  const { session } = useServices();
  const token = useSessionStore(({ expiredToken }) => expiredToken);
  useQuery({
    queryKey: ['deletionCheck'],
    queryFn: token ? () => session.checkExpired(token).then(() => null) : skipToken,
    staleTime: 0,
  });
};
