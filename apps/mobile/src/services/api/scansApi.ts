import {
  contractTextSchema,
  LIMITS,
  revisionSchema,
  scanSchema,
  scanSummarySchema,
  type PageQuery,
  type ScanChange,
  type ViewpointChoice,
} from '@evenhand/api';
import type { Capture } from '../capture';
import type { Http } from './http';
import { sendPagesTo } from './sendPages';

export const createScansApi = (http: Http, capture: Capture) => ({
  start: sendPagesTo('/scans', scanSchema.pick({ id: true }), http, capture),
  list: (params: PageQuery) => http.get('/scans', scanSummarySchema.array(), { params }),
  read: (id: string) => http.get(`/scans/${id}`, scanSchema),
  readText: (id: string) => http.get(`/scans/${id}/text`, contractTextSchema),
  readRevision: (id: string) => http.get(`/scans/${id}/revision`, revisionSchema),
  change: (id: string, change: ScanChange) => http.patch(`/scans/${id}`, scanSchema, change),
  // The reply waits for a whole new review.
  correctViewpoint: (id: string, choice: ViewpointChoice) =>
    http.put(`/scans/${id}/viewpoint`, scanSchema, choice, { timeout: LIMITS.scanStepMs * 1.5 }),
  retry: (id: string) => http.post(`/scans/${id}/retry`, scanSchema),
  remove: (id: string) => http.delete(`/scans/${id}`),
});
