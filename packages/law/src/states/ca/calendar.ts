import type { CourtCalendar } from '../../calendar/court-days';
import { FRIDAY } from '../../calendar/days';
import * as days from '../../calendar/holidays';
import { read } from '../../sources';
import { courtRule, procedureCode } from './citations';

export const calendar: CourtCalendar = {
  holidays: [
    ...days.KEPT_EVERYWHERE,
    days.KING_DAY,
    days.LINCOLNS_BIRTHDAY,
    days.PRESIDENTS_DAY,
    days.JUNETEENTH,
    days.onNthWeekday('Native American Day', 4, FRIDAY, 9),
    days.VETERANS_DAY,
    days.DAY_AFTER_THANKSGIVING,
  ],
  observed: { friday: true, monday: true },
  // From 2027 the statute has April 10 in place of March 31. No court's calendar confirms it yet.
  doubtful: [days.onDate('a state holiday', 3, 31), days.onDate('Farmworkers Day', 4, 10)],
  source: read(procedureCode('12a, 135'), courtRule('1.11')),
};
