import type { ContractKind } from '@evenhand/api';

const leaning = (weight: number, roles: string): [string, number][] =>
  roles.split(/\s+/).map((role) => [role, weight]);

const CRAFTS = 'designer developer writer copywriter editor illustrator translator videographer';

/** How surely a role names the individual who signs (above zero) or the drafter (below). */
export const ROLE_LEANINGS: ReadonlyMap<string, number> = new Map([
  ...leaning(4, 'subtenant sublessee'),
  ...leaning(
    3,
    `you tenant lessee resident renter occupant lodger member borrower debtor maker cardholder
    cardmember applicant employee executive intern worker subscriber customer consumer buyer
    purchaser homeowner patient student participant guest releasor undersigned franchisee licensee
    freelancer traveler passenger boarder policyholder depositor guarantor cosigner
    co-signer co-maker obligor promisor hirer leaseholder accountholder passholder mortgagor trainee
    apprentice`,
  ),
  ...leaning(
    2,
    'i user client rider player athlete patron camper attendee candidate stylist roommate subcontractor',
  ),
  ...leaning(
    1,
    'parent guardian family merchant driver artist author creator shipper exhibitor associate instructor',
  ),
  ...leaning(0, 'owner holder operator trainer'),
  ...leaning(-1, 'contractor consultant advisor agent manager vendor supplier seller'),
  ...leaning(-1, CRAFTS),
  ...leaning(-2, 'photographer coach host carrier mover broker builder installer'),
  ...leaning(-2, 'management center facility firm agency association publisher venue school'),
  ...leaning(-2, 'salon shop store clinic academy university college marina resort camp kennel'),
  ...leaning(
    -3,
    `we landlord lessor lender creditor bank issuer company corporation employer club gym studio
    provider dealer franchisor licensor releasees obligee promisee noteholder mortgagee institution`,
  ),
  ...leaning(-4, 'sublandlord sublessor'),
]);

const HIRED_ROLES = new Set(
  `contractor subcontractor consultant advisor photographer ${CRAFTS}`.split(' '),
);

/** The role that a lowercase word names, in the singular. */
export const roleOf = (word: string): string | undefined =>
  [word, word.replace(/(?<=...)s$/, '')].find((form) => ROLE_LEANINGS.has(form));

/** A homeowner hires a contractor, but in a contractor agreement the contractor is the one who signs. */
export const leaningOf = (name: string, kind: ContractKind): number | undefined => {
  const role = roleOf(name.toLowerCase()) ?? '';
  if (kind === 'contractor' || kind === 'employment') {
    if (HIRED_ROLES.has(role)) return role === 'subcontractor' ? 4 : 3;
    if (role === 'client' || role === 'customer') return -1;
  }
  if (role === 'guarantor') return kind === 'guaranty' ? 6 : 1;
  return ROLE_LEANINGS.get(role);
};
