import { Button, ErrorNotice } from '../../components';
import { ProfileFields } from '../account/ProfileFields';
import { useProfileForm } from '../account/useProfileForm';
import { useSignOut } from '../account/useSignOut';
import { SignInLayout, SignInTitle } from './SignInLayout';

export const ProfileSetupScreen = () => {
  const { control, saving, submit } = useProfileForm();
  const signOut = useSignOut();

  return (
    <SignInLayout backLabel="Use another email" onBack={signOut.mutate}>
      <SignInTitle
        title="About you"
        subtitle="The rules differ from state to state. You can change your answers later."
      />
      <ProfileFields control={control} />
      <ErrorNotice error={saving.error} />
      <Button label="Continue" size="large" busy={saving.isPending} onPress={submit} />
    </SignInLayout>
  );
};
