import { monthsOf, readFigures, type Figure } from '../../figures';
import { readCancellation } from '../cancellation';
import { figureWith, type Clause } from '../clause';
import type { Entry } from '../entry';
import { reminderBefore } from '../reminders';

const RENEWAL_TERM = {
  before:
    /\b(?:successive|additional|another|further|fresh|new|next|second|subsequent|consecutive|like|renewal|extra|forward)(?: (?:renewal )?(?:terms?|periods?)(?: of| equal to)?)?,? $|\b(?:renew|extend|continu|roll|restart|re-?enroll|locked in)\w*(?: \w+){0,3} (?:for|by|every)(?: an?)?(?: (?:terms?|periods?) of)? $/,
  after: /^ (?:at a time|renewal|extension|increments|more\b)/,
};
const FIRST_TERM = {
  before:
    /\b(?:(?:initial|first|original|minimum)(?: (?:term|period))?(?: of| is)?|(?<!renewal )term(?: (?:of|for) [^,;]{1,50})? (?:is|shall be|will be)(?: for)?|runs(?: for)?|lasts(?: for)?|once (?:your|the)) $/,
  after: /^ (?:initial term|commitment|is up|are up)/,
};
const MONTH_TO_MONTH =
  /month[- ]{1,2}(?:to|by)[- ]{1,2}month|monthly (?:basis|tenancy)|(?:on|renews?|continues?) (?:monthly|(?:each|every) month)(?! or|,)|(?:your|the|my) monthly (?:plan|subscription|membership) (?:will|renews)/;
const YEAR_TO_YEAR =
  /year[- ](?:to|after)[- ]year|renew\w{0,8} (?:automatically )?(?:annually|yearly|each year|every year)|(?:successive|additional) (?:annual|yearly)|(?:next|following) (?:school |calendar )?year/;
const SAME_LENGTH =
  /\b(?:same|equal|like|identical|equivalent) (?:length|term|period|duration)|equal (?:in length )?to the (?:initial|original|expiring|prior)/;

const isRenewalTerm = (clause: Clause, period: Figure) =>
  /another|additional|further|more|successive|extra/.test(
    clause.text.slice(period.start, period.end),
  );

const readRenewal = (clause: Clause): { action: string; months?: number } => {
  const periods = clause.periods.filter(({ before }) => !/pa(?:y|id) (?:for )?$/.test(before));
  const stated =
    figureWith(periods, RENEWAL_TERM) ?? periods.find((period) => isRenewalTerm(clause, period));
  if (stated) {
    const length = stated.text.startsWith('1 ') ? stated.text : `another ${stated.text}`;
    return { action: `renews for ${length}`, months: monthsOf(stated) };
  }
  if (clause.has(MONTH_TO_MONTH)) return { action: 'continues month to month', months: 1 };
  if (clause.has(YEAR_TO_YEAR)) return { action: 'renews for another year', months: 12 };
  if (clause.has(SAME_LENGTH)) {
    return {
      action: 'renews for another term of the same length',
      months:
        figureWith(clause.periods, FIRST_TERM)?.months ?? clause.glance.termMonths ?? undefined,
    };
  }
  return { action: 'renews by itself' };
};

const renewalReminder = (
  clause: Clause,
  renewalMonths: number | undefined,
  notice: Figure | undefined,
) => {
  // A first term is rarely shorter than its renewals, so this guess errs on the early side.
  const months =
    clause.glance.termMonths ?? (renewalMonths && renewalMonths > 1 ? renewalMonths : 0);
  const firstTerm = figureWith(clause.periods, FIRST_TERM) ?? {
    months,
    value: Math.round(months * 30),
  };

  // A date or a short time that we couldn't place may be the real deadline, and a late reminder is worse than none.
  const mayBeDeadline = (figure: Figure) =>
    figure.kind === 'date' ||
    (figure.kind === 'duration' &&
      monthsOf(figure) !== renewalMonths &&
      monthsOf(figure) < (firstTerm.months ?? 0));
  if (!notice && clause.figures.some(mayBeDeadline)) return null;
  const [noticeElsewhere] = readFigures(clause.glance.noticePeriod ?? '');
  return reminderBefore(
    'Last day to cancel before it renews',
    firstTerm,
    notice ?? noticeElsewhere,
  );
};

const term_renewal: Entry = {
  title: 'Renews automatically',
  alsoCalled: 'auto-renewal, automatic renewal, evergreen clause, rollover',
  why: 'If you miss the date, you keep paying.',
  read: (clause) => {
    const { user, other } = clause;
    const { action, months } = readRenewal(clause);
    const { notice, how, when, isHard } = readCancellation(clause);
    const noticeDays = notice?.value ?? 0;
    const isShort = months !== undefined && months <= 1;
    const isLong = (months ?? 0) >= 6;
    const hasHurdle = isHard || noticeDays > 30;
    const isTrap =
      isLong && ((months ?? 0) > 12 || noticeDays > 90 || (isHard && noticeDays >= 60));

    const deadline = notice
      ? undefined
      : clause.figures.find(
          ({ kind, before }) => kind === 'date' && /\b(?:by|no later than) (?:the )?$/.test(before),
        );
    const timing = when
      ? ` ${when} ${isShort ? 'ahead' : 'before it ends'}`
      : deadline && ` by ${deadline.text}`;

    return {
      severity: isTrap ? 4 : (isShort ? 1 : 2) + Number(hasHurdle || (isLong && noticeDays > 0)),
      says: [`This ${action} unless you cancel${how}${timing ?? ''}.`],
      ask: isShort
        ? 'Ask to be able to cancel by email, with no more than 30 days of notice.'
        : 'Ask for it to go month to month after the first term, with a reminder first and a way to cancel by email.',
      replacement: [
        'After the first term, this agreement continues month to month.',
        `${user.name} may end it at any time by email or letter${noticeDays > 0 ? `, with ${noticeDays > 30 ? '30 days' : notice?.text} of notice` : ''}.`,
        `${other.name} will send ${user.object} a written reminder 45 days before the first term ends.`,
      ],
      figures: { termMonths: months, noticeDays: notice?.value },
      reminder: renewalReminder(clause, months, notice),
    };
  },
};

export const RENEWALS = { term_renewal };
