import { readCancellation } from '../cancellation';
import { figureWith } from '../clause';
import { costFigures, costOf } from '../cost';
import type { Entry } from '../entry';
import { reminderBefore } from '../reminders';

const recurring_billing: Entry = {
  title: 'Charges continue until you cancel',
  alsoCalled: 'recurring billing, autopay, subscription, continuous membership',
  why: 'Simply not using it does not stop the bills.',
  read: (clause) => {
    const cost = costOf(clause, /dues|member|subscri/);
    const { notice, how, when, isHard } = readCancellation(clause);
    const isEasy =
      (notice?.value ?? 0) <= 7 &&
      !clause.has(/annual|year/) &&
      (clause.has(/month|week/) || /cancel[^.]{0,60}any ?time/.test(clause.section));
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

const AFTER_TRIAL =
  /\b(?:then|after|thereafter|regular|standard|into|becomes|converts?|ends?|enrolled|charged?|billed|renews?)\b/;

const trial_conversion: Entry = {
  title: 'Trial turns into a paid plan',
  alsoCalled: 'free trial, introductory offer, promotion, negative option',
  why: 'It is easy to forget the date and pay for something you only meant to try.',
  read: (clause) => {
    const trial = figureWith(clause.periods, {
      before:
        /\b(?:first|(?:free|complimentary|on the house|on us|no (?:cost|charge)) for|trial(?: period)? (?:of|lasts|is|runs)(?: for)?|free|complimentary|introductory) $/,
      after:
        /^ (?:free|trial|intro|promo|complimentary|pass|taster|starter|preview|are free|is free)/,
    });
    const price = clause.amounts.findLast(
      ({ text, before }) => /(?:week|month|year)s?$/.test(text) && AFTER_TRIAL.test(before),
    );
    const { notice, how, when } = readCancellation(clause);
    return {
      severity: /\b(?:will|we'll) (?:remind|notify|send you a reminder)/.test(clause.section)
        ? 2
        : 3,
      says: [
        `When the trial or offer ends${trial ? ` after ${trial.text}` : ''}, you start paying ${price?.text ?? 'the regular price'} unless you cancel${how} ${when ? `${when} ahead` : 'first'}.`,
      ],
      ask: 'Ask for a reminder before the trial ends, and for billing to start only if you say yes.',
      replacement: [
        `Paid billing will begin only with ${clause.user.possessive} written consent, given after a reminder from ${clause.other.object} that states the price.`,
      ],
      figures: {
        ...costFigures(clause, price),
        noticeDays: notice?.value,
      },
      reminder: trial && reminderBefore('Last day to cancel the trial', trial, notice),
    };
  },
};

export const ONGOING_BILLING = { recurring_billing, trial_conversion };
