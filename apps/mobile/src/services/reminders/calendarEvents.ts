import type { Deadline } from '@evenhand/api';
import { addMinutes } from 'date-fns';
import { shallow } from 'zustand/shallow';
import { ESTIMATE_NOTE } from '../../constants/deadlines';
import { useCalendarStore } from '../../stores/calendarStore';
import { takeTurns } from '../../utils/takeTurns';
import type { Calendar, CalendarEvent } from '../calendar';

const inTurn = takeTurns();

const eventOf = ({ title, dueAt, kind, estimate }: Deadline): CalendarEvent => ({
  title: estimate ? `${title} (estimate)` : title,
  notes: `${estimate ? `${ESTIMATE_NOTE}. ` : ''}Open Evenhand to see what to do next.`,
  startsAt: dueAt,
  endsAt: addMinutes(dueAt, kind === 'hearing' ? 120 : 30).toISOString(),
});

const place = async (calendar: Calendar, deadline: Deadline) => {
  const earlier = useCalendarStore.getState().events[deadline.id];
  const wanted = deadline.done ? null : eventOf(deadline);
  if (earlier && wanted && shallow(earlier, { ...wanted, id: earlier.id })) return earlier;

  if (earlier && !wanted) await calendar.remove(earlier);
  const saved = wanted && (await calendar.save(wanted, earlier));
  useCalendarStore.setState(({ events }) => ({ events: { ...events, [deadline.id]: saved } }));
  return saved;
};

const withdraw = async (calendar: Calendar, deadlineId: string) => {
  const { [deadlineId]: earlier, ...events } = useCalendarStore.getState().events;
  if (earlier) await calendar.remove(earlier);
  useCalendarStore.setState({ events });
};

export const addToCalendar = (calendar: Calendar, deadline: Deadline) =>
  inTurn(() => place(calendar, deadline));

export const removeFromCalendar = (calendar: Calendar, deadlineId: string) =>
  inTurn(() => withdraw(calendar, deadlineId));

/** Moves or removes the events that this phone added, to match these deadlines. */
export const alignCalendar = (calendar: Calendar, deadlines: Deadline[]) =>
  inTurn(async () => {
    for (const deadlineId of Object.keys(useCalendarStore.getState().events)) {
      const deadline = deadlines.find(({ id }) => id === deadlineId);
      await (deadline ? place(calendar, deadline) : withdraw(calendar, deadlineId));
    }
  });
