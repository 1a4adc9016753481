import type { Source } from '../sources';
import { FRIDAY, MONDAY, SATURDAY, SUNDAY, plusDays, weekdayOf } from './days';
import type { Holiday } from './holidays';

/** Whether a Saturday holiday closes the Friday before, and a Sunday one the Monday after. */
type Observance = { friday: boolean; monday: boolean };

export type CourtCalendar = {
  /** Days on which every court of the state is closed. Deadlines roll past these. */
  holidays: Holiday[];
  observed: Observance;
  /** Days on which only some courts close. Deadlines stay put, with a warning. */
  doubtful: Holiday[];
  source: Source;
};

const findHoliday = (day: string, holidays: Holiday[], observed: Observance) => {
  const weekday = weekdayOf(day);
  const days = [day];
  if (observed.friday && weekday === FRIDAY) days.push(plusDays(day, 1));
  if (observed.monday && weekday === MONDAY) days.push(plusDays(day, -1));
  const found = holidays.find(({ dayIn }) =>
    days.some((each) => dayIn(Number(each.slice(0, 4))) === each),
  );
  return found?.name ?? null;
};

export const holidayOn = (day: string, calendar: CourtCalendar): string | null =>
  findHoliday(day, calendar.holidays, calendar.observed);

/** The holiday for which at least some of the state's courts may close on this day. */
export const possibleClosureOn = (day: string, calendar: CourtCalendar): string | null =>
  findHoliday(day, [...calendar.holidays, ...calendar.doubtful], { friday: true, monday: true });

const isCourtDay = (day: string, calendar: CourtCalendar) =>
  ![SATURDAY, SUNDAY].includes(weekdayOf(day)) && !holidayOn(day, calendar);

/** The day itself if courts are open, or else the nearest later (1) or earlier (-1) day when they are. */
export const rollToCourtDay = (day: string, direction: 1 | -1, calendar: CourtCalendar): string =>
  isCourtDay(day, calendar) ? day : rollToCourtDay(plusDays(day, direction), direction, calendar);

export const plusCourtDays = (day: string, days: number, calendar: CourtCalendar): string => {
  if (days === 0) return day;
  const direction = days > 0 ? 1 : -1;
  return plusCourtDays(
    rollToCourtDay(plusDays(day, direction), direction, calendar),
    days - direction,
    calendar,
  );
};
