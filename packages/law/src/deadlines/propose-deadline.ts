import type { ProposedDeadline } from '@evenhand/api';
import { fromCourtTime, toCourtTime } from '../calendar/court-time';

/** Stands in where no hour is set, so that reminders come while the clerk is open. */
export const CLERK_HOUR = '16:00';

/** A hearing always has an hour. Until we know it, an afternoon reminder could come too late. */
const EARLIEST_HEARING_HOUR = '08:00';
export const HOUR_UNKNOWN = ' (check your papers for the hour)';

type CourtDate = Omit<ProposedDeadline, 'dueAt'> & { on: string; time: string | null };

export const proposeDeadline = (
  { title, kind, estimate, on, time }: CourtDate,
  zone: string,
): ProposedDeadline => {
  const hourUnknown = kind === 'hearing' && !time;
  return {
    title: hourUnknown ? title + HOUR_UNKNOWN : title,
    kind,
    dueAt: fromCourtTime(on, hourUnknown ? EARLIEST_HEARING_HOUR : (time ?? CLERK_HOUR), zone),
    estimate,
  };
};

/** A saved Deadline's hour, unless it is one of our stand-ins. */
export const knownTimeOf = ({ title, dueAt }: ProposedDeadline, zone: string): string | null => {
  const { time } = toCourtTime(dueAt, zone);
  return time === (title.endsWith(HOUR_UNKNOWN) ? EARLIEST_HEARING_HOUR : CLERK_HOUR) ? null : time;
};
