import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { describeApi, OPENAPI_FILE } from './openapi';

const written = readFileSync(OPENAPI_FILE, 'utf8');

test('docs/openapi.json is current', () => {
  expect(JSON.parse(written), 'Run `npm run docs:api`').toEqual(describeApi());
});

test('its references and its components match', () => {
  const referenced = [...written.matchAll(/"\$ref": "(.+)"/g)].map(([, target]) => target);
  const defined = Object.keys(JSON.parse(written).components.schemas);
  expect(new Set(referenced)).toEqual(new Set(defined.map((id) => `#/components/schemas/${id}`)));
});
