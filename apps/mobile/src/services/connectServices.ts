import { useSessionStore } from '../stores/sessionStore';
import { createApi } from './api';
import { createHttp } from './api/http';
import { createPdfLibrary } from './pdf/pdfLibrary';
import { phoneStorage } from './phoneStorage';
import { createQueryClient } from './queryCache';
import type { Services } from './services';
import { createSession } from './session';
import { createSync } from './sync/createSync';
import { wipeUserData } from './wipeUserData';

/** Adds what the app builds for itself to what its entry point handed in. */
export const connectServices = (services: Services) => {
  const queryClient = createQueryClient();
  const http = createHttp({
    baseUrl: services.apiUrl,
    getToken: () => useSessionStore.getState().token,
    onSessionExpired: (): void => session.expire(),
    onAccountDeleted: (): void => void session.endAsDeleted(),
  });
  const api = createApi(http, services.capture);
  const sync = createSync({ api: api.records, storage: phoneStorage, ids: services.ids });
  const pdfs = createPdfLibrary({
    shelf: services.pdfShelf,
    sharing: services.sharing,
    fetchPdf: api.documents.readPdf,
  });
  const session = createSession({
    api,
    queryClient,
    tokenStore: services.tokenStore,
    wipe: () => wipeUserData({ ...services, queryClient, sync, pdfs }),
  });

  return {
    ...services,
    api,
    queryClient,
    session,
    sync,
    pdfs,
    billing: services.createBilling(http),
  };
};

export type ConnectedServices = ReturnType<typeof connectServices>;
