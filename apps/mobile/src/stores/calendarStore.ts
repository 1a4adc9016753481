import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { SavedEvent } from '../services/calendar';

type CalendarState = {
  /**
   * The deadlines that belong in this phone's calendar, with null for one that has no event now.
   * A deadline's own `calendarEventId` may be another phone's, and name an unrelated event here.
   */
  events: Record<string, SavedEvent | null>;
};

export const useCalendarStore = create(
  persist<CalendarState>(() => ({ events: {} }), {
    name: 'evenhand.calendar',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
