import type { ClaimKind } from '../../states/types';
import type { Proof } from './types';

const DEMAND = {
  id: 'demand',
  text: 'You asked for the money',
  examples: 'Your demand letter, the mail receipt, any reply',
};

const story = (
  start: [string, string],
  problem: [string, string],
  amountHint: string,
): Proof['story'] => [
  { id: 'background', prompt: start[0], hint: start[1] },
  { id: 'problem', prompt: problem[0], hint: problem[1] },
  { id: 'amount', prompt: 'How you got to the amount', hint: amountHint },
  {
    id: 'demand',
    prompt: 'How you tried to settle it',
    hint: 'When you asked for the money, and what they said.',
  },
];

export const CLAIMS: Record<ClaimKind, Proof & { subject: string | null }> = {
  deposit: {
    subject: 'a security deposit',
    startedBy: 'the move-out day',
    gather:
      'Start with the lease, proof that you paid the deposit, and photos from moving in and out.',
    questions:
      'How much was the deposit? When did you move out and return the keys? Did you owe any rent? What shape was the home in? Did you get a list of deductions, and when?',
    points: [
      { id: 'agreement', text: 'You rented the home', examples: 'The lease, rent receipts' },
      {
        id: 'payment',
        text: 'You paid the deposit',
        examples: 'A receipt, a cashed check, a bank record',
      },
      {
        id: 'move-out',
        text: 'When you moved out and gave your new address',
        examples: 'Your notice, a key receipt, a text or email',
      },
      {
        id: 'condition',
        text: 'You left it in good shape, apart from normal wear',
        examples: 'Dated photos, the move-in checklist, a cleaning receipt',
      },
      {
        id: 'loss',
        text: 'The deposit was kept, or came back late or short',
        examples: "The landlord's list of deductions, the envelope's postmark, bank records",
      },
      DEMAND,
    ],
    story: story(
      [
        'Your lease and deposit',
        'When you moved in, what deposit you paid, and how you left the home.',
      ],
      ['What the landlord did', 'What came back and when, and which deductions you dispute.'],
      'The deposit, less what came back, plus any penalty you ask for.',
    ),
  },
  unpaid_loan: {
    subject: 'an unpaid loan',
    startedBy: 'the day payment was due',
    gather:
      'Start with the record of the money changing hands, and any message that mentions paying it back.',
    questions:
      'Was it a loan or a gift? Is anything in writing? When was it to be paid back? Was any of it paid? When did you last ask?',
    points: [
      {
        id: 'payment',
        text: 'You handed over the money',
        examples: 'A bank or payment app record, a cashed check',
      },
      {
        id: 'agreement',
        text: 'It was a loan, and when it was due',
        examples: 'A signed note, texts that promise to pay, a witness',
      },
      {
        id: 'loss',
        text: 'How much is still unpaid',
        examples: 'A list of each payment, with your bank records',
      },
      DEMAND,
    ],
    story: story(
      ['The loan', 'When you lent it, how much, and what they promised.'],
      ['What was not paid', 'When it was due, and any payments they made.'],
      'The loan, less each payment, plus any interest you both agreed on.',
    ),
  },
  bad_work: {
    subject: 'work that was not done right',
    startedBy: 'the day the work went wrong',
    gather:
      'Start with the estimate or contract, proof of what you paid, photos, and a written price to fix it.',
    questions:
      'What did they agree to do? What did you pay? What is wrong with the work? Did you let them try to fix it? What will the repair cost, and who says so?',
    points: [
      {
        id: 'agreement',
        text: 'What work was promised',
        examples: 'The contract, the estimate, texts, the ad',
      },
      { id: 'payment', text: 'What you paid', examples: 'Receipts, card or bank records' },
      {
        id: 'fault',
        text: 'The work was bad or unfinished',
        examples: 'Dated photos, a report from someone else in that trade',
      },
      {
        id: 'loss',
        text: 'What it costs to put right',
        examples: 'A paid bill, or two written estimates that list each item',
      },
      { ...DEMAND, text: 'You asked them to fix it or pay' },
    ],
    story: story(
      ['The job', 'What you hired them to do, when, and for how much.'],
      ['What went wrong', 'What is wrong or unfinished, and when you told them.'],
      'The cost to fix or finish it, or what you paid for work not done.',
    ),
  },
  damage: {
    subject: 'damage to property',
    startedBy: 'the day of the damage',
    gather: 'Start with photos, any police or incident report, and written repair prices.',
    questions:
      'What happened, and who saw it? Why was it their fault? What was the item worth before? What does the repair cost? Did insurance pay any of it?',
    points: [
      {
        id: 'ownership',
        text: 'The property is yours',
        examples: 'A title, a registration, a receipt',
      },
      {
        id: 'fault',
        text: 'They caused the damage',
        examples: 'Photos or video, a report, a witness, a message that admits it',
      },
      {
        id: 'condition',
        text: 'How it looked before and after',
        examples: 'Dated photos, service records',
      },
      {
        id: 'loss',
        text: 'What the repair costs, or what the item was worth',
        examples: 'A paid bill, two written estimates, prices of like items',
      },
      DEMAND,
    ],
    story: story(
      ['What happened', 'The day, the place, and what they did.'],
      ['The damage', 'What was harmed, and why it was their fault.'],
      'The repair cost or lost value, less anything already paid.',
    ),
  },
  refund: {
    subject: 'a refund',
    startedBy: 'the day of the purchase',
    gather: 'Start with the receipt, the ad or warranty, and your messages with the seller.',
    questions:
      'What did you buy, and when? What were you promised? What was wrong? Did you return it or cancel? What does the refund policy say?',
    points: [
      {
        id: 'payment',
        text: 'What you bought and paid',
        examples: 'The receipt, the order, a card record',
      },
      {
        id: 'agreement',
        text: 'What you were promised',
        examples: 'The ad, the warranty, the contract, the refund policy',
      },
      {
        id: 'fault',
        text: 'It was faulty, never came, or was canceled',
        examples: 'Photos, tracking records, your notice to cancel',
      },
      { ...DEMAND, text: 'You asked for a refund and did not get it' },
    ],
    story: story(
      ['What you bought', 'When, for how much, and what you were promised.'],
      ['What went wrong', 'What you got instead, and when you returned it or canceled.'],
      'What you paid, less anything refunded.',
    ),
  },
  other: {
    subject: null,
    startedBy: 'the day the problem began',
    gather: 'Start with anything in writing: the agreement, receipts, photos and messages.',
    questions:
      'What did you agree to? What did they do wrong, and when? How did you work out the amount? Did you try to settle it?',
    points: [
      {
        id: 'agreement',
        text: 'What they were supposed to do',
        examples: 'A contract, an invoice, texts or emails',
      },
      {
        id: 'payment',
        text: 'You did your part',
        examples: 'Receipts, bank records, proof of your work',
      },
      { id: 'fault', text: 'What they did wrong', examples: 'Photos, messages, a witness' },
      {
        id: 'loss',
        text: 'What it cost you',
        examples: 'Bills, estimates, a list that adds up to your claim',
      },
      DEMAND,
    ],
    story: story(
      ['The agreement', 'What each of you was to do, and when.'],
      ['What went wrong', 'What they did or failed to do, with dates.'],
      'Each cost, and the total.',
    ),
  },
};
