import type { Case } from '@evenhand/api';
import { useServices } from '../../services/useServices';
import { askToConfirm } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';

/** Asks first. `leave` closes the case's own screen before there is nothing left for it to show. */
export const useDeleteCase = () => {
  const { sync, haptics } = useServices();

  return async ({ id, title }: Case, leave?: () => void) => {
    const confirmed = await askToConfirm({
      title: 'Delete this case?',
      message: `“${title}” is deleted with its documents, scans, deadlines, reminders and chat. The court's deadlines still apply.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!confirmed) return;
    leave?.();
    sync.remove('cases', id);
    haptics.removed();
    showToast('Case deleted');
  };
};
