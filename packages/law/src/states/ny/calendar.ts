import type { CourtCalendar } from '../../calendar/court-days';
import * as days from '../../calendar/holidays';
import { read } from '../../sources';

export const calendar: CourtCalendar = {
  holidays: [
    ...days.KEPT_EVERYWHERE,
    days.KING_DAY,
    days.LINCOLNS_BIRTHDAY,
    days.PRESIDENTS_DAY,
    days.JUNETEENTH,
    days.COLUMBUS_DAY,
    days.ELECTION_DAY,
    days.VETERANS_DAY,
  ],
  observed: { friday: false, monday: true },
  doubtful: [days.DAY_AFTER_THANKSGIVING],
  source: read('New York General Construction Law §§ 20, 24, 25-a'),
};
