import { type Deadline, remindersOf } from '@evenhand/api';
import { eq, type SQL } from 'drizzle-orm';
import type { Vault } from '../../adapters/vault';
import { type CaseScope, found, inScope, isOwned, type Owned } from '../../db/ownership';
import { preparedQuery, type Slots } from '../../db/prepared-query';
import { deadlines, reminders } from '../../db/schema/cases';
import type { Services } from '../../services';

const toDeadline = (vault: Vault, { id, content }: typeof deadlines.$inferSelect): Deadline => ({
  id,
  ...vault.open(content),
});

export const getDeadline = async ({ db, vault }: Services, record: Owned) =>
  toDeadline(vault, found(await db.select().from(deadlines).where(isOwned(deadlines, record))));

const selectDeadlines = preparedQuery((db, scope: Slots<CaseScope>) =>
  db.select().from(deadlines).where(inScope(deadlines, scope)),
);

export const listDeadlines = async ({ db, vault }: Services, scope: CaseScope) =>
  (await selectDeadlines(db, scope))
    .map((row) => toDeadline(vault, row))
    .sort((a, b) => Date.parse(a.dueAt) - Date.parse(b.dueAt));

export const findPendingReminders = async ({ db, vault }: Services, where?: SQL) => {
  const rows = await db
    .select({ id: reminders.id, reached: reminders.reached, row: deadlines })
    .from(reminders)
    .innerJoin(deadlines, eq(deadlines.id, reminders.deadlineId))
    .where(where)
    .orderBy(reminders.at);
  return rows.flatMap(({ id, reached, row }) => {
    const deadline = toDeadline(vault, row);
    return remindersOf(deadline, new Date(0))
      .filter((reminder) => reminder.id === id)
      .map((reminder) => ({ reminder, deadline, reached, userId: row.userId }));
  });
};

export const listReminders = async (services: Services, scope: CaseScope) =>
  (await findPendingReminders(services, inScope(deadlines, scope))).map(({ reminder }) => reminder);
