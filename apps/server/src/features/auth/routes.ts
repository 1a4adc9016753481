import { codeCheckSchema, codeRequestSchema, sessionSchema } from '@evenhand/api';
import { requireSession } from '../../http/require-session';
import { createRouter, jsonBody, jsonReply } from '../../http/router';
import type { Services } from '../../services';
import { sendCode } from './send-code';
import { endSession } from './sessions';
import { verifyCode } from './verify-code';

export const authRoutes = (services: Services) =>
  createRouter()
    .openapi(
      {
        method: 'post',
        path: '/auth/request-code',
        security: [],
        request: { body: jsonBody(codeRequestSchema) },
        responses: { 204: { description: 'The code was mailed' } },
      },
      async (c) => {
        await sendCode(services, { ...c.req.valid('json'), address: services.addressOf(c) });
        return c.body(null, 204);
      },
    )
    .openapi(
      {
        method: 'post',
        path: '/auth/verify',
        security: [],
        request: { body: jsonBody(codeCheckSchema) },
        responses: { 200: jsonReply(sessionSchema, 'A session token') },
      },
      async (c) => c.json(await verifyCode(services, c.req.valid('json'))),
    )
    .openapi(
      {
        method: 'post',
        path: '/auth/sign-out',
        middleware: requireSession(services),
        responses: { 204: { description: 'This session has ended' } },
      },
      async (c) => {
        await endSession(services.db, c.var.tokenHash);
        return c.body(null, 204);
      },
    );
