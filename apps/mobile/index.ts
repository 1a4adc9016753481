import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Linking } from 'react-native';
import { z } from 'zod';
import { createApp } from './App';
import { createCheckoutBilling } from './src/services/checkoutBilling';
import { deviceServices } from './src/services/device';
import { createDevicePush } from './src/services/device/devicePush';

const apiUrl = z.url().parse(Constants.expoConfig?.extra?.apiUrl);

registerRootComponent(
  createApp({
    ...deviceServices,
    apiUrl,
    push: createDevicePush(),
    createBilling: (http) => createCheckoutBilling(http, (url) => Linking.openURL(url)),
  }),
);
