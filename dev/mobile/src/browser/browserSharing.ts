import { deviceSharing } from '@evenhand/mobile/src/services/device/deviceSharing';
import type { Sharing } from '@evenhand/mobile/src/services/services';
import { showToast } from '@evenhand/mobile/src/stores/toastStore';

const downloadUrls: string[] = [];

const saveAs = (name: string, blob: Blob) => {
  const href = URL.createObjectURL(blob);
  downloadUrls.push(href);
  Object.assign(document.createElement('a'), { href, download: name }).click();
};

/** With no share sheet, text goes to the clipboard and a file is downloaded. */
export const browserSharing: Sharing = {
  copyText: deviceSharing.copyText,
  shareText: async (text) => {
    await deviceSharing.copyText(text);
    showToast('Copied, ready to paste');
  },
  shareFile: async ({ name, mimeType, bytes }) =>
    saveAs(name, new Blob([bytes], { type: mimeType })),
  shareDownload: async ({ name, url, headers }) => {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`The download was refused with ${response.status}`);
    saveAs(name, await response.blob());
  },
  forgetFiles: () => downloadUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
