import * as api from '@evenhand/api';
import { createApp } from '@evenhand/server/app';
import { jsonReply } from '@evenhand/server/http/router';
import type { Services } from '@evenhand/server/services';
import { z } from 'zod';

export const OPENAPI_FILE = new URL('../../../docs/openapi.json', import.meta.url);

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

export const describeApi = () => {
  nameSharedSchemas();
  // Declaring the routes calls no service.
  const app = createApp({ billing: {} } as Services);
  const registry = app.openAPIRegistry;
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  for (const definition of registry.definitions) {
    if (definition.type !== 'route') continue;
    definition.route.tags = definition.route.path.split('/').slice(1, 2);
    definition.route.responses.default = jsonReply(api.errorBodySchema, 'An error');
  }
  return app.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Evenhand API', version: '1.0.0' },
    security: [{ session: [] }],
  });
};
