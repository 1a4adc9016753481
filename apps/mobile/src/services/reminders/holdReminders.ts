import { remindersOf, type Deadline, type Reminder } from '@evenhand/api';
import { takeTurns } from '../../utils/takeTurns';
import type { PushGateway } from '../pushGateway';

const inTurn = takeTurns();

const soonestFirst = (a: Reminder, b: Reminder) => a.at.localeCompare(b.at);

const isAmong = (reminders: Reminder[], { id, title }: Reminder) =>
  reminders.some((other) => other.id === id && other.title === title);

/** The reminders whose time has come while their deadline is still ahead, oldest first. */
export const arrivedRemindersOf = (deadline: Deadline, now: Date): Reminder[] =>
  remindersOf(deadline, new Date(0))
    .filter(({ at }) => new Date(at) <= now && now < new Date(deadline.dueAt))
    .sort(soonestFirst);

/**
 * Makes the phone's notifications match these deadlines. Returns the IDs of the reminders that the
 * server need not sound: those held here, and those just shown, whose push may be running late.
 */
export const holdReminders = (push: PushGateway, deadlines: Deadline[], now = new Date()) =>
  inTurn(async () => {
    const coming = deadlines
      .flatMap((deadline) => remindersOf(deadline, now))
      .sort(soonestFirst)
      .slice(0, push.capacity);
    const arrived = deadlines.flatMap((deadline) => arrivedRemindersOf(deadline, now).slice(-1));
    const wanted = [...coming, ...arrived];

    const held = await push.listScheduled();
    const outdated = new Set(
      held.filter((one) => !isAmong(wanted, one)).map((one) => one.deadlineId),
    );
    for (const deadlineId of outdated) await push.cancel(deadlineId);

    const missing = coming.filter((one) => outdated.has(one.deadlineId) || !isAmong(held, one));
    for (const { deadlineId, at, ...content } of missing)
      await push.schedule(deadlineId, at, content);

    return wanted.map(({ id }) => id);
  });
