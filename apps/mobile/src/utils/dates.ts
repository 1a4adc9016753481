import { format, parse, parseISO } from 'date-fns';

/** The phone's calendar day, as YYYY-MM-DD. */
export const dayOf = (date: Date): string => format(date, 'yyyy-MM-dd');

export const timeOf = (date: Date): string => format(date, 'HH:mm');

/** On a day with no clock change, so that every time exists. */
export const parseTime = (time: string): Date => parse(time, 'HH:mm', new Date(2001, 0, 15));

/** "Mon, Jan 11, 2027", from a day or an instant. */
export const formatDay = (iso: string): string => format(parseISO(iso), 'EEE, MMM d, yyyy');

/** "4:00 PM", from "16:00". */
export const formatTime = (time: string): string => format(parseTime(time), 'h:mm a');
