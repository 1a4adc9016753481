import { monthsOf, type Figure } from '../../figures';
import { readCancellation } from '../cancellation';
import { figureWith, type Clause } from '../clause';
import { costFigures, costOf } from '../cost';
import type { Entry } from '../entry';
import { reminderBefore } from '../reminders';

const RENEWAL_TERM = {
  before:
    /\b(?:successive|additional|another|further|fresh|new|next|second|subsequent|consecutive|like|renewal|extra|forward)(?: (?:renewal )?(?:terms?|periods?)(?: of| equal to)?)?,? $|\b(?:renew|extend|continu|roll|restart|re-?enroll|locked in)\w*(?: \w+){0,3} (?:for|by|every)(?: an?)?(?: (?:terms?|periods?) of)? $/,
  after: /^ (?:at a time|renewal|extension|increments|more\b)/,
};
const FIRST_TERM = {
  before:
    /\b(?:(?:initial|first|original|minimum)(?: (?:term|period))?(?: of| is)?|term (?:is|shall be|will be)(?: for)?|runs(?: for)?|lasts(?: for)?|once (?:your|the)) $/,
  after: /^ (?:initial term|commitment|is up|are up)/,
};
const MONTH_TO_MONTH =
  /month[- ]{1,2}(?:to|by)[- ]{1,2}month|monthly (?:basis|tenancy)|(?:on|renews?|continues?) monthly/;
const YEAR_TO_YEAR =
  /year[- ](?:to|after)[- ]year|renew\w* (?:automatically )?(?:annually|yearly|each year|every year)|(?:successive|additional) (?:annual|yearly)|(?:next|following) (?:school |calendar )?year/;
const SAME_LENGTH =
  /\b(?:same|equal|like|identical|equivalent) (?:length|term|period|duration)|equal (?:in length )?to the (?:initial|original|expiring|prior)/;

const isRenewalTerm = (clause: Clause, period: Figure) =>
  /another|additional|further|more|successive|extra/.test(
    clause.text.slice(period.start, period.end),
  );

const readRenewal = (clause: Clause): { action: string; months?: number } => {
  const stated =
    figureWith(clause.periods, RENEWAL_TERM) ??
    clause.periods.find((period) => isRenewalTerm(clause, period));
  if (stated) {
    const length = stated.text.startsWith('1 ') ? `${stated.text} more` : `another ${stated.text}`;
    return { action: `renews for ${length}`, months: monthsOf(stated) };
  }
  if (clause.has(MONTH_TO_MONTH)) return { action: 'continues month to month', months: 1 };
  if (clause.has(YEAR_TO_YEAR)) return { action: 'renews for another year', months: 12 };
  if (clause.has(SAME_LENGTH)) {
    return {
      action: 'renews for another term of the same length',
      months: clause.glance.termMonths ?? undefined,
    };
  }
  return { action: 'renews by itself' };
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

    // A first term is rarely shorter than its renewals, so this guess errs on the early side.
    const firstMonths = clause.glance.termMonths ?? (isShort ? undefined : months);
    const firstTerm =
      figureWith(clause.periods, FIRST_TERM) ??
      (firstMonths && { months: firstMonths, value: Math.round(firstMonths * 30) });

    return {
      severity: isTrap ? 4 : (isShort ? 1 : 2) + Number(hasHurdle || (isLong && noticeDays > 0)),
      says: [
        `This ${action} unless you cancel${how}${when ? ` ${when} ${isShort ? 'ahead' : 'before it ends'}` : ''}.`,
      ],
      ask: isShort
        ? 'Ask to be able to cancel by email, with no more than 30 days of notice.'
        : 'Ask for it to go month to month after the first term, with a reminder first and a way to cancel by email.',
      replacement: [
        'After the first term, this agreement continues month to month.',
        `${user.name} may end it at any time by email or letter${noticeDays > 0 ? `, with ${noticeDays > 30 ? '30 days' : notice?.text} of notice` : ''}.`,
        `${other.name} will send ${user.object} a written reminder 45 days before the first term ends.`,
      ],
      figures: { termMonths: months, noticeDays: notice?.value },
      reminder: firstTerm
        ? reminderBefore('Last day to cancel before it renews', firstTerm, notice)
        : null,
    };
  },
};

const recurring_billing: Entry = {
  title: 'Charges continue until you cancel',
  alsoCalled: 'recurring billing, autopay, subscription, continuous membership',
  why: 'Simply not using it does not stop the bills.',
  read: (clause) => {
    const cost = costOf(clause, /dues|member|subscri/);
    const { notice, how, when, isHard } = readCancellation(clause);
    const isEasy =
      !isHard && (notice?.value ?? 0) <= 7 && /cancel[^.]{0,60}any ?time/.test(clause.section);
    return {
      severity: isHard || (notice?.value ?? 0) > 30 ? 3 : 2 - Number(isEasy),
      says: [
        `You keep being charged${cost ? ` ${cost.text}` : ''} until you cancel${how}.`,
        when && `You must give notice ${when} ahead.`,
      ],
      ask: 'Ask to be able to cancel online or by email, with no charges after the period you already paid for.',
      replacement: [
        `${clause.user.name} may cancel at any time online or by email.`,
        `${clause.other.name} will confirm in writing and will make no charge after the current billing period.`,
      ],
      figures: { ...costFigures(clause, cost), noticeDays: notice?.value },
    };
  },
};

const trial_conversion: Entry = {
  title: 'Trial turns into a paid plan',
  alsoCalled: 'free trial, introductory offer, promotion, negative option',
  why: 'It is easy to forget the date and pay for something you only meant to try.',
  read: (clause) => {
    const trial = figureWith(clause.periods, {
      before:
        /\b(?:first|free for|trial(?: period)? (?:of|lasts|is|runs)(?: for)?|free|complimentary|introductory) $/,
      after: /^ (?:free|trial|intro|promo|complimentary|pass|are free|is free)/,
    });
    const price = clause.amounts.findLast(({ text }) => /(?:week|month|year)s?$/.test(text));
    const isOnlyPrice = clause.amounts.length === 1;
    const { notice, how, when } = readCancellation(clause);
    return {
      severity: /\b(?:will|we'll) (?:remind|notify|send you a reminder)/.test(clause.section)
        ? 2
        : 3,
      says: [
        `When the trial or offer ends${trial ? ` after ${trial.text}` : ''}, you start paying ${price && isOnlyPrice ? price.text : 'the regular price'} unless you cancel${how} ${when ? `${when} ahead` : 'first'}.`,
      ],
      ask: 'Ask for a reminder before the trial ends, and for billing to start only if you say yes.',
      replacement: [
        `Paid billing will begin only with ${clause.user.possessive} written consent, given after a reminder from ${clause.other.object} that states the price.`,
      ],
      figures: {
        ...costFigures(clause, isOnlyPrice ? price : undefined),
        noticeDays: notice?.value,
      },
      reminder: trial && reminderBefore('Last day to cancel the trial', trial, notice),
    };
  },
};

export const RENEWALS = { term_renewal, recurring_billing, trial_conversion };
