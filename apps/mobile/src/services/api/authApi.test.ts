import axios from 'axios';
import { isTransient } from '../../utils/errors';
import { createAuthApi } from './authApi';
import { createHttp } from './http';

jest.mock('axios', () => {
  // What axios uses on a phone. This one reaches a server that never replies.
  global.XMLHttpRequest = class {
    open() {}
    setRequestHeader() {}
    send() {
      setTimeout(() => this.ontimeout(), this.timeout);
    }
  };
  return jest.requireActual('axios/dist/browser/axios.cjs');
});

axios.defaults.adapter = 'xhr';
const auth = createAuthApi(
  createHttp({ baseUrl: 'https://api.example.com', getToken: () => null }),
);

test.each([
  ['Asking for a code', () => auth.requestCode('ana@example.com')],
  ['Checking a code', () => auth.verify({ email: 'ana@example.com', code: '123456' })],
])('%s gives up at 15 seconds, with an error that offers Retry', async (_, call) => {
  jest.useFakeTimers();
  let error;
  call().catch((thrown) => (error = thrown));

  await jest.advanceTimersByTimeAsync(14_999);
  expect(error).toBeUndefined();

  await jest.advanceTimersByTimeAsync(1);
  expect(error.message).toMatch(/taking too long/);
  expect(isTransient(error)).toBe(true);
});
