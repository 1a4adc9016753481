import { chatMessageSchema, LIMITS, type ChatRequest, type PageQuery } from '@evenhand/api';
import type { Http } from './http';

export const createChatApi = (http: Http) => ({
  ask: (request: ChatRequest) =>
    http.post('/chat', chatMessageSchema, request, { timeout: LIMITS.chatAnswerMs * 1.2 }),
  list: (params: PageQuery) => http.get('/chat', chatMessageSchema.array(), { params }),
  clear: (caseId?: string) => http.delete('/chat', { params: { caseId } }),
});
