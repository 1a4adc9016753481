import {
  documentSchema,
  templateSchema,
  type Answers,
  type DocumentRequest,
  type StateCode,
} from '@evenhand/api';
import type { Http } from './http';

const pricesSchema = templateSchema.pick({ code: true, free: true }).array();

export const createDocumentsApi = (http: Http) => ({
  list: () => http.get('/documents', documentSchema.array()),
  listPrices: (state: StateCode) => http.get('/templates', pricesSchema, { params: { state } }),
  readPdf: (id: string) => http.getBytes(`/documents/${id}/pdf`),
  generate: (request: DocumentRequest) => http.post('/documents', documentSchema, request),
  regenerate: (id: string, answers?: Answers) =>
    http.post(`/documents/${id}/regenerate`, documentSchema, { answers }),
  remove: (id: string) => http.delete(`/documents/${id}`),
});
