import { PRACTICE, read, recalled } from '../../sources';
import { link } from '../shorthand';
import type { Steps } from '../types';
import {
  businessCode,
  civilRule,
  governmentCode,
  localCode,
  propertyCode,
  remediesCode,
} from './citations';

export const plaintiff: Steps = {
  before: [
    {
      id: 'forwarding-address',
      claims: ['deposit'],
      text: 'Give the landlord your new address in writing.',
      reason:
        'The landlord does not have to send anything until you do. Put it in your demand letter and keep a copy.',
      source: read(propertyCode('92.107')),
    },
    {
      id: 'special-notice',
      claims: ['bad_work', 'refund', 'other'],
      text: 'If you will say that a business misled you, write to it 60 days before you sue.',
      reason:
        'A claim under the Deceptive Trade Practices Act needs that notice, with your complaint and the amount. You have 2 years to bring it.',
      source: read(businessCode('17.505(a), 17.565')),
    },
    {
      id: 'claim-allowed',
      text: 'Check that justice court can hear your claim.',
      reason:
        'It can award money or personal property. It cannot hear libel or slander, divorce, or who owns land.',
      source: read(governmentCode('27.031')),
    },
  ],
  filing: [
    {
      id: 'free-form',
      text: "If you would rather fill in a form, ask for the court's free petition.",
      reason:
        'Texas has no required form, and most justice courts offer their own. Many also want a sworn statement on whether the other side is in the military.',
      source: recalled(PRACTICE),
      action: link('Open TexasLawHelp', 'https://texaslawhelp.org'),
    },
    {
      id: 'clerk-check',
      text: 'Sign your petition, and check it for what clerks send back.',
      reason:
        "It needs each side's name, address and phone number if you know it, the amount, why it is owed, and your signature.",
      source: read(civilRule('502.1, 502.2(a)')),
    },
  ],
  copies: [
    {
      id: 'copy-claim',
      text: 'Bring a copy of the petition for each person you sue, and one to keep.',
      reason:
        'The clerk attaches a copy to each citation, the paper that tells them they are being sued.',
      source: read(civilRule('501.1(d)')),
    },
  ],
  service: [
    {
      id: 'serve-claim',
      text: 'Have the papers served on {opponent}. You cannot do it yourself.',
      reason:
        'A constable, sheriff or certified process server can hand them over. Or the clerk can send them by certified mail that only that person may sign for.',
      source: read(civilRule('501.2')),
    },
    {
      id: 'service-fee',
      text: 'Be ready to pay about $75 to $150 for each person served.',
      reason: 'Each county sets its own price.',
      source: recalled(localCode('118.131')),
    },
    {
      id: 'prove-claim-served',
      text: 'Ask the clerk whether the proof of service is on file.',
      reason:
        'They have 14 days after service to answer. If they do not, the proof must be on file for 3 days before you can win by default.',
      source: read(civilRule('501.3(h), 502.5(d)')),
    },
  ],
  afterwards: [
    {
      id: 'collect',
      text: 'If you win and are not paid, ask the clerk how to collect.',
      reason:
        'You can send written questions about what they own, which they have 30 days to answer. An abstract of judgment, used to put a lien on land, costs $5. A judgment goes dormant after 10 years with no writ to collect it.',
      source: read(civilRule('500.8(b), 505.2'), remediesCode('34.001'), localCode('118.121')),
    },
  ],
};
