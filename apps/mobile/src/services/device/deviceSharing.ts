import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../services';

// The receiving app may read a file after the share sheet has closed, so it stays until sign-out.
const outbox = () => new Directory(Paths.cache, 'outbox');

export const deviceSharing: Sharing = {
  shareText: async (message) => {
    await Share.share({ message });
  },
  copyText: async (text) => {
    await setStringAsync(text);
  },
  shareFile: async ({ name, mimeType, bytes }) => {
    const file = new File(outbox(), name.replace(/[^\w.-]+/g, '-'));
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
  forgetFiles: () => {
    const folder = outbox();
    if (folder.exists) folder.delete();
  },
};
