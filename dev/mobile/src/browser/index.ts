import type { Services } from '@evenhand/mobile/src/services/services';
import { browserCalendar } from './browserCalendar';
import { showToast } from '@evenhand/mobile/src/stores/toastStore';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { BrowserViewfinder } from './BrowserViewfinder';
import { BrowserWebPage } from './BrowserWebPage';
import { browserCapture } from './browserCapture';
import { browserPdfShelf } from './browserPdfShelf';
import { browserSharing } from './browserSharing';
import { browserTokenStore } from './browserTokenStore';

/** Stands in for the device services that a browser lacks. */
export const browserServices = {
  tokenStore: browserTokenStore,
  sharing: browserSharing,
  pdfShelf: browserPdfShelf,
  WebPage: BrowserWebPage,
  calendar: browserCalendar,
  capture: browserCapture,
  Viewfinder: BrowserViewfinder,
  openSettings: async () => showToast("Allow it in this site's settings, by the address bar"),
  DateTimeInput: BrowserDateTimeInput,
} satisfies Partial<Services>;
