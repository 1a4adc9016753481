import type { CaseCheck } from '@evenhand/api';
import { cite } from '../../sources';
import type { Situation } from '../situation';
import { checkAge, checkAmount, checkDemand, checkDeposit } from './claim-checks';
import {
  checkDeadline,
  checkPastHearing,
  checkPrintedDate,
  checkServedContract,
  checkServiceDay,
  checkSmallAmount,
  checkUnknownCourt,
} from './date-checks';

const CHECKS = {
  deadline: checkDeadline,
  'printed-date': checkPrintedDate,
  'served-contract': checkServedContract,
  'unknown-court': checkUnknownCourt,
  'small-amount': checkSmallAmount,
  'service-day': checkServiceDay,
  'past-hearing': checkPastHearing,
  demand: checkDemand,
  deposit: checkDeposit,
  amount: checkAmount,
  age: checkAge,
};

const TONES: CaseCheck['tone'][] = ['urgent', 'warning', 'info', 'ok'];

export const checkCase = (situation: Situation): CaseCheck[] => {
  if (situation.facts.status === 'closed') return [];
  return Object.entries(CHECKS)
    .flatMap(([id, check]) => {
      const finding = check(situation);
      if (!finding) return [];
      const { sources = [], action = null, ...said } = finding;
      return [{ id, ...said, action, ...cite(...sources) }];
    })
    .sort((a, b) => TONES.indexOf(a.tone) - TONES.indexOf(b.tone));
};
