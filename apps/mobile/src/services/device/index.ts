import { deviceCalendar } from './deviceCalendar';
import { Linking } from 'react-native';
import { DeviceDateTimeInput } from './DeviceDateTimeInput';
import { DeviceViewfinder } from './DeviceViewfinder';
import { deviceCapture } from './deviceCapture';
import { watchDeviceConnection } from './deviceConnection';
import { deviceHaptics } from './deviceHaptics';
import { deviceIds } from './deviceIds';
import { deviceSharing } from './deviceSharing';
import { deviceTokenStore } from './deviceTokenStore';

/** What a phone provides. */
export const deviceServices = {
  tokenStore: deviceTokenStore,
  ids: deviceIds,
  sharing: deviceSharing,
  calendar: deviceCalendar,
  capture: deviceCapture,
  Viewfinder: DeviceViewfinder,
  haptics: deviceHaptics,
  openSettings: () => Linking.openSettings(),
  watchConnection: watchDeviceConnection,
  DateTimeInput: DeviceDateTimeInput,
};
