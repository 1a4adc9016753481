import type { StateCode } from '@evenhand/api';
import { factsOf } from '../states';
import { contractRules as AZ } from '../states/az/contract-rules';
import { contractRules as CA } from '../states/ca/contract-rules';
import { contractRules as FL } from '../states/fl/contract-rules';
import { contractRules as IL } from '../states/il/contract-rules';
import { contractRules as NY } from '../states/ny/contract-rules';
import { contractRules as TX } from '../states/tx/contract-rules';
import type { ContractRule } from './contract-rule';
import { FEDERAL_RULES } from './federal-rules';
import { HOME_DEPOSIT, KEPT_HOME_DEPOSIT } from './scopes';

const STATE_RULES: Partial<Record<StateCode, ContractRule[]>> = { AZ, CA, FL, IL, NY, TX };

/** Every contract rule that holds in a state, the most particular first. */
export const contractRulesOf = (state: StateCode | null): ContractRule[] => {
  if (!state) return FEDERAL_RULES;
  const { returnDays } = factsOf(state).deposit;
  return [
    ...(STATE_RULES[state] ?? []),
    { ...HOME_DEPOSIT, ...returnDays },
    { ...KEPT_HOME_DEPOSIT, ...returnDays },
    ...FEDERAL_RULES,
  ];
};
