import { ROLE_LEANINGS } from './roles';

export type Side = 'user' | 'other';

/** The side that each name, in lowercase, stands for. */
export type Sides = ReadonlyMap<string, Side>;

const PRONOUN_FORMS = new Map([
  ['you', ['you', 'your', 'yours', 'yourself']],
  ['we', ['we', 'us', 'our', 'ours', 'ourselves']],
  ['i', ['i', 'me', 'my', 'mine', 'myself']],
]);

/** These often mean third persons ("any customer of the Company"), so they must be shown to be parties. */
const COMMON_NOUNS = new Set(
  'customer employee member guest worker student patient consumer buyer purchaser occupant resident bank provider gym studio club corporation'.split(
    ' ',
  ),
);

const OFTEN_SEVERAL = new Set('tenant lessee renter borrower guarantor landlord lessor'.split(' '));

const usualNames = (direction: 1 | -1): string[] =>
  [...ROLE_LEANINGS]
    .filter(([role, leaning]) => direction * leaning >= 3 && !COMMON_NOUNS.has(role))
    .flatMap(([role]) => (OFTEN_SEVERAL.has(role) ? [role, `${role}s`] : [role]));

const formsOf = (name: string): string[] =>
  PRONOUN_FORMS.get(name.toLowerCase()) ?? [name.toLowerCase()];

const entries = (names: string[], side: Side): [string, Side][] =>
  names.flatMap(formsOf).map((word) => [word, side]);

export const sidesOf = (userNames: string[], otherNames: string[]): Sides =>
  new Map([
    ...entries(['I', ...usualNames(1)], 'user'),
    ...entries([...usualNames(-1), ...otherNames], 'other'),
    ...entries(userNames, 'user'),
  ]);

export const oppositeSides = (sides: Sides): Sides =>
  new Map([...sides].map(([word, side]) => [word, side === 'user' ? 'other' : 'user']));

export const PRONOUN_SIDES: Sides = new Map([
  ...entries(['you'], 'user'),
  ...entries(['we'], 'other'),
]);
