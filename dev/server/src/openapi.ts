import * as api from '@evenhand/api';
import { createLog } from '@evenhand/server/adapters/log';
import { createApp } from '@evenhand/server/app';
import { connectDatabase } from '@evenhand/server/db/connect';
import { jsonReply } from '@evenhand/server/http/router';
import type { Services } from '@evenhand/server/services';
import { z } from 'zod';

export const OPENAPI_FILE = new URL('../../../docs/openapi.json', import.meta.url);

const SECURITY_SCHEMES = { session: { type: 'http', scheme: 'bearer' } };

/** `caseInputSchema` becomes the component `CaseInput`. */
const nameSharedSchemas = () => {
  for (const [name, schema] of Object.entries(api)) {
    const id = name.charAt(0).toUpperCase() + name.slice(1).replace(/Schema$/, '');
    if (schema instanceof z.ZodObject || schema instanceof z.ZodEnum) {
      z.globalRegistry.add(schema, { id });
    }
  }
  z.globalRegistry.add(api.stateSchema, { id: 'State', enum: api.STATE_CODES });
};

/** By Zod itself: the route generator keeps only a literal's first value, and misplaces null. */
const describeSchemas = (ids: string[]) => {
  const { schemas } = z.toJSONSchema(z.globalRegistry, {
    io: 'input',
    uri: (id) => `#/components/schemas/${id}`,
    override: ({ jsonSchema }) => {
      if (jsonSchema.format) delete jsonSchema.pattern;
      if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
      if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
    },
  });
  return Object.fromEntries(
    ids.toSorted().map((name) => {
      const { $schema, $id, id, ...schema } = schemas[name] ?? {};
      return [name, schema];
    }),
  );
};

export const describeApi = () => {
  nameSharedSchemas();
  // Declaring the routes builds queries but sends none, so this pool never connects.
  const db = connectDatabase('', createLog('silent'));
  const app = createApp({ db, billing: {} } as Services);
  for (const definition of app.openAPIRegistry.definitions) {
    if (definition.type !== 'route') continue;
    definition.route.tags = definition.route.path.split('/').slice(1, 2);
    definition.route.responses.default = jsonReply(api.errorBodySchema, 'An error');
  }
  const { components, webhooks, ...document } = app.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Evenhand API', version: '1.0.0' },
    security: [{ session: [] }],
  });
  const schemas = describeSchemas(Object.keys(components?.schemas ?? {}));
  return { ...document, components: { securitySchemes: SECURITY_SCHEMES, schemas } };
};
