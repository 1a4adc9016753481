import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AccountScreen } from '../screens/account/AccountScreen';
import { AssistantChatScreen } from '../screens/assistant/AssistantChatScreen';
import { CaseListScreen } from '../screens/cases/CaseListScreen';
import { ScanCaptureScreen } from '../screens/scans/ScanCaptureScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

export const HomeTabs = () => (
  <Tabs.Navigator
    screenOptions={{ headerShown: false }}
    tabBar={(bar) => <FloatingTabBar {...bar} />}
  >
    <Tabs.Screen name="Cases" component={CaseListScreen} />
    <Tabs.Screen name="Scan" component={ScanCaptureScreen} />
    <Tabs.Screen name="Assistant" component={AssistantChatScreen} />
    <Tabs.Screen name="Account" component={AccountScreen} />
  </Tabs.Navigator>
);
