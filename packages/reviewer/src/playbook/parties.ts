import type { ContractKind, Viewpoint } from '@evenhand/api';
import { roleOf } from '../viewpoint/roles';

export interface Party {
  name: string;
  object: string;
  possessive: string;
}

const PRONOUNS: Party[] = [
  { name: 'you', object: 'you', possessive: 'your' },
  { name: 'I', object: 'me', possessive: 'my' },
  { name: 'we', object: 'us', possessive: 'our' },
];

const USUAL_ROLES: Partial<Record<ContractKind, [user: string, other: string]>> = {
  lease: ['Tenant', 'Landlord'],
  commercial_lease: ['Tenant', 'Landlord'],
  membership: ['Member', 'Company'],
  loan: ['Borrower', 'Lender'],
  guaranty: ['Guarantor', 'Creditor'],
  employment: ['Employee', 'Employer'],
  contractor: ['Contractor', 'Company'],
  waiver: ['Participant', 'Company'],
};

const isRole = (name: string) => roleOf(name.toLowerCase()) === name.toLowerCase();

const pronounOf = (name: string) =>
  PRONOUNS.find((party) =>
    Object.values(party).some((form) => form.toLowerCase() === name.toLowerCase()),
  );

/** Follows the contract's own habit, "Tenant" or "the Tenant", where the text shows it. */
const withArticle = (name: string, text: string): string => {
  if (/^the /i.test(name)) return `the ${name.slice(4)}`;
  const takesArticle = text.includes(name)
    ? text.includes(`he ${name}`) || text.includes(`THE ${name}`)
    : isRole(name) &&
      !/^(?:landlord|tenant|less(?:or|ee)|employee|borrower|member|resident)$/i.test(name);
  return takesArticle ? `the ${name}` : name;
};

const partyNamed = (name: string, text: string): Party => {
  const written = withArticle(name, text);
  return (
    pronounOf(name) ?? {
      name: written,
      object: written,
      possessive: `${written}${/s$/i.test(written) ? "'" : "'s"}`,
    }
  );
};

const plainNameOf = (name: string, text: string): string => {
  const bare = name.replace(/^the /i, '');
  if (/^management$/i.test(bare)) return 'management';
  return isRole(bare) ? `the ${bare.toLowerCase()}` : withArticle(name, text);
};

/** `user` and `other` as the contract names them, and `them`, the other side in our own voice. */
export const readParties = ({ contractKind, userParty, otherParty }: Viewpoint, text: string) => {
  const [userRole, otherRole] = USUAL_ROLES[contractKind] ?? ['Customer', 'Company'];
  const userName = userParty ?? /\b(?:[Yy]our?|I)\b/.exec(text)?.[0] ?? userRole;
  const otherName = otherParty ?? /\b[Ww]e\b/.exec(text)?.[0] ?? otherRole;
  const userIsOther = userName.toLowerCase() === otherRole.toLowerCase();

  return {
    user: partyNamed(userName, text),
    other: partyNamed(userIsOther && !otherParty ? 'the other party' : otherName, text),
    them:
      otherParty && !pronounOf(otherParty)
        ? plainNameOf(otherParty, text)
        : `the ${userIsOther ? 'other side' : otherRole.toLowerCase()}`,
  };
};
