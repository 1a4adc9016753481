import { serviceInfoSchema } from '@evenhand/api';
import type { Http } from './http';

const EXPORT_TIMEOUT_MS = 300_000;

export const createAccountApi = (http: Http) => ({
  readServiceInfo: () => http.get('/service-info', serviceInfoSchema),
  exportZip: () => http.getBytes('/account/export', { timeout: EXPORT_TIMEOUT_MS }),
  remove: () => http.delete('/account'),
});
