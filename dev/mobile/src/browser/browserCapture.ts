import type { Capture } from '@evenhand/mobile/src/services/capture';
import { deviceCapture } from '@evenhand/mobile/src/services/device/deviceCapture';
import { recognizeInBrowser } from './browserRecognizer';

/** Expo's pickers and editor work in a browser, where their files are blobs held in memory. */
export const browserCapture: Capture = {
  ...deviceCapture,
  recognizeText: recognizeInBrowser,
  toFormPart: async ({ uri, name, mimeType }) =>
    new File([await (await fetch(uri)).blob()], name, { type: mimeType }),
  forgetFile: (uri) => URL.revokeObjectURL(uri),
  // No blob outlives the page.
  keepOnlyFiles: () => [],
};
