import type { Deadline, Nearness } from '@evenhand/api';
import { toCourtTime } from '../calendar/court-time';
import { zoneNameOf } from '../calendar/court-zones';
import { daysBetween, formatTime } from '../calendar/days';
import { CLERK_HOUR } from './propose-deadline';

const SOON_DAYS = 7;

const CLERK_OPEN =
  "File before the clerk's office closes. Many close at 4 or 5 p.m. and some earlier, so call now to check.";
const CLERK_CLOSING =
  "The clerk's office is closing or has closed. See whether your court takes filings online tonight. If not, go when it next opens.";

/** How near a deadline is, in the court's own days. */
export const nearnessOf = (
  { dueAt, kind }: Pick<Deadline, 'dueAt' | 'kind'>,
  zone: string,
  now: Date,
): Nearness => {
  const due = toCourtTime(dueAt, zone);
  const clock = toCourtTime(now, zone);
  const daysLeft = daysBetween(clock.day, due.day);
  const nearness = (status: Nearness['status'], label: string, note: string | null = null) => ({
    status,
    daysLeft,
    label,
    note,
  });

  if (daysLeft < 0)
    return nearness(
      'passed',
      daysLeft === -1 ? 'Passed yesterday' : `Passed ${-daysLeft} days ago`,
    );
  if (daysLeft > 1)
    return nearness(daysLeft <= SOON_DAYS ? 'soon' : 'later', `${daysLeft} days left`);
  if (daysLeft === 1) return nearness('soon', kind === 'hearing' ? 'Tomorrow' : 'Due tomorrow');
  if (kind === 'hearing')
    return nearness('today', 'Today', 'Arrive early. If you are running late, call the clerk.');
  if (kind === 'other') return nearness('today', 'Due today');
  if (due.time === CLERK_HOUR)
    return nearness('today', 'Due today', clock.time < CLERK_HOUR ? CLERK_OPEN : CLERK_CLOSING);

  const hour = `${formatTime(due.time)} ${zoneNameOf(zone)}`;
  return clock.time < due.time
    ? nearness('today', 'Due today', `The clerk must have it by ${hour}.`)
    : nearness('passed', 'Passed today', `It was due by ${hour}. Call the clerk now.`);
};
