import { z } from 'zod';
import type { Deadline } from './deadlines';
import { idSchema, instantSchema, textSchema } from './values';

export const reminderSchema = z.object({
  /** The same on the phone and the server, so that the two notifications alert once. */
  id: z.string(),
  deadlineId: idSchema,
  caseId: idSchema,
  at: instantSchema,
  title: z.string(),
  body: z.string(),
});

export const MOST_HELD_REMINDERS = 500;

export const pushRegistrationSchema = z.object({
  pushToken: textSchema(4_096).min(1).nullable(),
  /** Reminders that this phone has scheduled itself. The server's push for those is silent. */
  heldReminders: z.array(textSchema(100)).max(MOST_HELD_REMINDERS).default([]),
});

export type Reminder = z.infer<typeof reminderSchema>;
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

const SUBJECTS = {
  answer_due: 'Your answer is due',
  hearing: 'Your hearing is',
  filing: 'A filing is due',
  other: 'You have a deadline',
};

export const REMINDER_WAITS = { 10_080: '7 days', 1_440: '1 day', 120: '2 hours' };

export const reminderTitleOf = (kind: Deadline['kind'], wait: string): string =>
  `${SUBJECTS[kind]} in ${wait}`;

export const reminderTimeOf = (dueAt: string, offset: number): Date =>
  new Date(Date.parse(dueAt) - offset * 60_000);

/** The reminders still to come. They show on a lock screen, so they name no party or amount. */
export const remindersOf = (deadline: Deadline, now: Date): Reminder[] =>
  [...new Set(deadline.done ? [] : deadline.reminderOffsets)]
    .map((offset) => ({ offset, at: reminderTimeOf(deadline.dueAt, offset) }))
    .filter(({ at }) => at > now)
    .map(({ offset, at }) => ({
      id: `${deadline.id}:${at.toISOString()}`,
      deadlineId: deadline.id,
      caseId: deadline.caseId,
      at: at.toISOString(),
      title: reminderTitleOf(deadline.kind, REMINDER_WAITS[offset]),
      body: 'Open Evenhand to see what to do next.',
    }));
