import { DeviceDateTimeInput } from './DeviceDateTimeInput';
import { watchDeviceConnection } from './deviceConnection';
import { deviceIds } from './deviceIds';
import { deviceSharing } from './deviceSharing';
import { deviceTokenStore } from './deviceTokenStore';

/** What a phone provides. */
export const deviceServices = {
  tokenStore: deviceTokenStore,
  ids: deviceIds,
  sharing: deviceSharing,
  watchConnection: watchDeviceConnection,
  DateTimeInput: DeviceDateTimeInput,
};
