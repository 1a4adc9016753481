import { createAccountApi } from './accountApi';
import { createAuthApi } from './authApi';
import type { Http } from './http';
import { createProfileApi } from './profileApi';

export const createApi = (http: Http) => ({
  account: createAccountApi(http),
  auth: createAuthApi(http),
  profile: createProfileApi(http),
});

export type Api = ReturnType<typeof createApi>;
