import { deadlineInputSchema, REMINDER_OFFSETS, timeSchema, type Deadline } from '@evenhand/api';
import { CLERK_HOUR, fromCourtTime, toCourtTime } from '@evenhand/law';
import { isSameMinute } from 'date-fns';
import { z } from 'zod';
import { typedDaySchema } from './courtDates';

/** On the court's clock. */
export const dueSchema = z.object({
  day: z.string('Choose a date').pipe(typedDaySchema),
  time: z.string('Choose a time').pipe(timeSchema),
});

export const deadlineFormSchema = deadlineInputSchema
  .pick({ title: true, kind: true, reminderOffsets: true, done: true })
  .extend({ ...dueSchema.shape, inCalendar: z.boolean() });

export const toDeadlineForm = (start: Partial<Deadline>, zone: string) => ({
  title: start.title ?? '',
  kind: start.kind ?? 'other',
  reminderOffsets: start.reminderOffsets ?? [...REMINDER_OFFSETS],
  done: start.done ?? false,
  ...(start.dueAt ? toCourtTime(start.dueAt, zone) : { time: CLERK_HOUR }),
});

/** A date that the user has changed is theirs: no longer our estimate, and no longer ours to move. */
export const toDue = (
  start: Partial<Deadline>,
  { day, time }: z.output<typeof dueSchema>,
  zone: string,
) => {
  const dueAt = fromCourtTime(day, time, zone);
  const isKept = start.dueAt !== undefined && isSameMinute(dueAt, start.dueAt);
  return {
    dueAt,
    estimate: isKept && Boolean(start.estimate),
    followsCase: isKept && Boolean(start.followsCase),
  };
};
