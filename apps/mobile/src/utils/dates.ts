import { format, parse } from 'date-fns';

/** The phone's calendar day, as YYYY-MM-DD. */
export const dayOf = (date: Date): string => format(date, 'yyyy-MM-dd');

/** When a scan, document or message was made: "Jan 7, 2027". */
export const formatMadeOn = (instant: string): string => format(instant, 'MMM d, yyyy');

export const timeOf = (date: Date): string => format(date, 'HH:mm');

/** On a day with no clock change, so that every time exists. */
export const parseTime = (time: string): Date => parse(time, 'HH:mm', new Date(2001, 0, 15));
