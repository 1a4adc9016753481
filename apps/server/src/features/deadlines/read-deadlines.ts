import { type Deadline, remindersOf } from '@evenhand/api';
import { eq, type SQL } from 'drizzle-orm';
import { type CaseScope, found, inScope, isOwned, type Owned } from '../../db/ownership';
import { deadlines, reminders } from '../../db/schema/cases';
import type { Services } from '../../services';

const findDeadlines = async ({ db, vault }: Services, where?: SQL): Promise<Deadline[]> => {
  const rows = await db.select().from(deadlines).where(where);
  return rows
    .map(({ id, content }) => ({ id, ...vault.open(content) }))
    .sort((a, b) => Date.parse(a.dueAt) - Date.parse(b.dueAt));
};

export const getDeadline = async (services: Services, record: Owned) =>
  found(await findDeadlines(services, isOwned(deadlines, record)));

export const listDeadlines = (services: Services, scope: CaseScope) =>
  findDeadlines(services, inScope(deadlines, scope));

export const findPendingReminders = async ({ db, vault }: Services, where?: SQL) => {
  const rows = await db
    .select({ id: reminders.id, reached: reminders.reached, row: deadlines })
    .from(reminders)
    .innerJoin(deadlines, eq(deadlines.id, reminders.deadlineId))
    .where(where)
    .orderBy(reminders.at);
  return rows.flatMap(({ id, reached, row }) => {
    const deadline = { id: row.id, ...vault.open(row.content) };
    return remindersOf(deadline, new Date(0))
      .filter((reminder) => reminder.id === id)
      .map((reminder) => ({ reminder, deadline, reached, userId: row.userId }));
  });
};

export const listReminders = async (services: Services, scope: CaseScope) =>
  (await findPendingReminders(services, inScope(deadlines, scope))).map(({ reminder }) => reminder);
