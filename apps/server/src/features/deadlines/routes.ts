import {
  caseQuerySchema,
  deadlineInputSchema,
  deadlineSchema,
  reminderSchema,
} from '@evenhand/api';
import { deleteRoute, idParams, recordOf } from '../../http/record-routes';
import { createRouter, jsonBody, jsonReply } from '../../http/router';
import type { Services } from '../../services';
import { listDeadlines, listReminders } from './read-deadlines';
import { deleteDeadline, saveDeadline } from './write-deadline';

export const deadlineRoutes = (services: Services) =>
  createRouter()
    .openapi(
      {
        method: 'get',
        path: '/deadlines',
        request: { query: caseQuerySchema },
        responses: { 200: jsonReply(deadlineSchema.array(), 'Deadlines, soonest first') },
      },
      async (c) => c.json(await listDeadlines(services, { ...c.var, ...c.req.valid('query') })),
    )
    .openapi(
      {
        method: 'put',
        path: '/deadlines/{id}',
        request: { params: idParams, body: jsonBody(deadlineInputSchema) },
        responses: { 200: jsonReply(deadlineSchema, 'The deadline as the last write left it') },
      },
      async (c) =>
        c.json(await saveDeadline(services, { ...recordOf(c), input: c.req.valid('json') })),
    )
    .openapi(
      {
        method: 'get',
        path: '/reminders',
        request: { query: caseQuerySchema },
        responses: { 200: jsonReply(reminderSchema.array(), 'The pushes still to be sent') },
      },
      async (c) => c.json(await listReminders(services, { ...c.var, ...c.req.valid('query') })),
    )
    .route(
      '/',
      deleteRoute('/deadlines/{id}', 'The deadline and its reminders are deleted', (record) =>
        deleteDeadline(services, record),
      ),
    );
