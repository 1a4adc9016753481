import type { ContractKind } from '@evenhand/api';
import { gatherEvidence, type Evidence } from './evidence';
import { leaningOf } from './roles';

export interface Party {
  name: string;
  /** How often the contract has this party do something. */
  mentions: number;
  /** Above zero for the individual who signs, below for the drafter. */
  leaning: number;
}

const OPENING_LENGTH = 40_000;
const MOST_PARTIES = 5;
const SETTLED_LEANING = 3;

/** The contract's names for its parties, the most active first. */
export const partiesOf = (text: string, kind: ContractKind): Party[] => {
  const ranked = gatherEvidence(text.slice(0, OPENING_LENGTH)).sort(
    (a, b) => b.mentions - a.mentions,
  );
  const most = ranked[0]?.mentions ?? 0;
  const isParty = ({ name, mentions, personhood }: Evidence) =>
    mentions >= most / 12 &&
    (leaningOf(name, kind) !== undefined ||
      (mentions >= 2 && personhood >= Math.max(1, mentions / 5)));
  const parties = ranked.filter(isParty).slice(0, MOST_PARTIES);

  const busy = parties.filter(({ mentions }) => mentions >= most / 4).map(({ name }) => name);
  const signers = busy.filter((name) => name !== 'I' && (leaningOf(name, kind) ?? 0) >= 2);
  const hasDrafter = busy.some((name) => name !== 'we' && (leaningOf(name, kind) ?? 0) < 0);

  /** An "Owner" drafts beside a Tenant and signs beside a Contractor; a brand beside "you" drafts. */
  const leaningInCompany = (name: string): number => {
    const alone = leaningOf(name, kind);
    if (name === 'I' && signers.length > 0) return 0.3;
    if (alone) return alone;
    if (alone === 0 && hasDrafter && signers.every((signer) => signer === 'you')) return 2;
    return signers.length > 0 ? -1.8 : 0;
  };

  return parties.map(({ name, mentions, conduct, nature }) => {
    const usual = leaningInCompany(name);
    const shown = (3 * conduct) / (mentions + 2) + 1.5 * nature;
    return {
      name,
      mentions,
      leaning: usual + (Math.abs(usual) >= SETTLED_LEANING ? shown / 4 : shown),
    };
  });
};
