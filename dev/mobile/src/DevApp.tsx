import { createApp } from '@evenhand/mobile/App';
import { deviceServices } from '@evenhand/mobile/src/services/device';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { apiUrl } from './apiUrl';
import { createFakeBilling } from './billing/fakeBilling';
import { FakeCheckoutSheet } from './billing/FakeCheckoutSheet';
import { browserServices } from './browser';
import './browser/inputs.css';
import { pressWithSpace } from './browser/pressWithSpace';
import { DevSignInAid } from './DevSignInAid';
import { fakePush } from './push/fakePush';

// Already on for phones. In a browser it takes idle tabs out of the page and the tab order.
enableScreens();
if (Platform.OS === 'web') document.addEventListener('keydown', pressWithSpace);

const App = createApp({
  ...deviceServices,
  ...(Platform.OS === 'web' && browserServices),
  apiUrl,
  createBilling: createFakeBilling,
  push: fakePush,
  SignInAid: DevSignInAid,
});

export const DevApp = () => (
  <App>
    <FakeCheckoutSheet />
  </App>
);
