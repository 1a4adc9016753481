import { daySchema, type Deadline } from '@evenhand/api';
import {
  courtZoneOf,
  formatDay,
  formatTime,
  toCourtTime,
  zoneNameOf,
  type CaseFacts,
} from '@evenhand/law';

type Place = Pick<CaseFacts, 'state' | 'county'>;

export const zoneOf = ({ state, county }: Place): string => courtZoneOf(state, county);

export const courtToday = (place: Place, now = new Date()): string =>
  toCourtTime(now, zoneOf(place)).day;

/** "Mon, Jan 11, 2027 at 4:00 p.m. Central time", wherever the phone is. */
export const describeDue = ({ dueAt }: Pick<Deadline, 'dueAt'>, zone: string): string => {
  const { day, time } = toCourtTime(dueAt, zone);
  return `${formatDay(day)} at ${formatTime(time)} ${zoneNameOf(zone)}`;
};

export const NOT_IN_THE_FUTURE = 'This date cannot be in the future';

/** Refuses a year such as 0026, which a date field gives when only "26" has been typed. */
export const typedDaySchema = daySchema.refine(
  (day) => day >= '1950' && day < '2200',
  'Check the year',
);
