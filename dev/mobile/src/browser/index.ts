import type { Services } from '@evenhand/mobile/src/services/services';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserSharing } from './browserSharing';
import { browserTokenStore } from './browserTokenStore';

/** Stands in for the device services that a browser lacks. */
export const browserServices = {
  tokenStore: browserTokenStore,
  sharing: browserSharing,
  DateTimeInput: BrowserDateTimeInput,
} satisfies Partial<Services>;
