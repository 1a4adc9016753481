import type { Reminder } from '@evenhand/api';

/** The token for the server's pushes, and the phone's own notifications. */
export type PushGateway = {
  /** The most reminders that the phone may be given at once. */
  capacity: number;
  isAllowed: () => Promise<boolean>;
  askPermission: () => Promise<boolean>;
  /** Only on phones that show reminders late unless the user allows exact times. */
  askForExactTimes?: () => Promise<void>;
  /** Rejects, or waits, while the platform's push service cannot be reached. */
  register: () => Promise<string>;
  /** A time that has passed is skipped. */
  schedule: (
    deadlineId: string,
    at: string,
    content: Omit<Reminder, 'deadlineId' | 'at'>,
  ) => Promise<void>;
  cancel: (deadlineId: string) => Promise<void>;
  listScheduled: () => Promise<Reminder[]>;
  /** Reports each tap on a reminder, the one that opened the app included. */
  watchTaps: (onTap: (caseId: string) => void) => () => void;
};
