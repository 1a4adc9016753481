import { LIMITS, sessionSchema, type CodeCheck } from '@evenhand/api';
import { z } from 'zod';
import type { Http } from './http';

const SIGN_IN = { timeout: LIMITS.signInTimeoutMs };
const SIGN_OUT = { timeout: 5_000 };

export const createAuthApi = (http: Http) => ({
  requestCode: (email: string) => http.post('/auth/request-code', z.unknown(), { email }, SIGN_IN),
  verify: (check: CodeCheck) => http.post('/auth/verify', sessionSchema, check, SIGN_IN),
  signOut: () => http.post('/auth/sign-out', z.unknown(), {}, SIGN_OUT),
});
