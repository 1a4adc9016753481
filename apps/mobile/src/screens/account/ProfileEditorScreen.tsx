import { Button, ErrorNotice, OfflineNotice, PlainHeader, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../stores/toastStore';
import { useDiscardGuard } from '../../utils/useDiscardGuard';
import { useIsOnline } from '../../utils/useIsOnline';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export const ProfileEditorScreen = ({ navigation }: ScreenProps<'ProfileEditor'>) => {
  const { control, isDirty, saving, submit } = useProfileForm();
  const allowLeaving = useDiscardGuard(isDirty);
  const isOnline = useIsOnline();

  const close = () => {
    allowLeaving();
    navigation.goBack();
    showToast('Profile saved');
  };

  return (
    <Screen
      header={<PlainHeader title="Profile" />}
      footer={
        <>
          <ErrorNotice error={saving.error} />
          <Button
            label="Save"
            busy={saving.isPending}
            disabled={!isOnline}
            onPress={() => submit(close)}
          />
        </>
      }
    >
      <OfflineNotice message="Your profile can be saved once you are back online." />
      <ProfileFields control={control} />
    </Screen>
  );
};
