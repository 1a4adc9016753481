import type { CourtCalendar } from '../../calendar/court-days';
import * as days from '../../calendar/holidays';
import { read } from '../../sources';
import { generalRule, statute } from './citations';

export const calendar: CourtCalendar = {
  holidays: [
    ...days.KEPT_EVERYWHERE,
    days.KING_DAY,
    days.VETERANS_DAY,
    days.DAY_AFTER_THANKSGIVING,
  ],
  observed: { friday: true, monday: true },
  doubtful: [days.PRESIDENTS_DAY, days.GOOD_FRIDAY, days.JUNETEENTH, days.COLUMBUS_DAY],
  source: read(generalRule('2.514(a)'), statute('110.117(1)')),
};
