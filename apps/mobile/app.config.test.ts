import configure from './app.config';

const configWith = (address) => {
  jest.replaceProperty(process, 'env', { ...process.env, API_URL: address });
  return configure({ config: {} });
};

afterEach(() => jest.restoreAllMocks());

test("a build carries the server's address", () => {
  expect(configWith('https://api.example.com').extra).toEqual({
    apiUrl: 'https://api.example.com',
  });
});

test("Android's storage is raised to 20 MB", async () => {
  const { mods } = configWith('https://api.example.com');
  const { modResults } = await mods.android.gradleProperties({ modResults: [], modRequest: {} });
  expect(modResults).toMatchObject([{ key: 'AsyncStorage_db_size_in_MB', value: '20' }]);
});

test.each([undefined, 'api.example.com', 'http://api.example.com'])(
  'a build with API_URL %s is refused',
  (address) => expect(() => configWith(address)).toThrow('Set API_URL'),
);
