import type { AnswerDue } from '@evenhand/api';
import {
  holidayOn,
  rollToCourtDay,
  withEveryClosure,
  type CourtCalendar,
} from '../calendar/court-days';
import {
  MONDAY,
  daysBetween,
  formatDay,
  formatTime,
  plusDays,
  weekdayOnOrAfter,
} from '../calendar/days';
import { cite } from '../sources';
import { lawOf } from '../states';
import { courtFor, type CaseFacts } from './case-facts';

const short = (day: string) => formatDay(day, 'short');

const explainRoll = (from: string, to: string, calendar: CourtCalendar) => {
  const holidays = Array.from({ length: daysBetween(from, to) }, (_, index) =>
    holidayOn(plusDays(from, index), calendar),
  );
  const names = [...new Set(holidays.filter(Boolean))].join(' and ');
  return `Courts are closed${names && ` (${names})`}, so ${short(to)}.`;
};

/** Our own count from the day of service, whatever date the papers print. */
export const countAnswerDays = (facts: CaseFacts): AnswerDue | null => {
  const { servedOn } = facts;
  const { count } = courtFor(facts);
  if (!count || !servedOn) return null;

  const { calendar } = lawOf(facts.state);
  const service = facts.service ?? 'unknown';
  const method = count.byService?.[service];
  const { days } = method ?? count;
  const dayAfter = plusDays(servedOn, 1);
  const firstDay = count.startsOnCourtDay ? rollToCourtDay(dayAfter, 1, calendar) : dayAfter;
  const lastDay = plusDays(firstDay, days - 1);
  const unrolled = count.thenMonday ? weekdayOnOrAfter(plusDays(lastDay, 1), MONDAY) : lastDay;
  const dueOn = count.placeholder ? unrolled : rollToCourtDay(unrolled, 1, calendar);
  const plainDueOn = rollToCourtDay(plusDays(servedOn, days), 1, calendar);
  const closure = !count.placeholder && holidayOn(dueOn, withEveryClosure(calendar));

  const steps = [
    `Served ${short(servedOn)}.`,
    firstDay !== dayAfter && `Day 1 is the next day that courts are open, ${short(firstDay)}.`,
    `Day ${days} is ${short(lastDay)}.`,
    count.thenMonday && `The first Monday after that is ${short(unrolled)}.`,
    dueOn !== unrolled && explainRoll(unrolled, dueOn, calendar),
    count.dueTime && `The answer is due by ${formatTime(count.dueTime)} that day.`,
    closure &&
      `Your court may be closed that day for ${closure}. Do not count on extra time: file before then.`,
    count.startsOnCourtDay &&
      plainDueOn < dueOn &&
      `A plain count of ${days} days gives ${short(plainDueOn)}, so aim for that.`,
    method?.note,
    count.byService &&
      service === 'unknown' &&
      'You are not sure how the papers came, so we used the shortest time.',
    count.note,
    'This is an estimate, verify with the court.',
  ].filter((step) => typeof step === 'string');

  return {
    dueOn,
    dueTime: count.dueTime ?? null,
    steps,
    estimate: true,
    ...cite(count.source, dueOn === unrolled ? undefined : calendar.source),
  };
};
