import { serviceInfoSchema } from '@evenhand/api';
import type { Http } from './http';

export const createAccountApi = (http: Http) => ({
  readServiceInfo: () => http.get('/service-info', serviceInfoSchema),
  exportDownload: () => http.downloadOf('/account/export'),
  remove: () => http.delete('/account'),
});
