import type { Capture } from '../capture';
import { createAccountApi } from './accountApi';
import { createAuthApi } from './authApi';
import { createDocumentsApi } from './documentsApi';
import { createChatApi } from './chatApi';
import type { Http } from './http';
import { createPapersApi } from './papersApi';
import { createProfileApi } from './profileApi';
import { createRecordsApi } from './recordsApi';
import { createScansApi } from './scansApi';

export const createApi = (http: Http, capture: Capture) => ({
  account: createAccountApi(http),
  auth: createAuthApi(http),
  chat: createChatApi(http),
  documents: createDocumentsApi(http),
  papers: createPapersApi(http, capture),
  profile: createProfileApi(http),
  records: createRecordsApi(http),
  scans: createScansApi(http, capture),
});

export type Api = ReturnType<typeof createApi>;
