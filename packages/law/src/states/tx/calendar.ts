import type { CourtCalendar } from '../../calendar/court-days';
import * as days from '../../calendar/holidays';
import { read } from '../../sources';
import { civilRule, governmentCode } from './citations';

// Each county sets its own closures, so only the six days on which all of them close are rolled.
export const calendar: CourtCalendar = {
  holidays: days.KEPT_EVERYWHERE,
  observed: { friday: false, monday: false },
  doubtful: [
    days.KING_DAY,
    days.onDate('a state holiday', 1, 19),
    days.PRESIDENTS_DAY,
    days.onDate('Texas Independence Day', 3, 2),
    days.GOOD_FRIDAY,
    days.onDate('San Jacinto Day', 4, 21),
    days.JUNETEENTH,
    days.onDate('Lyndon Johnson Day', 8, 27),
    days.COLUMBUS_DAY,
    days.VETERANS_DAY,
    days.DAY_AFTER_THANKSGIVING,
    ...[23, 24, 26].map((date) => days.onDate('the Christmas holidays', 12, date)),
  ],
  source: read(civilRule('4, 500.4(a)'), governmentCode('662.003, 662.021')),
};
