import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { HomeTabs } from './HomeTabs';
import { STACK_OPTIONS, type SignedInRoutes } from './routes';

const Stack = createNativeStackNavigator<SignedInRoutes>();

export const SignedInStack = () => {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Home" component={HomeTabs} />
    </Stack.Navigator>
  );
};
