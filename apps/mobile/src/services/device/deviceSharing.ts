import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../services';

// Another app may read a file after the share sheet has closed, so it stays until the next launch.
const outbox = () => new Directory(Paths.cache, 'outbox');

const newFile = (name: string) => {
  const file = new File(outbox(), name.replace(/[^\w.-]+/g, '-'));
  file.create({ intermediates: true, overwrite: true });
  return file;
};

export const deviceSharing: Sharing = {
  shareText: async (message) => {
    await Share.share({ message });
  },
  copyText: async (text) => {
    await setStringAsync(text);
  },
  shareFile: async ({ name, mimeType, bytes }) => {
    const file = newFile(name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
  shareDownload: async ({ name, mimeType, url, headers }) => {
    const file = await File.downloadFileAsync(url, newFile(name), { headers, idempotent: true });
    await shareAsync(file.uri, { mimeType });
  },
  forgetFiles: () => {
    const folder = outbox();
    if (folder.exists) folder.delete();
  },
};
