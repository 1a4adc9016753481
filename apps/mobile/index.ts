import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Linking } from 'react-native';
import { z } from 'zod';
import { createApp } from './App';
import { createCheckoutBilling } from './src/services/checkoutBilling';
import { deviceServices } from './src/services/device';

const apiUrl = z
  .url("Set API_URL to the server's address when building the app.")
  .parse(Constants.expoConfig?.extra?.apiUrl);

registerRootComponent(
  createApp({
    ...deviceServices,
    apiUrl,
    createBilling: (http) => createCheckoutBilling(http, (url) => Linking.openURL(url)),
  }),
);
