import type { Source } from '../sources';
import { FRIDAY, MONDAY, SATURDAY, SUNDAY, plusDays, weekdayOf } from './days';
import type { Holiday } from './holidays';

export type CourtCalendar = {
  /** Days on which every court of the state is closed. Deadlines roll past these. */
  holidays: Holiday[];
  /** Whether a Saturday holiday closes the Friday before, and a Sunday one the Monday after. */
  observed: { friday: boolean; monday: boolean };
  /** Days on which only some courts close. Deadlines stay put, with a warning. */
  doubtful: Holiday[];
  source: Source;
};

export const holidayOn = (day: string, { holidays, observed }: CourtCalendar): string | null => {
  const weekday = weekdayOf(day);
  const days = [day];
  if (observed.friday && weekday === FRIDAY) days.push(plusDays(day, 1));
  if (observed.monday && weekday === MONDAY) days.push(plusDays(day, -1));
  const found = holidays.find(({ dayIn }) =>
    days.some((each) => dayIn(Number(each.slice(0, 4))) === each),
  );
  return found?.name ?? null;
};

/** The calendar of a court that closes on every day that any of the state's courts might. */
export const withEveryClosure = (calendar: CourtCalendar): CourtCalendar => ({
  ...calendar,
  holidays: [...calendar.holidays, ...calendar.doubtful],
  observed: { friday: true, monday: true },
});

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
