import type { PropsWithChildren } from 'react';
import { PlainHeader, QueryState, Screen } from '../components';
import { useProfile } from '../screens/account/useProfile';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';

/** Lets a signed-in user through once their name and state are known. */
export const ProfileGate = ({ children }: PropsWithChildren) => {
  const profile = useProfile();
  if (profile.data) return profile.data.state ? children : <ProfileSetupScreen />;
  return (
    <Screen header={<PlainHeader title="Evenhand" onBack={null} />}>
      <QueryState query={profile} />
    </Screen>
  );
};
