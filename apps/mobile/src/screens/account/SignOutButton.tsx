import { Button } from '../../components';
import { RADIUS, SPACE } from '../../constants/theme';
import { askToConfirm } from '../../stores/dialogStore';
import { useSignOut } from './useSignOut';

export const SignOutButton = () => {
  const signOut = useSignOut();

  const confirmSignOut = async () => {
    const confirmed = await askToConfirm({
      title: 'Sign out?',
      message:
        'Your cases, documents and reminders are removed from this phone. They stay in your account, except for edits that have not synced yet.',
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
