import type { Flag } from '@evenhand/api';
import type { Figure } from '../figures';

/** A length of time: `months` where it is counted by the calendar, otherwise `value` days. */
type Span = Pick<Figure, 'value' | 'months'>;

const offsetOf = ({ months, value }: Span) =>
  months && Number.isInteger(months) ? { months, days: 0 } : { months: 0, days: value };

export const reminderAfter = (title: string, span: Span): Flag['reminder'] => {
  const { months, days } = offsetOf(span);
  return { title, months, days: Math.floor(days) };
};

/** The last day to give notice before a span ends. Business days are padded so that it is never late. */
export const reminderBefore = (
  title: string,
  span: Span,
  notice: Figure | undefined,
): Flag['reminder'] => {
  const lead = notice?.text.includes('business')
    ? { value: notice.value + 2 * Math.ceil(notice.value / 5) + 1 }
    : (notice ?? { value: 0 });
  if (lead.value >= span.value) return null;

  const end = offsetOf(span);
  const ahead = offsetOf(lead);
  // A year that starts on February 1 ends on January 31, and notice counts back from that day.
  return { title, months: end.months - ahead.months, days: Math.floor(end.days - 1 - ahead.days) };
};
