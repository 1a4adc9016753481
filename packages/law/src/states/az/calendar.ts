import type { CourtCalendar } from '../../calendar/court-days';
import * as days from '../../calendar/holidays';
import { read } from '../../sources';
import { statute } from './citations';

export const calendar: CourtCalendar = {
  holidays: [...days.KEPT_EVERYWHERE, days.KING_DAY, days.PRESIDENTS_DAY, days.VETERANS_DAY],
  observed: { friday: true, monday: true },
  // Juneteenth is not in the statute, and a county may swap Columbus Day for the other.
  doubtful: [days.JUNETEENTH, days.COLUMBUS_DAY, days.DAY_AFTER_THANKSGIVING],
  source: read(statute('1-301')),
};
