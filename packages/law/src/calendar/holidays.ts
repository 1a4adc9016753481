import { MONDAY, SUNDAY, THURSDAY, plusDays, weekdayOnOrAfter } from './days';

export type Holiday = { name: string; dayIn: (year: number) => string };

const pad = (part: number, length = 2) => String(part).padStart(length, '0');

export const onDate = (name: string, month: number, date: number): Holiday => ({
  name,
  dayIn: (year) => `${pad(year, 4)}-${pad(month)}-${pad(date)}`,
});

/** Keeps each year's day, since every roll of every date asks for it again. */
const movable = (name: string, find: Holiday['dayIn']): Holiday => {
  const days: Record<number, string> = {};
  return { name, dayIn: (year) => (days[year] ??= find(year)) };
};

const onWeekdayFrom = (earliest: Holiday, weekday: number): Holiday =>
  movable(earliest.name, (year) => weekdayOnOrAfter(earliest.dayIn(year), weekday));

export const onNthWeekday = (name: string, nth: number, weekday: number, month: number): Holiday =>
  onWeekdayFrom(onDate(name, month, nth * 7 - 6), weekday);

const dayAfter = (name: string, holiday: Holiday): Holiday =>
  movable(name, (year) => plusDays(holiday.dayIn(year), 1));

/** In an odd year this gives the year before's day, which matches no day of that year. */
export const inEvenYears = ({ name, dayIn }: Holiday): Holiday => ({
  name,
  dayIn: (year) => dayIn(year - (year % 2)),
});

/** Gauss's rule for Easter, with the constants for 1900 to 2099. */
const goodFridayIn = (year: number) => {
  const moon = (19 * (year % 19) + 24) % 30;
  const dayAfterFullMoon = plusDays(`${pad(year, 4)}-03-22`, moon >= 28 ? moon - 1 : moon);
  return plusDays(weekdayOnOrAfter(dayAfterFullMoon, SUNDAY), -2);
};

const NEW_YEARS_DAY = onDate("New Year's Day", 1, 1);
export const KING_DAY = onNthWeekday('Martin Luther King Jr. Day', 3, MONDAY, 1);
export const LINCOLNS_BIRTHDAY = onDate("Lincoln's Birthday", 2, 12);
export const PRESIDENTS_DAY = onNthWeekday("Presidents' Day", 3, MONDAY, 2);
export const GOOD_FRIDAY = movable('Good Friday', goodFridayIn);
const MEMORIAL_DAY = onWeekdayFrom(onDate('Memorial Day', 5, 25), MONDAY);
export const JUNETEENTH = onDate('Juneteenth', 6, 19);
const INDEPENDENCE_DAY = onDate('Independence Day', 7, 4);
const LABOR_DAY = onNthWeekday('Labor Day', 1, MONDAY, 9);
export const COLUMBUS_DAY = onNthWeekday('Columbus Day', 2, MONDAY, 10);
export const ELECTION_DAY = dayAfter('Election Day', onNthWeekday('Election eve', 1, MONDAY, 11));
export const VETERANS_DAY = onDate('Veterans Day', 11, 11);
const THANKSGIVING = onNthWeekday('Thanksgiving', 4, THURSDAY, 11);
export const DAY_AFTER_THANKSGIVING = dayAfter('the day after Thanksgiving', THANKSGIVING);
const CHRISTMAS = onDate('Christmas', 12, 25);

export const KEPT_EVERYWHERE = [
  NEW_YEARS_DAY,
  MEMORIAL_DAY,
  INDEPENDENCE_DAY,
  LABOR_DAY,
  THANKSGIVING,
  CHRISTMAS,
];
