import type { StateCode } from '@evenhand/api';
import { courtFor, isDefending } from '../deadlines/case-facts';
import { lawOf } from '../states';
import type { Question } from './language/read-question';
import type { Asking, CaseRecord } from './types';

/** How people name each court. A state is asked only about the keys that it has. */
const COURT_NAMES: Partial<Record<string, RegExp>> = {
  justice: /\b(?:justice court|justice of peace|jp|precinct)\b/,
  county: /\b(?:county court|court at law)\b/,
  district: /\bdistrict court\b/,
  superior: /\b(?:superior court|limited civil)\b/,
  circuit: /\bcircuit court\b/,
  supreme: /\bsupreme court\b/,
  nyc_civil: /\bcivil court\b/,
  city_or_district: /\b(?<!york )(?:city|district) court\b/,
  town_or_village: /\b(?:town|village|justice) court\b/,
};

const SMALL_CLAIMS = /\b(?:small ?claims?|pre ?trial|sc ?100)\b/;
const NOT_SMALL_CLAIMS = /\b(?:not|isnt|than) (?:in )?small claims?\b/;
const NEW_YORK_CITY = /\b(?:nyc|new york city|brooklyn|queens|bronx|manhattan|staten island)\b/;

const courtNamedIn = ({ text, amounts }: Question, state: StateCode) => {
  const { courts, smallClaimsCourt } = lawOf(state);
  const named = courts.filter(({ key }) => COURT_NAMES[key]?.test(text));
  // In a follow-up the newest words come first.
  const [court] = named.sort(
    (a, b) => text.search(COURT_NAMES[a.key] ?? '') - text.search(COURT_NAMES[b.key] ?? ''),
  );
  if (SMALL_CLAIMS.test(text) && !NOT_SMALL_CLAIMS.test(text)) {
    const local = NEW_YORK_CITY.test(text) ? courts.find(({ key }) => key === 'nyc_civil') : court;
    return local?.smallClaimsPart ?? smallClaimsCourt;
  }
  // Where one court hears both kinds of case, its name alone does not tell which this is.
  const alsoHearsSmallClaims =
    court !== smallClaimsCourt && smallClaimsCourt.name.toLowerCase().startsWith(`${court?.key} `);
  const isTooLarge = amounts.some((cents) => cents > (smallClaimsCourt.limit?.value ?? Infinity));
  return alsoHearsSmallClaims && !isTooLarge ? undefined : court;
};

const sideIn = ({ text, weights }: Question) => {
  if (/\b(?:i|we|im) (?:sued|suing|sueing|won)\b|\bowe[sd]? me\b/.test(text)) return 'plaintiff';
  return weights.has('sued') ? 'defendant' : null;
};

/** The court and the side that a question is about: as it says, or else as the thread's case has it. */
export const settingOf = (
  question: Question,
  state: StateCode | null,
  record: CaseRecord | null,
): Pick<Asking, 'court' | 'side'> => {
  const named = (state && courtNamedIn(question, state)) ?? null;
  if (!record || record.pack.kind === 'settle_first')
    return { court: named, side: sideIn(question) };
  const own = courtFor(record.case);
  return {
    court: named ?? (own.key === 'unknown' ? null : own),
    side: isDefending(record.case) ? 'defendant' : 'plaintiff',
  };
};
