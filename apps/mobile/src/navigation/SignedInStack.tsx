import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { ProfileEditorScreen } from '../screens/account/ProfileEditorScreen';
import { PaywallScreen } from '../screens/billing/PaywallScreen';
import { HomeTabs } from './HomeTabs';
import { STACK_OPTIONS, type SignedInRoutes } from './routes';

const Stack = createNativeStackNavigator<SignedInRoutes>();

export const SignedInStack = () => {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
};
