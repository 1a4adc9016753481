import { Button } from '../../components';
import { RADIUS, SPACE } from '../../constants/theme';
import { useSyncState } from '../../services/sync/useRecords';
import { askToConfirm } from '../../stores/dialogStore';
import { countOf } from '../../utils/words';
import { useSignOut } from './useSignOut';

export const SignOutButton = () => {
  const signOut = useSignOut();
  const unsent = useSyncState().queue.length;

  const confirmSignOut = async () => {
    const confirmed = await askToConfirm({
      title: unsent ? `Sign out and lose ${countOf(unsent, 'edit')}?` : 'Sign out?',
      message: unsent
        ? 'Edits that have not reached your account are only on this phone. To keep them, connect to the internet first.'
        : 'Your cases and documents leave this phone and stay in your account. Their reminders and calendar events are removed.',
      confirmLabel: 'Sign out',
      destructive: true,
    });
    if (confirmed) signOut.mutate();
  };

  return (
    <Button
      label="Sign out"
      icon="log-out-outline"
      kind="destructiveTint"
      size="large"
      busy={signOut.isPending}
      onPress={confirmSignOut}
      style={{ marginTop: SPACE.sm, borderRadius: RADIUS.card }}
    />
  );
};
