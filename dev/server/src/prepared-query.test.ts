import { inTransaction } from '@evenhand/server/db/connect';
import { inScope } from '@evenhand/server/db/ownership';
import { preparedQuery } from '@evenhand/server/db/prepared-query';
import { prepEntries } from '@evenhand/server/db/schema/cases';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer } from './testing/test-server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const entriesIn = (db, scope) =>
  db.select({ id: prepEntries.id }).from(prepEntries).where(inScope(prepEntries, scope));

const addEntry = async (user) => {
  const caseId = await user.saveCase();
  return { caseId, id: await user.savePrepEntry({ caseId, text: 'Bring the lease' }) };
};

test('is built once for each set of given values, and never answers with earlier ones', async () => {
  const { db } = server.services;
  const [ana, ben] = [await server.newUser(), await server.newUser()];
  const [first, , bens] = [await addEntry(ana), await addEntry(ana), await addEntry(ben)];
  const build = vi.fn(entriesIn);
  const select = preparedQuery(build);

  expect(await select(db, { userId: ana.id })).toHaveLength(2);
  expect(await select(db, { userId: ana.id, caseId: first.caseId })).toEqual([{ id: first.id }]);
  expect(await select(db, { userId: ben.id, caseId: first.caseId })).toEqual([]);
  expect(await select(db, { userId: ben.id, caseId: undefined })).toEqual([{ id: bens.id }]);
  expect(build).toHaveBeenCalledTimes(2);
});

test('runs inside the transaction that it is given', async () => {
  const { db } = server.services;
  const user = await server.newUser();
  const { id } = await addEntry(user);
  const select = preparedQuery(entriesIn);

  const seen = await inTransaction(db, async (tx) => {
    await tx.delete(prepEntries);
    return [await select(db, { userId: user.id }), await select(tx, { userId: user.id })];
  });
  expect(seen).toEqual([[{ id }], []]);
});
