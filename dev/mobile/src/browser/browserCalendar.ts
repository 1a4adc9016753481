import type { Calendar, SavedEvent } from '@evenhand/mobile/src/services/calendar';
import { askToConfirm } from '@evenhand/mobile/src/stores/dialogStore';

const KEY = 'dev.calendar';

const eventsExcept = (id: string) =>
  (JSON.parse(localStorage.getItem(KEY) ?? '[]') as SavedEvent[]).filter(
    (event) => event.id !== id,
  );

/** Keeps events in local storage, behind a dialog that stands in for the phone's own. */
export const browserCalendar: Calendar = {
  askPermission: () =>
    askToConfirm({
      title: 'Allow calendar access?',
      message: 'A browser has no calendar, so events are only kept in its local storage.',
      confirmLabel: 'Allow',
      cancelLabel: 'Deny',
    }),

  save: async (event, earlier) => {
    const saved = { ...event, id: earlier?.id ?? crypto.randomUUID() };
    localStorage.setItem(KEY, JSON.stringify([...eventsExcept(saved.id), saved]));
    return saved;
  },

  remove: async ({ id }) => localStorage.setItem(KEY, JSON.stringify(eventsExcept(id))),
};
