import {
  caseQuerySchema,
  chatMessageSchema,
  chatRequestSchema,
  pageQuerySchema,
} from '@evenhand/api';
import { createRouter, jsonBody, jsonReply } from '../../http/router';
import type { Services } from '../../services';
import { answerQuestion } from './answer-question';
import { clearThread, listMessages } from './threads';

export const chatRoutes = (services: Services) =>
  createRouter()
    .openapi(
      {
        method: 'post',
        path: '/chat',
        request: { body: jsonBody(chatRequestSchema) },
        responses: { 200: jsonReply(chatMessageSchema, "The assistant's answer") },
      },
      async (c) => c.json(await answerQuestion(services, c.var.userId, c.req.valid('json'))),
    )
    .openapi(
      {
        method: 'get',
        path: '/chat',
        request: { query: pageQuerySchema },
        responses: {
          200: jsonReply(
            chatMessageSchema.array(),
            "A case's thread, or the general one, newest first",
          ),
        },
      },
      async (c) => c.json(await listMessages(services, { ...c.var, ...c.req.valid('query') })),
    )
    .openapi(
      {
        method: 'delete',
        path: '/chat',
        request: { query: caseQuerySchema },
        responses: { 204: { description: 'That one thread is emptied' } },
      },
      async (c) => {
        await clearThread(services, { ...c.var, ...c.req.valid('query') });
        return c.body(null, 204);
      },
    );
