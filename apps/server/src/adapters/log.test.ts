import { expect, test } from 'vitest';
import { createLog } from './log';

const logged = (error) => {
  let line;
  createLog('info', { write: (written) => (line = written) }).error({ error }, 'failed');
  return line;
};

test("an error's type, code and frames are logged, and nothing that it or its cause quotes", () => {
  const cause = Object.assign(new TypeError('Zanzibar\n    at Zanzibar'), {
    code: '23514',
    detail: 'Zanzibar',
  });
  const line = logged(new Error('Failed query: Zanzibar', { cause }));
  expect(JSON.parse(line).error.cause).toMatchObject({ type: 'TypeError', code: '23514' });
  expect(line).toContain('log.test.ts');
  expect(line + logged('Zanzibar')).not.toContain('Zanzibar');
});
