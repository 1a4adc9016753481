import { clamp } from 'date-fns/clamp';

const LATEST = Date.UTC(9999, 0);

/** ISO 8601 allows instants, such as the year 0, that cannot make the trip to PostgreSQL and back. */
export const storable = (instant: string, end = LATEST): Date => clamp(instant, { start: 0, end });

/** A time by a phone's clock, which may be set in the future. */
export const notAfterNow = (instant: string) => storable(instant, Date.now());
