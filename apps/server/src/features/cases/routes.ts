import { caseInputSchema, caseSchema } from '@evenhand/api';
import { deleteRoute, idParams, recordOf } from '../../http/record-routes';
import { createRouter, jsonBody, jsonReply } from '../../http/router';
import type { Services } from '../../services';
import { deleteCase } from './delete-case';
import { getCase, listCases } from './read-cases';
import { saveCase } from './save-case';

export const caseRoutes = (services: Services) =>
  createRouter()
    .openapi(
      {
        method: 'get',
        path: '/cases',
        responses: { 200: jsonReply(caseSchema.array(), 'Every case, newest first') },
      },
      async (c) => c.json(await listCases(services, c.var.userId)),
    )
    .openapi(
      {
        method: 'get',
        path: '/cases/{id}',
        request: { params: idParams },
        responses: { 200: jsonReply(caseSchema, 'The case') },
      },
      async (c) => c.json(await getCase(services, recordOf(c))),
    )
    .openapi(
      {
        method: 'put',
        path: '/cases/{id}',
        request: { params: idParams, body: jsonBody(caseInputSchema) },
        responses: { 200: jsonReply(caseSchema, 'The case as the last write left it') },
      },
      async (c) => c.json(await saveCase(services, { ...recordOf(c), input: c.req.valid('json') })),
    )
    .route(
      '/',
      deleteRoute('/cases/{id}', 'The case and all in it are deleted', (record) =>
        deleteCase(services, record),
      ),
    );
