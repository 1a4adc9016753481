import { provideNativeModules } from '../../../test/nativeModules';
import { useCalendarStore } from '../../stores/calendarStore';
import { addToCalendar, alignCalendar, removeFromCalendar } from '../reminders/calendarEvents';

let events, isGranted;
let lastId = 0;

class ExpoCalendarEvent {
  async update(details, nullableFields) {
    if (typeof details.startDate !== 'string' || !nullableFields)
      throw new Error('The native module takes dates as text, and two arguments');
    Object.assign(this, details);
  }
  async delete() {
    events = events.filter((event) => event !== this);
  }
}

// The native module lists bare events, without the methods that the library's JavaScript adds.
const listEvents = async (ids, from, to) =>
  events
    .filter(({ calendarId }) => ids.includes(calendarId))
    .filter(({ startDate }) => from <= startDate && startDate <= to)
    .map((event) => Object.setPrototypeOf(event, ExpoCalendarEvent.prototype));

class ExpoCalendar {
  async listEvents(from, to) {
    return listEvents([this.id], from, to);
  }
  async createEvent(details) {
    const event = Object.assign(new ExpoCalendarEvent(), details, {
      id: String(++lastId),
      calendarId: this.id,
    });
    events.push(event);
    return event;
  }
}

const calendarOf = (id, traits) =>
  Object.assign(new ExpoCalendar(), { id, allowsModifications: true, isVisible: true }, traits);

provideNativeModules({
  CalendarNext: {
    ExpoCalendar,
    ExpoCalendarEvent,
    ExpoCalendarAttendee: Object,
    ExpoCalendarReminder: Object,
    requestCalendarPermissions: async (writeOnly) => ({ granted: isGranted && !writeOnly }),
    getDefaultCalendarSync: () => calendarOf('personal'),
    getCalendars: async (entityType) => {
      // With no entity type, iOS also demands access to Reminders.
      if (!isGranted || entityType !== 'event') throw new Error('Permission is required');
      return [
        calendarOf('holidays', { allowsModifications: false, isPrimary: true }),
        calendarOf('hidden', { isVisible: false, isPrimary: true }),
        calendarOf('family'),
        calendarOf('personal', { isPrimary: true }),
      ];
    },
    listEvents,
  },
});
const { deviceCalendar } = require('./deviceCalendar');

const ANSWER = {
  id: 'answer',
  title: 'Answer due',
  kind: 'answer_due',
  dueAt: '2027-01-11T22:00:00.000Z',
  estimate: true,
};
const MOVED = { ...ANSWER, dueAt: '2027-01-14T16:00:00.000Z', estimate: false };

beforeEach(async () => {
  events = [];
  isGranted = true;
  useCalendarStore.setState({ events: {} });
  await addToCalendar(deviceCalendar, ANSWER);
});

test("a deadline goes into the user's main calendar, marked as an estimate", () => {
  expect(events).toMatchObject([
    { calendarId: 'personal', title: 'Answer due (estimate)', startDate: ANSWER.dueAt },
  ]);
});

test('the same event moves with the deadline, even after the user has dragged it', async () => {
  const [{ id }] = events;
  events[0].startDate = '2027-03-01T10:00:00.000Z';
  await alignCalendar(deviceCalendar, [MOVED]);
  expect(events).toMatchObject([{ id, title: 'Answer due', startDate: MOVED.dueAt }]);
});

test('an event that the user deleted comes back only when its date changes', async () => {
  events = [];
  await alignCalendar(deviceCalendar, [ANSWER]);
  expect(events).toEqual([]);
  await alignCalendar(deviceCalendar, [MOVED]);
  expect(events).toMatchObject([{ startDate: MOVED.dueAt }]);
});

test.each([
  ['done', () => alignCalendar(deviceCalendar, [{ ...ANSWER, done: true }])],
  ['deleted', () => alignCalendar(deviceCalendar, [])],
  ['switched off', () => removeFromCalendar(deviceCalendar, ANSWER.id)],
])('the event is removed when its deadline is %s', async (_, change) => {
  await change();
  expect(events).toEqual([]);
});

test("another phone's event ID never touches an event here", async () => {
  const dentist = await calendarOf('personal').createEvent({
    title: 'Dentist',
    startDate: ANSWER.dueAt,
  });
  await alignCalendar(deviceCalendar, [
    { ...MOVED, id: 'from-elsewhere', calendarEventId: dentist.id },
  ]);
  await alignCalendar(deviceCalendar, []);
  expect(events).toMatchObject([{ title: 'Dentist', startDate: ANSWER.dueAt }]);
});

test('without access a move fails, and is made once access is back', async () => {
  isGranted = false;
  expect(await deviceCalendar.askPermission()).toBe(false);
  await expect(alignCalendar(deviceCalendar, [MOVED])).rejects.toThrow('Permission is required');

  isGranted = true;
  expect(await deviceCalendar.askPermission()).toBe(true);
  await alignCalendar(deviceCalendar, [MOVED]);
  expect(events).toMatchObject([{ startDate: MOVED.dueAt }]);
});
