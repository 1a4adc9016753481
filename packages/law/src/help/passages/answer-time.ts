import { STATE_NAMES, isSupportedState } from '@evenhand/api';
import { formatTime } from '../../calendar/days';
import type { DayCount } from '../../states/types';
import type { AnswerPart, Asking, Passage } from '../types';
import { byCourt } from './by-court';
import { caseChecks, caseDates } from './case-passages';
import { mentions } from './state-rules';

const describeCount = (count: DayCount, wasLeft: boolean): Passage => {
  const { days, dueTime, thenMonday, startsOnCourtDay, byService, note, source } = count;
  const { substituted, mail } = byService ?? {};
  const due = thenMonday
    ? `${dueTime ? `by ${formatTime(dueTime)} ` : ''}on the first Monday after ${days} days have run from the day you were served`
    : `${days} days after ${substituted ? 'the papers were handed to you' : 'you were served'}`;
  const ifLeft =
    substituted &&
    `If the papers were left for you and also mailed, the answer is due in ${substituted.days} days.`;
  const sentences = [
    wasLeft && ifLeft,
    wasLeft && substituted?.note,
    `${wasLeft && substituted ? 'Otherwise a' : 'A'} written answer is due ${due}.`,
    startsOnCourtDay && 'Day 1 is the next day that is not a weekend or holiday.',
    !wasLeft && ifLeft,
    mail &&
      mail.days !== days &&
      `If they came by mail with a form to sign, it is ${mail.days} days.`,
    note,
  ];
  // Notes are written for a counted date, so their sentences on how "we" counted do not belong here.
  const text = sentences
    .filter(Boolean)
    .join(' ')
    .replace(/ We [^.]*\.?/g, '');
  return { ...source, text };
};

/** What a person who is sued must do, and how soon. */
export const timeToRespond = (asking: Asking): AnswerPart[] => {
  const { state, court, record } = asking;
  const own = [
    caseChecks(record, 'deadline', 'printed-date', 'served-contract', 'small-amount'),
    caseDates(record, 'response'),
  ];
  if (state && !isSupportedState(state)) {
    return [
      own,
      `I don't know the time to answer in ${STATE_NAMES[state]}. It is on your summons and can be only days, so call the court clerk today to confirm it.`,
      byCourt(asking, ({ response }) => response),
    ];
  }
  return [
    own,
    byCourt(asking, ({ count, response }) =>
      count ? describeCount(count, mentions(asking, 'left')) : response,
    ),
    state &&
      court?.response.value !== 'appear' &&
      !record &&
      'If your papers print a date to come to court, be there that day too.',
    court?.count && court.response,
  ];
};
