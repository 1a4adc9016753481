import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { readSettings } from './settings';

const EXAMPLE = parseEnv(readFileSync(new URL('../.env.example', import.meta.url), 'utf8'));
const KEY = `2027:${Buffer.alloc(32, 'k').toString('base64')}`;
const COMPLETE = { ...EXAMPLE, ENCRYPTION_KEYS: KEY, BILLING_SECRET: 's'.repeat(32) };

test('the example lacks only its secrets, and turns no optional service on', () => {
  expect(() => readSettings(EXAMPLE)).toThrow(
    ': ENCRYPTION_KEYS is not set; BILLING_SECRET is not set.',
  );
  expect(readSettings(COMPLETE)).toMatchObject({
    ROLE: 'both',
    HOST: '127.0.0.1',
    languageModel: null,
  });
});

test.each([
  ['DATABASE_URL', 'localhost'],
  ['ENCRYPTION_KEYS', '2027:too-short'],
  ['ENCRYPTION_KEYS', `${KEY},${KEY}`],
  ['SMTP_URL', 'mail.example.com:587'],
  ['MAIL_FROM', 'Evenhand'],
  ['BILLING_SECRET', 'hunter2'],
  ['PORT', '70000'],
  ['PRO_MONTHLY_CENTS', '9.99'],
  ['LOG_LEVEL', 'loud'],
  ['PUSH_RELAY_URL', 'relay.example.com'],
])('%s=%s is refused by name, without repeating the value', (name, value) => {
  const read = () => readSettings({ ...COMPLETE, [name]: value });
  expect(read).toThrow(new RegExp(`^Check the settings: ${name} (must|repeats) `));
  expect(read).not.toThrow(value);
});

test.each([{ AI_MODEL: 'reader' }, { AI_BASE_URL: 'https://ai.example.com/v1' }])(
  'half a language model, %j, is refused',
  (half) => expect(() => readSettings({ ...COMPLETE, ...half })).toThrow('Set both'),
);
