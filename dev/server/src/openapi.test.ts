import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { describeApi, OPENAPI_FILE } from './openapi';

test('docs/openapi.json is current', () => {
  const written = JSON.parse(readFileSync(OPENAPI_FILE, 'utf8'));
  expect(written, 'Run `npm run docs:api`').toEqual(describeApi());
});
