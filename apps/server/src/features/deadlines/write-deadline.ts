import type { DeadlineInput } from '@evenhand/api';
import { isOwned, type Owned, withUserLock } from '../../db/ownership';
import { deadlines } from '../../db/schema/cases';
import { applyEdit, deleteForGood, type Edit } from '../../db/synced-records';
import type { Services } from '../../services';
import { getDeadline } from './read-deadlines';
import { cancelReminders, scheduleReminders } from './schedule-reminders';

export const saveDeadline = async (services: Services, edit: Edit<DeadlineInput>) => {
  const { db, vault } = services;
  await withUserLock(db, edit.userId, async (tx) => {
    const wasApplied = await applyEdit({ tx, vault }, deadlines, edit);
    if (wasApplied) await scheduleReminders(tx, { id: edit.id, ...edit.input });
  });
  return getDeadline(services, edit);
};

export const deleteDeadline = ({ db }: Services, record: Owned) =>
  withUserLock(db, record.userId, async (tx) => {
    await cancelReminders(tx, isOwned(deadlines, record));
    await deleteForGood(tx, deadlines, record);
  });
