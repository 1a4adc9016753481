import {
  contractTextSchema,
  pageQuerySchema,
  revisionSchema,
  scanChangeSchema,
  scanOptionsSchema,
  scanSchema,
  scanSummarySchema,
  textScanSchema,
  viewpointChoiceSchema,
} from '@evenhand/api';
import { deleteRoute, idParams, recordOf } from '../../http/record-routes';
import { createRouter, jsonBody, jsonReply } from '../../http/router';
import { jsonOrFilesBody, readSource } from '../../http/upload';
import type { Services } from '../../services';
import { changeScan } from './change-scan';
import { correctViewpoint } from './correct-viewpoint';
import { createScan } from './create-scan';
import { deleteScan } from './delete-scan';
import { getRevision } from './get-revision';
import { getContractText, getScan, listScans } from './read-scans';
import { retryScan } from './retry-scan';

const request = { params: idParams };

export const scanRoutes = (services: Services) =>
  createRouter()
    .openapi(
      {
        method: 'post',
        path: '/scans',
        request: { body: jsonOrFilesBody(textScanSchema) },
        responses: { 202: jsonReply(scanSchema.pick({ id: true }), 'The review has begun') },
      },
      async (c) => {
        const { source, fields } = await readSource(c);
        const options = scanOptionsSchema.parse(fields);
        return c.json(await createScan(services, { userId: c.var.userId, source, options }), 202);
      },
    )
    .openapi(
      {
        method: 'get',
        path: '/scans',
        request: { query: pageQuerySchema },
        responses: { 200: jsonReply(scanSummarySchema.array(), 'A page of scans, newest first') },
      },
      async (c) => c.json(await listScans(services, { ...c.var, ...c.req.valid('query') })),
    )
    .openapi(
      {
        method: 'get',
        path: '/scans/{id}',
        request,
        responses: { 200: jsonReply(scanSchema, 'Status, score and flags') },
      },
      async (c) => c.json(await getScan(services, recordOf(c))),
    )
    .openapi(
      {
        method: 'patch',
        path: '/scans/{id}',
        request: { ...request, body: jsonBody(scanChangeSchema) },
        responses: { 200: jsonReply(scanSchema, 'The renamed or moved scan') },
      },
      async (c) => c.json(await changeScan(services, recordOf(c), c.req.valid('json'))),
    )
    .openapi(
      {
        method: 'get',
        path: '/scans/{id}/text',
        request,
        responses: { 200: jsonReply(contractTextSchema, 'The text that flags point into') },
      },
      async (c) => c.json(await getContractText(services, recordOf(c))),
    )
    .openapi(
      {
        method: 'get',
        path: '/scans/{id}/revision',
        request,
        responses: { 200: jsonReply(revisionSchema, 'What changed since the earlier version') },
      },
      async (c) => c.json(await getRevision(services, recordOf(c))),
    )
    .openapi(
      {
        method: 'post',
        path: '/scans/{id}/retry',
        request,
        responses: { 202: jsonReply(scanSchema, 'The review has begun again') },
      },
      async (c) => c.json(await retryScan(services, recordOf(c)), 202),
    )
    .openapi(
      {
        method: 'put',
        path: '/scans/{id}/viewpoint',
        request: { ...request, body: jsonBody(viewpointChoiceSchema) },
        responses: { 200: jsonReply(scanSchema, 'The review from that side, at no charge') },
      },
      async (c) => c.json(await correctViewpoint(services, recordOf(c), c.req.valid('json'))),
    )
    .route(
      '/',
      deleteRoute('/scans/{id}', 'The scan and its files are deleted', (record) =>
        deleteScan(services, record),
      ),
    );
