import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { deviceCapture } from './deviceCapture';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const CANCELED = { canceled: true, assets: null };

const fileAt = (...path) => {
  const file = new File(...path);
  file.create({ intermediates: true });
  return file;
};

test('photos come in the order chosen, up to the room that is left', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///b.heic' }, { uri: 'file:///a.jpg' }],
  });
  expect(await deviceCapture.pickPhotos(4)).toEqual(['file:///b.heic', 'file:///a.jpg']);
  expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    selectionLimit: 4,
    orderedSelection: true,
  });
});

test('canceling a picker gives nothing', async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELED);
  getDocumentAsync.mockResolvedValue(CANCELED);
  expect(await deviceCapture.pickPhotos(30)).toEqual([]);
  expect(await deviceCapture.pickFile('application/pdf')).toBeNull();
});

test('a file with no type can be picked, and is uploaded with one, as Android requires', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/1', name: 'lease.pdf', size: 9, mimeType: null }],
  });
  const form = new PhoneFormData();
  form.append(
    'files',
    await deviceCapture.toFormPart(await deviceCapture.pickFile('application/pdf')),
  );

  expect(getDocumentAsync.mock.lastCall[0].type.includes('application/octet-stream')).toBe(
    Platform.OS === 'android',
  );
  expect(form.getParts()).toMatchObject([
    {
      uri: 'file:///cache/1',
      headers: {
        'content-type': 'application/pdf',
        'content-disposition': expect.stringContaining('name="files"; filename="lease.pdf"'),
      },
    },
  ]);
});

test("forgetting removes the app's copies and nothing else", () => {
  const [shot, picked] = [
    fileAt(Paths.cache, 'Camera', '1.jpg'),
    fileAt(Paths.cache, 'DocumentPicker', '2.pdf'),
  ];
  const original = fileAt(Paths.document, 'lease.pdf');

  [shot, shot, original].forEach(({ uri }) => deviceCapture.forgetFile(uri));
  expect([shot.exists, picked.exists, original.exists]).toEqual([false, true, true]);

  expect(deviceCapture.keepOnlyFiles([shot.uri, picked.uri])).toEqual([picked.uri]);
  expect(picked.exists).toBe(true);

  deviceCapture.keepOnlyFiles([]);
  expect([picked.exists, original.exists]).toEqual([false, true]);
});
