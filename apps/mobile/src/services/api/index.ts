import { createAccountApi } from './accountApi';
import { createAuthApi } from './authApi';
import type { Http } from './http';
import { createProfileApi } from './profileApi';
import { createRecordsApi } from './recordsApi';

export const createApi = (http: Http) => ({
  account: createAccountApi(http),
  auth: createAuthApi(http),
  profile: createProfileApi(http),
  records: createRecordsApi(http),
});

export type Api = ReturnType<typeof createApi>;
