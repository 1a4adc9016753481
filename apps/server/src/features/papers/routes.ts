import { pagesSchema, paperSchema } from '@evenhand/api';
import { createRouter, jsonReply } from '../../http/router';
import { jsonOrFilesBody, readSource } from '../../http/upload';
import type { Services } from '../../services';
import { identifyPaper } from './identify-paper';

export const paperRoutes = (services: Services) =>
  createRouter().openapi(
    {
      method: 'post',
      path: '/papers',
      request: { body: jsonOrFilesBody(pagesSchema) },
      responses: { 200: jsonReply(paperSchema, 'What the paper is and says. Nothing is stored.') },
    },
    async (c) => {
      const { source } = await readSource(c);
      return c.json(await identifyPaper(services, c.var.userId, source));
    },
  );
