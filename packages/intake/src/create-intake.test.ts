import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createIntake } from './create-intake';

test('reads a PDF', async () => {
  const intake = createIntake();
  const pages = await intake.read([
    readFileSync(new URL('../fixtures/clean.pdf', import.meta.url)),
  ]);
  expect(pages).toHaveLength(3);
  await intake.close();
}, 30_000);
