import { deviceSharing } from '@evenhand/mobile/src/services/device/deviceSharing';
import type { Sharing } from '@evenhand/mobile/src/services/services';
import { showToast } from '@evenhand/mobile/src/stores/toastStore';

const downloadUrls: string[] = [];

/** With no share sheet, text goes to the clipboard and a file is downloaded. */
export const browserSharing: Sharing = {
  copyText: deviceSharing.copyText,
  shareText: async (text) => {
    await deviceSharing.copyText(text);
    showToast('Copied, ready to paste');
  },
  shareFile: ({ name, mimeType, bytes }) => {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    downloadUrls.push(href);
    Object.assign(document.createElement('a'), { href, download: name }).click();
    return Promise.resolve();
  },
  forgetFiles: () => downloadUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
