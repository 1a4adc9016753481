import { read, recalled } from '../../sources';
import { link } from '../shorthand';
import type { Steps } from '../types';
import { courtRule, procedureCode } from './citations';

export const plaintiff: Steps = {
  before: [
    {
      id: 'local-deposit-law',
      claims: ['deposit'],
      text: 'If you rented in Chicago or elsewhere in Cook County, look up the local deposit law.',
      reason: 'Both have their own rules, with a penalty of twice the deposit.',
      source: recalled(
        'Chicago Municipal Code § 5-12-080',
        'Cook County Residential Tenant and Landlord Ordinance',
      ),
    },
    {
      id: 'claim-allowed',
      text: 'Check that you can use small claims court.',
      reason: 'It can only award money. A corporation needs a lawyer to sue.',
      source: read(courtRule('281, 282(b)')),
    },
  ],
  filing: [
    {
      id: 'free-form',
      text: "Get the state's free Small Claims Summons, and fill it in.",
      reason:
        'The summons must follow the state form. For the claim itself, you can use the Small Claims Complaint form or a short typed one.',
      source: read(courtRule('101(b), 282(a), 283')),
      action: link('Get the free forms', 'https://ilcourts.info/forms'),
    },
    {
      id: 'clerk-check',
      text: 'Sign your claim, and check it for what clerks send back.',
      reason:
        "It needs both sides' names and addresses, your phone, the amount, the reason and the dates. Attach any contract you are suing on, or swear why you cannot. If you want a jury, ask now.",
      source: read(courtRule('282(a), 285')),
    },
  ],
  service: [
    {
      id: 'serve-claim',
      text: 'Have the papers served on {opponent}. You cannot do it yourself.',
      reason:
        'Use the sheriff or a licensed private detective. In most counties the clerk can send certified mail to an Illinois address, for $2 plus postage.',
      source: read(procedureCode('2-202(a)'), courtRule('284')),
    },
    {
      id: 'serve-in-time',
      text: 'Get that done at least 21 days before the court date.',
      reason: 'The date is set 40 to 61 days after the summons is issued, so start right away.',
      source: read(courtRule('102(b), 283')),
    },
  ],
  afterwards: [
    {
      id: 'collect',
      text: 'If you win and are not paid, ask the clerk for a "citation to discover assets."',
      reason:
        'It makes them tell you what they own. You can also ask for part of their wages, or put a lien on their land. The judge may allow payments for up to 3 years.',
      source: read(procedureCode('2-1402', '12-101', '12-803'), courtRule('288')),
    },
  ],
};
