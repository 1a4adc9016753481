import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { expo } from '../../../app.json';
import { devicePdfShelf as shelf } from './devicePdfShelf';

const bytes = Uint8Array.of(37, 80, 68, 70, 0, 255);

test('a file is kept byte for byte, where no backup reaches', async () => {
  expect(await shelf.list()).toEqual([]);
  await shelf.write('a.pdf', Uint8Array.of(1));
  await shelf.write('a.pdf', bytes);
  expect(await shelf.list()).toEqual(['a.pdf']);
  expect(await shelf.read('a.pdf')).toEqual(bytes);

  expect(new Directory(Paths.document, 'pdfs').exists).toBe(Platform.OS === 'android');
  expect(expo.android.allowBackup).toBe(false);

  await shelf.remove('a.pdf');
  expect(await shelf.read('a.pdf')).toBeNull();
});

test('a write that fails leaves nothing that could be read as the file', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left');
  });
  await expect(shelf.write('b.pdf', bytes)).rejects.toThrow('No space left');
  expect(await shelf.read('b.pdf')).toBeNull();
});
