import { useMutation } from '@tanstack/react-query';
import { MenuGroup, MenuRow } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/useServices';
import { askToConfirm } from '../../stores/dialogStore';
import { showErrorToast, showFailureToast } from '../../stores/toastStore';
import { dayOf } from '../../utils/dates';

export const DataMenu = () => {
  const navigation = useAppNavigation();
  const { api, session, sharing, sync } = useServices();

  const exporting = useMutation({
    mutationFn: async () => {
      await Promise.allSettled([sync.flush()]);
      await sharing.shareDownload({
        name: `evenhand-export-${dayOf(new Date())}.zip`,
        mimeType: 'application/zip',
        ...api.account.exportDownload(),
      });
    },
    onError: () =>
      showFailureToast(
        'The export did not finish. Check your connection and free space, or try later.',
      ),
  });

  const deleting = useMutation({
    mutationFn: api.account.remove,
    onSuccess: session.endAsDeleted,
    onError: showErrorToast,
  });

  const confirmDeletion = async () => {
    const confirmed = await askToConfirm({
      title: 'Delete your account?',
      message:
        'Your cases, scans, documents, credits and reminders disappear now, and are erased within 30 days. This cannot be undone. Court deadlines still apply, and a Pro plan must be canceled where you bought it.',
      confirmLabel: 'Delete everything',
      destructive: true,
    });
    if (confirmed) deleting.mutate();
  };

  return (
    <MenuGroup title="Your data">
      <MenuRow
        icon="lock-closed-outline"
        label="What is stored and sent"
        caption="Where your documents go"
        onPress={() => navigation.navigate('Privacy')}
      />
      <MenuRow
        icon="download-outline"
        label="Export all data"
        caption="Every record and file, as one ZIP"
        busy={exporting.isPending}
        onPress={exporting.mutate}
      />
      <MenuRow
        icon="trash-outline"
        tone="red"
        label="Delete account"
        caption="Erase everything for good"
        busy={deleting.isPending}
        onPress={confirmDeletion}
      />
    </MenuGroup>
  );
};
