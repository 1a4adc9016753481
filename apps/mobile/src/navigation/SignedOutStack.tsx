import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInEmailScreen } from '../screens/auth/SignInEmailScreen';
import { useDeletionCheck } from '../screens/auth/useDeletionCheck';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { STACK_OPTIONS, type SignedOutRoutes } from './routes';

const Stack = createNativeStackNavigator<SignedOutRoutes>();

export const SignedOutStack = () => {
  useDeletionCheck();

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
};
