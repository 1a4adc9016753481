import {
  caseQuerySchema,
  documentChangeSchema,
  documentRequestSchema,
  documentSchema,
  regenerationSchema,
  stateSchema,
  templateSchema,
} from '@evenhand/api';
import { listTemplates } from '@evenhand/law';
import { z } from 'zod';
import { deleteRoute, idParams, recordOf } from '../../http/record-routes';
import { createRouter, jsonBody, jsonReply } from '../../http/router';
import type { Services } from '../../services';
import { deleteDocument, markDocument } from './change-document';
import { generateDocument, regenerateDocument } from './generate-document';
import { getDocument, getPdf, listDocuments } from './read-documents';

const request = { params: idParams };

export const documentRoutes = (services: Services) =>
  createRouter()
    .openapi(
      {
        method: 'get',
        path: '/templates',
        request: { query: z.object({ state: stateSchema }) },
        responses: {
          200: jsonReply(templateSchema.array(), 'Every template, and whether the state has it'),
        },
      },
      (c) =>
        c.json(
          listTemplates({ type: 'other', ...c.req.valid('query') }, [
            ...services.courtForms.keys(),
          ]),
        ),
    )
    .openapi(
      {
        method: 'post',
        path: '/documents',
        request: { body: jsonBody(documentRequestSchema) },
        responses: { 200: jsonReply(documentSchema, 'The draft or final. Safe to repeat') },
      },
      async (c) =>
        c.json(await generateDocument(services, { ...c.req.valid('json'), userId: c.var.userId })),
    )
    .openapi(
      {
        method: 'get',
        path: '/documents',
        request: { query: caseQuerySchema },
        responses: { 200: jsonReply(documentSchema.array(), 'Documents, newest first') },
      },
      async (c) => c.json(await listDocuments(services, { ...c.var, ...c.req.valid('query') })),
    )
    .openapi(
      {
        method: 'get',
        path: '/documents/{id}',
        request,
        responses: { 200: jsonReply(documentSchema, 'The document') },
      },
      async (c) => c.json(await getDocument(services, recordOf(c))),
    )
    .openapi(
      {
        method: 'patch',
        path: '/documents/{id}',
        request: { ...request, body: jsonBody(documentChangeSchema) },
        responses: { 200: jsonReply(documentSchema, 'Marked as filed, or as not filed') },
      },
      async (c) => c.json(await markDocument(services, recordOf(c), c.req.valid('json'))),
    )
    .openapi(
      {
        method: 'post',
        path: '/documents/{id}/regenerate',
        request: { ...request, body: { ...jsonBody(regenerationSchema), required: false } },
        responses: {
          200: jsonReply(documentSchema, 'Made again with its own version, at no charge'),
        },
      },
      async (c) =>
        c.json(await regenerateDocument(services, recordOf(c), c.req.valid('json').answers)),
    )
    .openapi(
      {
        method: 'get',
        path: '/documents/{id}/pdf',
        request,
        responses: { 200: { description: 'The PDF' } },
      },
      async (c) =>
        c.body(new Uint8Array(await getPdf(services, recordOf(c))), 200, {
          'Content-Type': 'application/pdf',
        }),
    )
    .route(
      '/',
      deleteRoute('/documents/{id}', 'The document and its PDF are deleted', (record) =>
        deleteDocument(services, record),
      ),
    );
