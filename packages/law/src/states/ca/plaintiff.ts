import { PRACTICE, read, recalled, secondary } from '../../sources';
import { dollars, link } from '../shorthand';
import type { Steps } from '../types';
import { civilCode, courtRule, form, governmentCode, procedureCode } from './citations';

export const plaintiff: Steps = {
  before: [
    {
      id: 'ask-for-receipts',
      claims: ['deposit'],
      text: "In your letter, ask for the landlord's receipts and photos.",
      reason:
        'Since 2025, landlords must take photos to back up deductions. Give your new address too.',
      source: read(civilCode('1950.5(g), (h)')),
    },
    {
      id: 'special-notice',
      claims: ['bad_work', 'refund', 'other'],
      text: 'If you will say that a business misled you, write to it 30 days before you sue.',
      reason:
        'To get money under the Consumers Legal Remedies Act, send that notice by certified or registered mail.',
      source: read(civilCode('1782(a)')),
    },
    {
      id: 'public-body',
      claims: ['damage', 'other'],
      text: 'To sue a city, county or state agency, file a claim with it first.',
      reason:
        'You have only 6 months for an injury or damaged belongings, and 1 year for other claims.',
      source: read(governmentCode('911.2')),
    },
    {
      id: 'claim-allowed',
      overCents: dollars(2_500),
      text: 'Count your other small claims from this year.',
      reason: 'You can file only two claims over $2,500 in a calendar year, anywhere in the state.',
      source: read(procedureCode('116.231')),
    },
  ],
  filing: [
    {
      id: 'free-form',
      text: "Put your claim on the court's own free form, SC-100.",
      reason:
        'The clerk will not take a typed look-alike. Add form SC-100A if you need room for more names.',
      source: read(procedureCode('116.320'), courtRule('1.31')),
      action: link('Get form SC-100', 'https://selfhelp.courts.ca.gov/small-claims-forms'),
    },
    {
      id: 'list-charges',
      claims: ['unpaid_loan'],
      text: 'List the first amount owed, and each payment, fee and charge.',
      reason: 'A claim on a debt must show each of these on its own.',
      source: read(procedureCode('116.222')),
    },
    {
      id: 'clerk-check',
      text: 'Sign the form, and check it for what clerks send back.',
      reason:
        'Answer every item. Show how you worked out the amount, say that you asked for it, and say why you chose this courthouse. Head any extra page "SC-100, Item 3."',
      source: secondary(form('SC-100')),
    },
  ],
  service: [
    {
      id: 'serve-claim',
      text: 'Have the papers served on {opponent}. You cannot do it yourself.',
      reason:
        'Any adult who is not part of the case can hand them over. Or the clerk can mail them for $15 a person, which works only if they are signed for. Service must almost always happen in California.',
      source: read(procedureCode('116.232, 116.340, 414.10')),
    },
    {
      id: 'serve-in-time',
      text: 'Get that done at least 15 days before the hearing.',
      reason:
        'It is 20 days if they live outside the county. If the papers are left with someone else, a copy must also be mailed, 25 days before (30 outside the county).',
      source: read(procedureCode('116.340(b), (d)')),
    },
    {
      id: 'prove-claim-served',
      text: 'File the proof of service at least 5 days before the hearing.',
      reason: 'The person who served the papers fills in and signs form SC-104.',
      source: secondary(procedureCode('116.340(c)'), form('SC-104')),
    },
  ],
  afterwards: [
    {
      id: 'appeal',
      text: 'Know that you cannot appeal if you lose your own claim.',
      reason:
        'So bring all your proof the first time. If the other side loses, they have 30 days to appeal and get a new hearing.',
      source: read(procedureCode('116.710, 116.750, 116.770')),
    },
    {
      id: 'collect',
      text: 'If you win, wait out the 30 days for an appeal, then collect.',
      reason:
        'The court does not collect for you. If they do not pay, they must send you a list of what they own (form SC-133). With a writ (form EJ-130), you can reach their wages or bank account.',
      source: recalled(procedureCode('116.810, 116.830'), PRACTICE),
    },
  ],
};
