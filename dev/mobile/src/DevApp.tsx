import { createApp } from '@evenhand/mobile/App';
import { createCheckoutBilling } from '@evenhand/mobile/src/services/checkoutBilling';
import { deviceServices } from '@evenhand/mobile/src/services/device';
import { Linking, Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { apiUrl } from './apiUrl';
import { browserServices } from './browser';

// Already on for phones. In a browser it takes idle tabs out of the page and the tab order.
enableScreens();

const App = createApp({
  ...deviceServices,
  ...(Platform.OS === 'web' && browserServices),
  apiUrl,
  createBilling: (http) => createCheckoutBilling(http, (url) => Linking.openURL(url)),
});

export const DevApp = () => <App />;
