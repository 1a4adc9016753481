import { createLog } from '@evenhand/server/adapters/log';
import { connectDatabase, inTransaction } from '@evenhand/server/db/connect';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from './databases';
import { startDatabaseRelay } from './testing/relay';

test('a transaction that loses the database as it begins gives its place in the pool back', async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  const relay = await startDatabaseRelay(database.url);
  onTestFinished(relay.stop);
  const db = connectDatabase(relay.url, createLog('silent'));
  await db.$client.query('select 1');

  relay.cut();
  await expect(inTransaction(db, async () => {})).rejects.toThrow('begin');
  expect(db.$client.totalCount).toBe(0);
});
