import { PRACTICE, recalled, type Fact } from '../../sources';
import { describeFee } from '../../states/fees';
import { link } from '../../states/shorthand';
import type { Fee, Step } from '../../states/types';
import type { Situation } from '../situation';
import { because } from '../wording';
import type { PlannedStep } from './plan';

const USUALLY = {
  redaction: {
    text: 'Court files are public. Most courts allow only the last four digits of a Social Security or account number, and some allow none.',
    ...recalled(PRACTICE),
  },
  fee: {
    text: 'Each court sets its own. Ask which kinds of payment it takes, too.',
    ...recalled(PRACTICE),
  },
  feeWaiver: {
    text: 'Courts have a form for people with a low income or on public benefits. Hand it in with your papers.',
    ...recalled(PRACTICE),
  },
};

const feeSteps = ({ law, facts }: Situation, fee: Fact<Fee> | undefined): Step[] => {
  const free = fee?.value.tiers[0]?.cents === 0;
  const sum = fee && describeFee(fee.value, facts.amountCents ?? null);
  const price = sum
    ? `Be ready to pay ${sum} when you file.`
    : 'Ask the clerk what it costs to file.';
  return [
    {
      id: 'fee',
      text: free ? 'Filing your answer is free.' : price,
      ...because(fee ?? USUALLY.fee),
    },
    {
      id: 'fee-waiver',
      text: free
        ? 'If a court cost comes up that you cannot afford, ask to have it waived.'
        : 'If you cannot afford the fee, ask to have it waived.',
      ...because(law.rules?.feeWaiver ?? USUALLY.feeWaiver),
    },
  ];
};

export const redactStep = ({ law }: Situation): Step => ({
  id: 'redact',
  text: 'Black out private numbers on anything you give the court.',
  ...because(law.rules?.redaction ?? USUALLY.redaction),
});

/** What anyone who files a paper needs, whichever side they are on. */
export const clerkSteps = (situation: Situation, fee: Fact<Fee> | undefined): PlannedStep[] => {
  const { rules } = situation.law;
  return [
    redactStep(situation),
    ...feeSteps(situation, fee),
    rules && {
      id: 'e-filing',
      text: 'Work out whether you will file online or on paper.',
      ...because(rules.eFiling),
      action: link('See how to file online', rules.eFiling.value),
    },
    {
      id: 'no-printer',
      text: 'No printer? Use a library or a copy shop.',
      reason:
        'They can print a PDF from your phone. You can also ask the clerk for a blank form to fill in by hand, or whether you can file online.',
    },
  ];
};

export const clerkOf = ({ facts, defending }: Situation): string => {
  if (facts.courtName) return `the clerk of ${facts.courtName}`;
  return defending ? 'the clerk of the court named on your papers' : 'the court clerk';
};
