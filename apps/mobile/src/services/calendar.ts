export type CalendarEvent = { title: string; notes: string; startsAt: string; endsAt: string };

export type SavedEvent = CalendarEvent & { id: string };

export type Calendar = {
  askPermission: () => Promise<boolean>;
  /** Moves `earlier`, or adds the event if the calendar no longer has it. */
  save: (event: CalendarEvent, earlier?: SavedEvent | null) => Promise<SavedEvent>;
  remove: (event: SavedEvent) => Promise<void>;
};
