import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { usePalette, useScheme } from '../constants/theme';
import { useSessionStore } from '../stores/sessionStore';
import { ProfileGate } from './ProfileGate';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

export const RootNavigator = () => {
  const palette = usePalette();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const isSignedIn = useSessionStore((session) => session.token !== null);

  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background: palette.canvas } }}
      documentTitle={{ enabled: false }}
    >
      {isSignedIn ? (
        <ProfileGate>
          <SignedInStack />
        </ProfileGate>
      ) : (
        <SignedOutStack />
      )}
    </NavigationContainer>
  );
};
