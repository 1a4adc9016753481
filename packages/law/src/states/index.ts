import {
  SERVICE_METHODS,
  isSupportedState,
  type StateCode,
  type SupportedState,
} from '@evenhand/api';
import * as AZ from './az';
import * as CA from './ca';
import * as FL from './fl';
import { generalLawOf, type GeneralLaw } from './general/general-law';
import * as IL from './il';
import * as NY from './ny';
import * as TX from './tx';
import type { Court, ServiceMethod, StateFacts, StateLaw, StateRules } from './types';

const COVERED: Record<SupportedState, StateLaw> = { AZ, CA, FL, IL, NY, TX };

export const lawOf = (state: StateCode): StateLaw | GeneralLaw =>
  isSupportedState(state) ? COVERED[state] : generalLawOf(state);

/** Limits, limitation periods and deposit rules for any state. `rules` is null outside the six. */
export const factsOf = (
  state: StateCode,
): StateFacts & { rules: StateRules | null; smallClaimsFee: Court['claimFee'] } => {
  const { facts, rules, smallClaimsCourt } = lawOf(state);
  return { ...facts, rules, smallClaimsFee: smallClaimsCourt.claimFee };
};

/** The courts to choose from, ending with "I'm not sure". Empty outside the six states. */
export const courtsOf = (state: StateCode): Court[] => {
  const { courts, unknownCourt } = lawOf(state);
  return courts.length > 0 ? [...courts, unknownCourt] : [];
};

/** How the papers can arrive, and which day counts as the day of service for each. */
export const serviceMethodsOf = (
  state: StateCode,
): { key: ServiceMethod; label: string; dateHelp: string }[] => {
  const wording = {
    ...lawOf(state).service,
    personal: {
      label: 'Handed to me',
      dateHelp:
        'Use the day you were handed the papers. If they show an earlier day of service, use that.',
    },
    unknown: {
      label: "I'm not sure",
      dateHelp:
        'Use the earliest day they could have come. If you have no idea, use the day the court issued them.',
    },
  };
  return SERVICE_METHODS.map((key) => ({ key, ...wording[key] }));
};
