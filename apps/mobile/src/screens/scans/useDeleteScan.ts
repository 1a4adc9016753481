import type { ScanSummary } from '@evenhand/api';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../services/useServices';
import { askToConfirm } from '../../stores/dialogStore';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { refreshDependents, scanKey } from './useScan';

/** Asks first. */
export const useDeleteScan = ({ id, title, status }: ScanSummary, onDeleted?: () => void) => {
  const { api, haptics, queryClient } = useServices();
  const { mutate } = useMutation({
    mutationFn: () => api.scans.remove(id),
    onSuccess: () => {
      haptics.removed();
      showToast('Scan deleted');
      onDeleted?.();
      void queryClient.resetQueries({ queryKey: scanKey(id) });
    },
    onError: showErrorToast,
    onSettled: () => refreshDependents(queryClient),
  });

  return async () => {
    const agreed = await askToConfirm({
      title: 'Delete this scan?',
      message: `“${title}” and its review will be gone for good.${status === 'done' ? ' It still counts as a used scan.' : ''}`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (agreed) mutate();
  };
};
