import { monthsOf } from '../../figures';
import { figureWith, type Clause } from '../clause';
import type { Entry } from '../entry';

/** "Customers served in the last two years" looks back; it isn't how long the ban lasts. */
const LOOKS_BACK = /\b(?:last|final|past|prior|preceding|previous) $/;
const LEADS_UP = /^(?: period)?(?: immediately)? (?:before|prior|preceding)/;

const AFTERWARD =
  /^(?: period)?(?: immediately)? (?:thereafter|(?:after|following)\b[^,]{0,50}\b(?:terminat|end|leav|separat|expir|depart|quit|moving out|last ))/;
const SMALL_HOLDING =
  /\b(?:except|other than|provided|may|nothing|not (?:prohibit|prevent|apply))\b.{0,200}\b(?:publicly|stock|securities|shares)/;

const WIDE_AREAS = {
  'anywhere in the world': /worldwide|(?:in|throughout) the world|globally/,
  'anywhere in North America': /(?:anywhere (?:with)?in|throughout) north america/,
  'anywhere in the country':
    /nationwide|(?:anywhere (?:with)?in|throughout) the (?:united states|country|u\.s)/,
};

const readRestraint = (clause: Clause) => {
  const spans = clause.periods.filter(
    ({ before, after, value }) => value >= 28 && !LOOKS_BACK.test(before) && !LEADS_UP.test(after),
  );
  const length =
    figureWith(spans, {
      before: /\b(?:for|until|during)(?: the| a period of)? $/,
      after: AFTERWARD,
    }) ?? spans.find(({ after }) => !after.startsWith(' of '));
  const radius = clause.figures.find(({ kind }) => kind === 'distance');
  const [wideArea] = clause.which(WIDE_AREAS);
  const area = radius ? `within ${radius.text}` : wideArea;
  const months = length && monthsOf(length);
  return {
    reach: `${length ? ` for ${length.text}${AFTERWARD.test(length.after) ? ' after this ends' : ''}` : ''}${area ? `${length ? ',' : ''} ${area}` : ''}`,
    isWide: Boolean(wideArea),
    /** A length to propose, always under the clause's own. */
    shorter: months !== undefined && months <= 6 ? `${Math.round(months * 15)} days` : '6 months',
    figures: { termMonths: months, miles: radius?.value },
  };
};

const non_competition: Entry = {
  title: 'Limits where you can work',
  alsoCalled: 'non-compete, noncompete, covenant not to compete, restrictive covenant',
  why: 'That can keep you from taking a job or starting a business in that field.',
  read: (clause) => {
    const { reach, isWide, shorter, figures } = readRestraint(clause);
    const { termMonths = 12, miles } = figures;
    const isSweeping = termMonths > 36 || (isWide && termMonths > 24);
    const stake = clause.figures.find(({ kind, value }) => kind === 'percent' && value <= 10);
    const isNarrow = termMonths <= 6 && !isWide;
    return {
      severity: 4 + Number(isSweeping) - Number(isNarrow),
      says: [
        `This restricts you from work or business that competes with ${clause.them}${reach}.`,
        stake &&
          clause.has(SMALL_HOLDING) &&
          `It has an exception for owning a small share of a company, with a limit of ${stake.text}.`,
      ],
      ask: `Ask to remove it, or to limit it to ${shorter}, ${miles && miles > 5 ? '5 miles' : 'a small area'} and a short list of named competitors.`,
      replacement: [
        `After this agreement ends, ${clause.user.name} may work for or own any business, but will not use or disclose ${clause.other.possessive} confidential information.`,
      ],
      figures,
    };
  },
};

const customer_non_solicit: Entry = {
  title: 'Limits which customers you can serve',
  alsoCalled: 'non-solicitation of customers or clients, non-solicit, non-circumvention',
  why: 'That can cut you off from people you would count on for work.',
  read: (clause) => {
    const { reach, shorter, figures } = readRestraint(clause);
    return {
      severity: (figures.termMonths ?? 0) > 36 ? 4 : 3,
      says: [
        `This restricts you from going after the customers or business contacts of ${clause.them}${reach}.`,
      ],
      ask: `Ask to limit it to ${shorter} and to customers you served yourself, and to leave out anyone who comes to you first.`,
      replacement: [
        `For ${shorter} after this agreement ends, ${clause.user.name} will not solicit customers whom ${clause.user.name} personally served in its last year.`,
        'This does not cover general advertising or a customer who makes the first contact.',
      ],
      figures,
    };
  },
};

const staff_non_solicit: Entry = {
  title: 'No recruiting their staff',
  alsoCalled: 'non-solicitation of employees, no-hire, no-poach',
  why: 'This matters if you later want to work with any of them.',
  read: (clause) => {
    const { reach, shorter, figures } = readRestraint(clause);
    return {
      severity: (figures.termMonths ?? 0) > 24 || clause.amounts.length > 0 ? 3 : 2,
      says: [
        `This restricts you from ${clause.has(/\bhir(?:e|ing)\b|\bemploy\b/) ? 'hiring' : 'recruiting'} people who work for ${clause.them}${reach}.`,
      ],
      ask: `Ask to limit it to ${shorter}, and to allow public job ads and people who contact you first.`,
      replacement: [
        `For ${shorter} after this agreement ends, ${clause.user.name} will not directly recruit ${clause.other.possessive} current staff.`,
        'This does not cover public job ads or a person who makes the first contact.',
      ],
      figures,
    };
  },
};

const exclusivity: Entry = {
  title: 'You can deal only with them',
  alsoCalled: 'exclusivity, exclusive dealing, moonlighting, outside work, second job',
  why: 'You could have to turn down a better offer.',
  read: (clause) => {
    const { reach, figures } = readRestraint(clause);
    const isWork =
      ['employment', 'contractor'].includes(clause.kind) && !clause.has(/\bbuy|purchase/);
    return {
      severity: clause.kind === 'employment' ? 2 : 3,
      says: [
        `This restricts you from ${isWork ? 'working for' : 'making this kind of deal with'} anyone but ${clause.them}${reach}.`,
      ],
      ask: isWork
        ? 'Ask to allow outside work that does not compete or get in the way of your duties.'
        : 'Ask to make the deal non-exclusive, or to be able to end the exclusive part on short notice.',
      replacement: [
        'This agreement is not exclusive.',
        `${clause.user.name} may ${isWork ? 'do other work' : 'deal with others'}, so long as ${clause.user.possessive} duties under it are met.`,
      ],
      figures,
    };
  },
};

export const RESTRAINTS = { non_competition, customer_non_solicit, staff_non_solicit, exclusivity };
