import { describe, expect, it } from 'vitest';
import { reviewContract } from '../review-contract';

const OPENING =
  'This agreement is between Pinecrest LLC ("Company") and the person signing below ("you").';

const categoriesIn = (clause) =>
  reviewContract({ pages: [`${OPENING}\n\n${clause}`] }).findings.map(
    (finding) => finding.category,
  );

describe('finding risky clauses', () => {
  it.each([
    [
      'auto_renewal',
      'This agreement renews automatically for one-year terms unless you cancel 60 days ahead.',
    ],
    ['auto_renewal', 'If we hear nothing from you by May 1, you are committed for another year.'],
    [
      'auto_renewal',
      'This agreernent sha11 autornatically renevv for successive terrns un1ess you cancel.',
    ],
    ['arbitration', 'ALL CLAIMS SHALL BE SETTLED BY FINAL AND\nBINDING ARBITRATION.'],
    [
      'arbitration',
      'A private referee, not a court, decides any disagreement, and the decision is final.',
    ],
    ['arbitration', 'All disputes shall be reso1ved by bind1ng arbitrati0n.'],
    [
      'non_compete',
      'For one year after leaving, you shall not work for any competitor within 20 miles.',
    ],
    [
      'non_compete',
      'For two years after termination you shall not:\n(a) solicit any customer of the Company.',
    ],
    [
      'personal_guarantee',
      'The undersigned personally and uncon-\nditionally guarantees all debts of the business.',
    ],
    [
      'non_compete',
      'You are free to work for a competitor of the Company within 20 miles on or after the date two years following termination of your employment.',
    ],
    ['personal_guarantee', 'If your business fails to pay, you will pay from your own savings.'],
    ['auto_renewal', 'Your place is held until you send us a withdrawal form.'],
    ['arbitration', 'If mediation fails, the dispute shall be settled by binding arbitration.'],
    ['one_sided', 'Each party waives trial by jury.'],
    ['hidden_fee', 'Returned check fee     $35'],
    ['hidden_fee', 'Leaving before the term ends costs you $400.'],
    ['one_sided', 'We may change these terms at any time without notice.'],
    ['one_sided', 'You shall indemnify and hold the Company harmless from all claims.'],
  ])('flags %s in %j', (category, clause) => {
    expect(categoriesIn(clause)).toEqual([category]);
  });

  it.each([
    'This agreement does not renew automatically.',
    'You may renew for another year by signing a new agreement.',
    'There is no cancellation fee.',
    'Late fee     $0',
    'The price is $60 a month.',
    'IN NO EVENT SHALL ANY PARTY BE LIABLE FOR LOST PROFITS OR INDIRECT DAMAGES.',
    'In no event shall any party be liable for indirect damages, including but not limited to lost sales.',
    'Many companies require binding arbitration, which in our view is unfair.',
    'All parties disclaim every implied warranty.',
    'If mediation fails, the parties may then agree to binding arbitration.',
    'Non-Binding Arbitration\n\nThis step comes before binding arbitration or a lawsuit.',
    'LUMBER $312.40\nNAILS $8.99\nSUBTOTAL $321.39\nTOTAL $347.90',
    'The parties may try non-binding arbitration, and either may then go to court.',
    'We guarantee your satisfaction or your money back.',
    'You are free to work for a competitor.',
    'You are free to work for anyone during and after this project, including competitors of the Company.',
    'Unpaid balance     $12,399.38',
    'Either party may end this agreement on thirty days’ notice.',
    'You may cancel at any time without notice.',
    'The Company shall indemnify and hold you harmless from all claims.',
    'The prevailing party may recover its attorney fees.',
    'You shall indemnify the Company against claims caused by your negligence. The Company shall indemnify you against claims caused by its negligence.',
  ])('leaves %j alone', (clause) => {
    expect(categoriesIn(clause)).toEqual([]);
  });
});
