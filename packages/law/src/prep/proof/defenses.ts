import type { ClaimKind } from '../../states/types';
import { CLAIMS } from './claims';
import type { Proof } from './types';

const POSITION = {
  id: 'position',
  prompt: 'What you dispute',
  hint: 'Say only what is true: what you deny, what you do not know, and anything you agree with.',
};

export const DEBT_DEFENSE: Proof = {
  startedBy: 'the day of your last payment',
  gather:
    'Start with your own statements, records of payments, and every letter about this account.',
  questions:
    'Is this your account? Do you agree with the amount? When was your last payment? Have you dealt with this company before? Tell the truth, and do not guess.',
  points: [
    {
      id: 'debt-account',
      theirs: true,
      text: 'The account is yours and you agreed to its terms',
      examples:
        'Look for a contract or statements in your name. If it is not yours: an identity theft report, proof of where you lived',
    },
    {
      id: 'debt-owner',
      theirs: true,
      text: 'They own the debt',
      examples: 'If the debt was sold, look for a record of each sale that names your account',
    },
    {
      id: 'debt-amount',
      theirs: true,
      text: 'The amount is right',
      examples: 'Look for statements that show each charge, payment, fee and interest rate',
    },
    {
      id: 'debt-age',
      text: 'When you last paid, if you say the debt is too old',
      examples: 'Bank records, the last statement, your credit report',
    },
    {
      id: 'already-paid',
      text: 'Anything you paid, settled or disputed',
      examples: 'Receipts, a settlement letter, dispute letters, a bankruptcy order',
    },
  ],
  story: [
    POSITION,
    {
      id: 'missing-proof',
      prompt: 'What they have not shown',
      hint: 'Name any paper that is missing, such as the contract, the record of sale or a full statement.',
    },
    {
      id: 'defenses',
      prompt: 'Your defenses',
      hint: 'Each one that is true for you, with its date or amount.',
    },
  ],
};

const REPLIES: Record<ClaimKind, { text: string; examples: string; questions: string }> = {
  deposit: {
    text: 'Each deduction was fair, and you sent the list in time',
    examples:
      'The list and proof of mailing, before and after photos, repair bills, the rent record',
    questions:
      'When did the tenant move out? When did you send the list of deductions? Why is each one more than normal wear?',
  },
  unpaid_loan: {
    text: 'It was a gift, is not due yet, or was for less',
    examples: 'Messages from the time, bank records, a witness',
    questions: 'Did you get the money? Did you agree to pay it back? How much have you paid?',
  },
  bad_work: {
    text: 'You did the work as agreed, or offered to fix it',
    examples: 'The contract, agreed changes, photos, a sign-off, your license',
    questions: 'What did you agree to do? Was it finished? What did you do when they complained?',
  },
  damage: {
    text: 'You did not cause it, or it costs less to fix',
    examples: 'Photos, a report, a witness, your own estimate',
    questions: 'What happened? Was any of the damage already there? Have you told your insurer?',
  },
  refund: {
    text: 'You delivered what was promised',
    examples: 'The order, proof of delivery, the refund policy they saw',
    questions: 'What did you promise? What did they get? Why was there no refund?',
  },
  other: {
    text: 'Your side of what happened',
    examples: 'The agreement, messages, photos, a witness',
    questions: 'What did you agree to? What do you say happened?',
  },
};

export const defenseAgainst = (claim: ClaimKind): Proof => {
  const { questions, ...reply } = REPLIES[claim];
  return {
    startedBy: CLAIMS[claim].startedBy,
    gather: 'Start with the agreement, your messages with them, and records of anything you paid.',
    questions: `${questions} Do you agree with any part of the claim?`,
    points: [
      {
        id: 'their-claim',
        theirs: true,
        text: 'You are the one who owes it',
        examples: 'Look at whose name is on the agreement, and what they say you did',
      },
      {
        id: 'their-amount',
        theirs: true,
        text: 'The amount is right',
        examples: 'Look for bills or receipts that add up to the claim',
      },
      { id: 'your-side', ...reply },
      {
        id: 'already-paid',
        text: 'Anything you already paid or offered',
        examples: 'Receipts, bank records, messages',
      },
    ],
    story: [
      POSITION,
      {
        id: 'your-side',
        prompt: 'What happened',
        hint: 'Your side, in date order, in three or four sentences.',
      },
      {
        id: 'amount',
        prompt: 'The amount',
        hint: 'If you think it is wrong, say why and give your own figure.',
      },
    ],
  };
};
