import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../../services/useServices';
import { useNotificationStore } from '../../stores/notificationStore';

const PERMISSION_KEY = ['notification-permission'];

export const useNotifications = () => {
  const { push, queryClient } = useServices();
  const { isWanted, hasAsked } = useNotificationStore();
  // Never fresh, so that it is read again when the user comes back from Settings.
  const { data: isAllowed } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: push.isAllowed,
    networkMode: 'always',
    staleTime: 0,
  });

  const turnOn = useCallback(async () => {
    const wasAllowed = await push.askPermission();
    queryClient.setQueryData(PERMISSION_KEY, wasAllowed);
    useNotificationStore.setState({ isWanted: true, hasAsked: true });
  }, [push, queryClient]);

  const readStatus = () => {
    if (isAllowed === undefined) return 'loading';
    if (!isWanted) return 'off';
    if (isAllowed) return 'on';
    return hasAsked ? 'denied' : 'unasked';
  };

  return {
    status: readStatus(),
    turnOn,
    turnOff: () => useNotificationStore.setState({ isWanted: false }),
  } as const;
};
