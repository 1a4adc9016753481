import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { getDay } from 'date-fns/getDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export const SUNDAY = 0;
export const MONDAY = 1;
export const THURSDAY = 4;
export const FRIDAY = 5;
export const SATURDAY = 6;

// A day goes into the device's zone and straight back out, at noon, which no clock change skips.
const toDate = (day: string) => parseISO(`${day}T12:00`);
const toDay = (date: Date) => lightFormat(date, 'yyyy-MM-dd');

export const plusDays = (day: string, days: number): string => toDay(addDays(toDate(day), days));

export const plusYears = (day: string, years: number): string =>
  toDay(addYears(toDate(day), years));

export const daysBetween = (from: string, to: string): number =>
  differenceInCalendarDays(toDate(to), toDate(from));

export const weekdayOf = (day: string): number => getDay(toDate(day));

export const weekdayOnOrAfter = (day: string, weekday: number): string =>
  plusDays(day, (weekday - weekdayOf(day) + 7) % 7);

const DAY_FORMATS = {
  short: 'EEE MMM d',
  medium: 'EEE, MMM d, yyyy',
  long: 'MMMM d, yyyy',
  full: 'EEEE, MMMM d, yyyy',
};

/** "Mon Jan 11", "Mon, Jan 11, 2027", "January 11, 2027" or "Monday, January 11, 2027". */
export const formatDay = (day: string, style: keyof typeof DAY_FORMATS = 'medium'): string =>
  format(toDate(day), DAY_FORMATS[style]);

/** "16:00" as "4:00 p.m." */
export const formatTime = (time: string): string => {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'a.m.' : 'p.m.'}`;
};
