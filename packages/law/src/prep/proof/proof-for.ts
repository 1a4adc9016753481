import type { Situation } from '../situation';
import { CLAIMS } from './claims';
import { DEBT_DEFENSE, defenseAgainst } from './defenses';
import type { Proof } from './types';

export const proofFor = ({ kind, defending, facts }: Situation): Proof => {
  if (kind === 'debt_defendant') return DEBT_DEFENSE;
  const claim = facts.claimKind ?? 'other';
  return defending ? defenseAgainst(claim) : CLAIMS[claim];
};
