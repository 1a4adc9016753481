import { STATE_NAMES, formatCents, type StateCode, type SupportedState } from '@evenhand/api';
import { FEDERAL_CALENDAR } from '../federal';
import { LAW_AS_OF, PRACTICE, recalled } from '../../sources';
import { dollars } from '../shorthand';
import type { Court, StateFacts, StateLaw } from '../types';
import { A_TO_K } from './a-to-k';
import { L_TO_N } from './l-to-n';
import { O_TO_W } from './o-to-w';
import type { Cell, StateRow } from './state-row';

export type GeneralLaw = Omit<StateLaw, 'rules' | 'paperSigns'> & { rules: null };

type OtherState = Exclude<StateCode, SupportedState>;

const ROWS: Record<OtherState, StateRow> = { ...A_TO_K, ...L_TO_N, ...O_TO_W };

const factsFrom = (name: string, row: StateRow): StateFacts => {
  const { code, court, limit, years, deposit } = row;
  const ruleFrom = ([, section, mark, note]: Cell<unknown>, sentence: string) => ({
    text: [sentence, note, 'Confirm with the court or the statute.'].filter(Boolean).join(' '),
    citation: section.startsWith('§') ? `${code} ${section}` : section,
    asOf: LAW_AS_OF,
    mark,
  });
  return {
    smallClaimsCourt: {
      value: court,
      text: `Small claims in ${name} go to the ${court}.`,
      ...recalled(PRACTICE),
    },
    smallClaimsLimit: {
      value: dollars(limit[0]),
      ...ruleFrom(limit, `The small claims limit in ${name} is ${formatCents(dollars(limit[0]))}.`),
    },
    limitations: {
      written: {
        value: { years: years[0], atMost: row.yearsAtMost },
        ...ruleFrom(
          years,
          `The time to sue on a written contract in ${name} is ${years[0]} years.`,
        ),
      },
    },
    deposit: {
      // What starts the period differs from state to state, so no date is counted from it.
      returnDays: {
        value: null,
        ...ruleFrom(
          deposit,
          deposit[0]
            ? `A landlord in ${name} has ${deposit[0]} to return a deposit.`
            : `${name} sets no plain deadline to return a deposit.`,
        ),
      },
    },
  };
};

/** What can honestly be said of a state whose court rules we lack: three figures, and no day count. */
export const generalLawOf = (state: OtherState): GeneralLaw => {
  const facts = factsFrom(STATE_NAMES[state].replace(/^District/, 'the District'), ROWS[state]);
  const unknownCourt: Court = {
    key: 'unknown',
    name: "I'm not sure",
    howToTell: { text: "The court's name is at the top of the first page.", ...recalled(PRACTICE) },
    response: {
      value: 'unsure',
      text: 'Some courts need a written answer, some need you to come, and some need both. The summons says which. If you miss it, the other side can win without a trial.',
      ...recalled(PRACTICE),
    },
  };
  const smallClaimsCourt = {
    ...unknownCourt,
    key: 'small_claims',
    name: facts.smallClaimsCourt.value,
    limit: facts.smallClaimsLimit,
  };
  return {
    calendar: FEDERAL_CALENDAR,
    courts: [],
    unknownCourt: { ...unknownCourt, smallClaimsPart: smallClaimsCourt },
    smallClaimsCourt,
    service: {
      substituted: {
        label: 'Left with someone else or at my door',
        dateHelp: 'Use the day they were left, even if you saw them later.',
      },
      mail: {
        label: 'By mail',
        dateHelp: 'Use the day the mail came. If you do not know it, use the postmark.',
      },
    },
    facts,
    rules: null,
    defendant: {},
    plaintiff: {},
    bothSides: {},
    late: { noJudgment: [], judgment: [] },
    dates: [],
  };
};
