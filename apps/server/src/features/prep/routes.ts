import {
  caseQuerySchema,
  prepEntryInputSchema,
  prepEntrySchema,
  prepPackSchema,
} from '@evenhand/api';
import { deleteRoute, idParams, recordOf } from '../../http/record-routes';
import { createRouter, jsonBody, jsonReply } from '../../http/router';
import type { Services } from '../../services';
import { getCase } from '../cases/read-cases';
import { getPrepPack } from './get-prep-pack';
import { deletePrepEntry, listPrepEntries, savePrepEntry } from './prep-entries';

export const prepRoutes = (services: Services) =>
  createRouter()
    .openapi(
      {
        method: 'get',
        path: '/cases/{id}/prep-pack',
        request: { params: idParams },
        responses: { 200: jsonReply(prepPackSchema, "The pack, made from the case's facts today") },
      },
      async (c) => {
        const facts = await getCase(services, recordOf(c));
        return c.json(await getPrepPack(services, c.var.userId, facts));
      },
    )
    .openapi(
      {
        method: 'put',
        path: '/prep-entries/{id}',
        request: { params: idParams, body: jsonBody(prepEntryInputSchema) },
        responses: { 200: jsonReply(prepEntrySchema, 'The entry as the last write left it') },
      },
      async (c) =>
        c.json(await savePrepEntry(services, { ...recordOf(c), input: c.req.valid('json') })),
    )
    .openapi(
      {
        method: 'get',
        path: '/prep-entries',
        request: { query: caseQuerySchema },
        responses: {
          200: jsonReply(prepEntrySchema.array(), 'Ticks, own items, exhibits and outline lines'),
        },
      },
      async (c) => c.json(await listPrepEntries(services, { ...c.var, ...c.req.valid('query') })),
    )
    .route(
      '/',
      deleteRoute('/prep-entries/{id}', 'The entry is deleted', (record) =>
        deletePrepEntry(services, record),
      ),
    );
