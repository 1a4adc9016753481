import type { StateCode } from '@evenhand/api';

type DepositLaw = {
  rule: string;
  /** Calendar days. Absent where the letter does not count the period. */
  days?: number;
  /** Set where the time runs only once the tenant has written, which this letter then does. */
  notice?: { question: string; before: string; now: string };
  /** Set where there is more to ask for than receipts and photographs. */
  records?: string;
  penalty: string;
};

/** What the demand letter tells a landlord. It is printed, so a change here needs a new version. */
export const DEPOSIT_LAW: Partial<Record<StateCode, DepositLaw>> = {
  AZ: {
    rule: 'Arizona Revised Statutes section 33-1321(D) gives a landlord 14 days, not counting Saturdays, Sundays and legal holidays, to send an itemized list of deductions and the amount due. The time runs once the tenancy has ended, the tenant has moved out and the tenant has made a demand.',
    notice: {
      question: 'When did you first ask for the deposit?',
      before: 'I first demanded the deposit on',
      now: 'This letter is my demand.',
    },
    penalty:
      'A landlord who does not comply owes the amount due, plus twice the amount wrongfully withheld, under section 33-1321(E).',
  },
  CA: {
    rule: 'California Civil Code section 1950.5(h) gives a landlord 21 calendar days after the tenant moves out to return the deposit, with an itemized statement of any deductions. Ordinary wear and tear cannot be charged.',
    days: 21,
    records:
      'the receipts or invoices, and your photographs of the unit from before and after any repairs or cleaning',
    penalty:
      'A landlord who keeps a deposit in bad faith can be ordered to pay up to twice the deposit, in addition to actual damages, under section 1950.5(m).',
  },
  FL: {
    rule: 'Section 83.49(3), Florida Statutes, gives a landlord 15 days after the lease ends and the tenant moves out to return the deposit, or 30 days to give written notice of a claim on it. A landlord who does not give a required notice in time forfeits the right to claim against the deposit.',
    days: 30,
    records:
      'proof of when and how you gave notice, and receipts and photographs for each deduction',
    penalty:
      "In a suit over a deposit, the party that wins is entitled to court costs and attorney's fees under section 83.49(3).",
  },
  IL: {
    rule: 'Under the Security Deposit Return Act, 765 ILCS 710/1, a landlord may deduct for damage only by sending an itemized statement within 30 days after the tenant moves out or the right to possession ends, whichever is later. Otherwise the whole deposit is due within 45 days after the tenant moves out.',
    days: 45,
    penalty:
      "A landlord who refuses the statement or gives it in bad faith, and does not repay in time, owes twice the deposit due, with court costs and attorney's fees.",
  },
  NY: {
    rule: 'New York General Obligations Law section 7-108(1-a) gives a landlord 14 days after the tenant moves out to return the deposit, with an itemized statement of any deductions. A landlord who misses that day may keep none of it. Ordinary wear and tear cannot be charged.',
    days: 14,
    penalty:
      'A landlord who willfully violates that section can be ordered to pay up to twice the deposit, in addition to actual damages.',
  },
  TX: {
    rule: 'Texas Property Code sections 92.103, 92.104 and 92.107 give a landlord 30 days to refund the deposit or itemize any deductions, once the tenant has moved out and given a forwarding address in writing. Normal wear and tear cannot be charged.',
    days: 30,
    notice: {
      question: 'When did you give your forwarding address in writing?',
      before: 'I gave my forwarding address in writing on',
      now: 'This letter is written notice of my forwarding address.',
    },
    penalty:
      "A landlord who keeps a deposit in bad faith owes $100, three times the amount wrongfully withheld and attorney's fees under section 92.109, which presumes bad faith if the 30 days pass with no refund or itemized list.",
  },
};
