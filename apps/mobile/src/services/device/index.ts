import { deviceCalendar } from './deviceCalendar';
import { Linking } from 'react-native';
import { DeviceDateTimeInput } from './DeviceDateTimeInput';
import { DeviceViewfinder } from './DeviceViewfinder';
import { DeviceWebPage } from './DeviceWebPage';
import { deviceCapture } from './deviceCapture';
import { watchDeviceConnection } from './deviceConnection';
import { deviceHaptics } from './deviceHaptics';
import { deviceIds } from './deviceIds';
import { devicePdfShelf } from './devicePdfShelf';
import { deviceSharing } from './deviceSharing';
import { deviceTokenStore } from './deviceTokenStore';

/** What a phone provides. */
export const deviceServices = {
  tokenStore: deviceTokenStore,
  ids: deviceIds,
  sharing: deviceSharing,
  pdfShelf: devicePdfShelf,
  WebPage: DeviceWebPage,
  calendar: deviceCalendar,
  capture: deviceCapture,
  Viewfinder: DeviceViewfinder,
  haptics: deviceHaptics,
  openSettings: () => Linking.openSettings(),
  watchConnection: watchDeviceConnection,
  DateTimeInput: DeviceDateTimeInput,
};
