import type { CourtCalendar } from '../../calendar/court-days';
import { MONDAY } from '../../calendar/days';
import * as days from '../../calendar/holidays';
import { read } from '../../sources';
import { statute } from './citations';

// Observed days and the doubtful ones depend on each circuit's yearly order.
export const calendar: CourtCalendar = {
  holidays: [
    ...days.KEPT_EVERYWHERE,
    days.KING_DAY,
    days.PRESIDENTS_DAY,
    days.JUNETEENTH,
    days.COLUMBUS_DAY,
    days.VETERANS_DAY,
  ],
  observed: { friday: false, monday: false },
  doubtful: [
    days.LINCOLNS_BIRTHDAY,
    days.onNthWeekday('Pulaski Day', 1, MONDAY, 3),
    days.GOOD_FRIDAY,
    days.inEvenYears(days.ELECTION_DAY),
    days.DAY_AFTER_THANKSGIVING,
  ],
  source: read(statute('5 ILCS 70/1.11'), statute('205 ILCS 630/17(a)')),
};
