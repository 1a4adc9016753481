import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { SavedEvent } from '../services/calendar';
import { keptAs } from '../services/phoneStorage';

type CalendarState = {
  /**
   * The deadlines that belong in this phone's calendar, with null for one that has no event now.
   * A deadline's own `calendarEventId` may be another phone's, and name an unrelated event here.
   */
  events: Record<string, SavedEvent | null>;
};

export const useCalendarStore = create(
  persist<CalendarState>(() => ({ events: {} }), keptAs('calendar')),
);
