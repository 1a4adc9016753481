import { dollars } from '../../../states/shorthand';
import { writeWorksheet } from '../../small-claims/worksheet';
import type { Maybe } from '../../writing/blocks';
import type { DocumentContent } from '../../writing/content';
import { countyOf } from '../../writing/court-paper';
import { filerOf } from '../../writing/filer';
import type { Given } from '../../writing/given';

export const LARGER_CLAIM = dollars(2_500);

/** Keyed by the letters of item 5. */
export const VENUES = {
  a: 'They live or do business there, or the contract, damage or injury happened there',
  b: 'It is about consumer goods, services or a loan, and the buyer signed or lived there',
  c: 'It is about a retail installment contract, and the buyer signed or lived there',
  d: 'It is about a financed vehicle, and the buyer signed, lived or keeps it there',
  e: 'Another reason',
};

export const SPECIAL_CASES = {
  business_name: 'I do business under a name that is not my own',
  payday_lender: 'I am a payday lender',
  more_defendants: 'I am suing more than one person or business',
  military: 'Someone that I am suing is on active military duty',
};

const yesOrNo = (yes: boolean) => (yes ? 'Yes' : 'No');

export const writeClaimWorksheet = (given: Given): DocumentContent => {
  const box = (special: keyof typeof SPECIAL_CASES, label: string): Maybe<[string, string]> =>
    given.is('specialCases', special) && [label, 'Check the box'];
  const plaintiff = filerOf(given);
  return writeWorksheet({
    title: 'Worksheet for form SC-100',
    subtitle: 'Your answers for a California small claim, item by item',
    instructions:
      "California requires form SC-100, Plaintiff's Claim and Order to Go to Small Claims Court. Get it free at courts.ca.gov or from the clerk, and copy these answers onto it.",
    items: {
      'Page 1: The court': [
        ['County', countyOf(given, 'CA')],
        ['Street address', given.text('courtAddress')],
      ],
      'Item 1: The plaintiff': [
        ['Name', plaintiff.name],
        ['Phone', given.text('yourPhone')],
        ['Address', plaintiff.address.join(', ')],
        ['Email', given.text('yourEmail')],
        box('business_name', 'Fictitious name (attach SC-103)'),
        box('payday_lender', 'Payday lender'),
      ],
      'Item 2: The defendant': [
        ['Name', given.text('opposingParty')],
        ['Phone', given.text('theirPhone')],
        ['Address', given.oneLineAddress('their')],
        ['Agent for service', given.text('agentName')],
        ["Agent's job title", given.text('agentTitle')],
        ["Agent's address", given.oneLineAddress('agent')],
        box('more_defendants', 'More defendants (attach SC-100A)'),
        box('military', 'Active military duty (add the name)'),
      ],
      'Item 3: The claim': [
        ['Amount owed', given.text('amount')],
        ['a. Why it is owed', given.text('reason')],
        ['b. When it happened', given.day('aroseOn')],
        ['c. How you calculated it', given.text('calculation')],
        ['If you need more space', 'Check the box, and attach a sheet headed "SC-100, Item 3"'],
      ],
      'Items 4 to 11': [
        [
          '4. Asked them to pay',
          `${yesOrNo(given.yes('demanded'))}\n${given.text('whyNoDemand')}`.trim(),
        ],
        [
          '5. Why this courthouse',
          `Box ${given.text('venue')}: ${given.text('otherVenue') || given.pick('venue', VENUES)}`,
        ],
        ['6. ZIP code of that place', given.text('venueZip')],
        [
          '7. Attorney-client fee dispute',
          given.yes('arbitrated')
            ? 'Yes. Check the arbitration box and attach SC-101'
            : yesOrNo(given.yes('feeDispute')),
        ],
        [
          '8. Suing a public entity',
          given.yes('publicEntity')
            ? `Yes. A claim was filed on ${given.day('publicClaimOn')}`
            : 'No',
        ],
        ['9. Over 12 claims in 12 months', yesOrNo(given.yes('frequentFiler'))],
        ['10. Claim is over $2,500', yesOrNo(given.cents('amount') > LARGER_CLAIM)],
        ['11. No right to appeal', 'Read it, then date and sign the form under penalty of perjury'],
        ['Name to print beside the signature', plaintiff.signer],
      ],
    },
  });
};
