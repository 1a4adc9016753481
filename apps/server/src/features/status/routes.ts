import { serviceInfoSchema } from '@evenhand/api';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { createRouter, jsonReply } from '../../http/router';
import type { Services } from '../../services';

export const statusRoutes = ({ db, languageModel }: Services) =>
  createRouter()
    .openapi(
      {
        method: 'get',
        path: '/health',
        security: [],
        responses: { 200: jsonReply(z.object({ ready: z.boolean() }), 'The database answers') },
      },
      async (c) => {
        await db.execute(sql`select 1`);
        return c.json({ ready: true });
      },
    )
    .openapi(
      {
        method: 'get',
        path: '/service-info',
        security: [],
        responses: { 200: jsonReply(serviceInfoSchema, 'Where text is sent') },
      },
      (c) => c.json({ usesLanguageModel: languageModel !== null }),
    );
