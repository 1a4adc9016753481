import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileShelf } from '../services';

// The app's backups are off on Android. iOS backs up every folder that we can use but the cache.
const folder = () => new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'pdfs');

export const devicePdfShelf: FileShelf = {
  list: async () => (folder().exists ? folder().list() : []).map(({ name }) => name),
  read: async (name) => {
    const file = new File(folder(), name);
    return file.exists ? file.bytes() : null;
  },
  write: async (name, bytes) => {
    // A file that is cut short must never pass for the document.
    const unfinished = new File(folder(), `${name}.part`);
    unfinished.create({ intermediates: true, overwrite: true });
    unfinished.write(bytes);
    await unfinished.move(new File(folder(), name), { overwrite: true });
  },
  remove: async (name) => new File(folder(), name).delete(),
};
