import { addYears, subYears } from 'date-fns';
import {
  EntityTypes,
  getCalendars,
  getDefaultCalendarSync,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Platform } from 'react-native';
import type { Calendar, SavedEvent } from '../calendar';

const chooseCalendar = async () => {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  const usable = (await getCalendars(EntityTypes.EVENT)).filter(
    ({ allowsModifications, isVisible }) => allowsModifications && isVisible,
  );
  const calendar = usable.find(({ isPrimary }) => isPrimary) ?? usable[0];
  if (!calendar) throw new Error('This phone has no calendar that takes new events');
  return calendar;
};

// Not ExpoCalendarEvent.get: iOS looks up a different kind of ID than it hands out, and Android
// also finds events that the user has deleted.
const findEvent = async ({ id, startsAt }: SavedEvent) => {
  const calendars = await getCalendars(EntityTypes.EVENT);
  const nearby = await listEvents(calendars, subYears(startsAt, 1), addYears(startsAt, 1));
  return nearby.find((event) => event.id === id);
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
