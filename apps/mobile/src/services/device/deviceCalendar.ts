import { addYears, subYears } from 'date-fns';
import {
  EntityTypes,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Platform } from 'react-native';
import type { Calendar, SavedEvent } from '../calendar';

const listWritableCalendars = async () =>
  (await getCalendars(EntityTypes.EVENT)).filter(({ allowsModifications }) => allowsModifications);

const chooseCalendar = async () => {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  const usable = (await listWritableCalendars()).filter(({ isVisible }) => isVisible);
  const calendar = usable.find(({ isPrimary }) => isPrimary) ?? usable[0];
  if (!calendar) throw new Error('This phone has no calendar that takes new events');
  return calendar;
};

// Not ExpoCalendarEvent.get, since iOS looks up a different kind of ID than it hands out. Nor the
// library's own listEvents, whose events lack the wrapper that `update` needs.
const findEvent = async ({ id, startsAt }: SavedEvent) => {
  for (const calendar of await listWritableCalendars()) {
    const nearby = await calendar.listEvents(subYears(startsAt, 1), addYears(startsAt, 1));
    const found = nearby.find((event) => event.id === id);
    if (found) return found;
  }
  return undefined;
};

export const deviceCalendar: Calendar = {
  askPermission: async () => (await requestCalendarPermissions()).granted,

  save: async (event, earlier) => {
    const { title, notes, startsAt, endsAt } = event;
    const details = { title, notes, startDate: new Date(startsAt), endDate: new Date(endsAt) };
    const existing = earlier && (await findEvent(earlier));
    await existing?.update(details);
    const { id } = existing ?? (await (await chooseCalendar()).createEvent(details));
    return { ...event, id };
  },

  remove: async (event) => (await findEvent(event))?.delete(),
};
