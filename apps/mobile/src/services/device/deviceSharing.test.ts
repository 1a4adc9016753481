import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createAccountApi } from '../api/accountApi';
import { createHttp } from '../api/http';
import { deviceSharing } from './deviceSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const http = createHttp({ baseUrl: 'https://api.example.com/v1/', getToken: () => 'ana-token' });
const EXPORT = {
  name: 'export.zip',
  mimeType: 'application/zip',
  ...createAccountApi(http).exportDownload(),
};

const download = jest.spyOn(File, 'downloadFileAsync');

beforeEach(() => jest.clearAllMocks());

test('the export goes from the server to a file, which is shared and later removed', async () => {
  await deviceSharing.shareDownload(EXPORT);

  const [url, , { headers }] = download.mock.lastCall;
  expect(url).toBe('https://api.example.com/v1/account/export');
  expect(headers).toEqual({ Authorization: 'Bearer ana-token' });
  const shared = new File(shareAsync.mock.lastCall[0]);
  expect([shared.name, shared.exists]).toEqual(['export.zip', true]);

  deviceSharing.forgetFiles();
  expect(shared.exists).toBe(false);
});

test('a download that is cut short is not shared', async () => {
  download.mockRejectedValueOnce(new Error('Connection lost'));
  await expect(deviceSharing.shareDownload(EXPORT)).rejects.toThrow();
  expect(shareAsync).not.toHaveBeenCalled();
});
