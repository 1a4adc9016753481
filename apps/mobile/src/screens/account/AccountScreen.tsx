import Constants from 'expo-constants';
import { AppText, MenuGroup, MenuRow, Notice, Screen } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/useServices';
import { showErrorToast } from '../../stores/toastStore';
import { describeError } from '../../utils/errors';
import { useRefetchOnFocus } from '../../utils/useRefetchOnFocus';
import { useEntitlement } from '../billing/useEntitlement';
import { NotificationsDeniedNotice, NotificationSwitch } from '../deadlines/NotificationSettings';
import { AccountHeader } from './AccountHeader';
import { AppearanceRow } from './AppearanceRow';
import { DataMenu } from './DataMenu';
import { PlanRow } from './PlanRow';
import { SignOutButton } from './SignOutButton';
import { useProfile } from './useProfile';

export const AccountScreen = () => {
  const navigation = useAppNavigation();
  const { askForExactTimes } = useServices().push;
  const profile = useProfile();
  const entitlement = useEntitlement();
  useRefetchOnFocus(profile);
  useRefetchOnFocus(entitlement);

  return (
    <Screen
      hero={profile.data && <AccountHeader profile={profile.data} />}
      onRefresh={() =>
        Promise.all([profile, entitlement].map(({ refetch }) => refetch({ throwOnError: true })))
      }
    >
      {entitlement.isLoadingError && (
        <Notice
          tone="red"
          title="Your plan did not load"
          message={describeError(entitlement.error)}
          action={{ label: 'Retry', onPress: entitlement.refetch }}
        />
      )}
      <NotificationsDeniedNotice />
      <MenuGroup title="Profile and plan">
        <MenuRow
          icon="person-outline"
          label="Edit profile"
          caption="Your name and state"
          onPress={() => navigation.navigate('ProfileEditor')}
        />
        <PlanRow profile={profile.data} entitlement={entitlement.data} />
      </MenuGroup>
      <MenuGroup title="Preferences">
        <NotificationSwitch />
        {askForExactTimes && (
          <MenuRow
            icon="alarm-outline"
            label="On-time reminders"
            caption="Allow Evenhand to set alarms, or they may come an hour late"
            onPress={() => askForExactTimes().catch(showErrorToast)}
          />
        )}
        <AppearanceRow />
      </MenuGroup>
      <DataMenu />
      <SignOutButton />
      <AppText variant="caption" color="faint" align="center">
        Evenhand {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
};
