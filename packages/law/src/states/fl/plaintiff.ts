import { read, recalled } from '../../sources';
import { link } from '../shorthand';
import type { Steps } from '../types';
import { civilRule, smallClaimsForm, smallClaimsRule, statute } from './citations';

export const plaintiff: Steps = {
  before: [
    {
      id: 'dispute-deductions',
      claims: ['deposit'],
      text: "If you got a notice of the landlord's claim, object in writing within 15 days.",
      reason: 'Count from the day you got it. Keep proof that you sent your objection.',
      source: read(statute('83.49(3)')),
    },
    {
      id: 'forwarding-address',
      claims: ['deposit'],
      text: 'If you left early or rented month to month, find the notice you gave.',
      reason:
        "Unless the lease says otherwise, you had to give 7 days' written notice with an address. If you did not, the landlord did not have to send a notice of claim.",
      source: read(statute('83.49(5)')),
    },
  ],
  filing: [
    {
      id: 'free-form',
      text: 'If you would rather fill in a form, ask the clerk for a Statement of Claim.',
      reason: 'A short typed statement is fine too. The clerk must help you prepare it if you ask.',
      source: read(smallClaimsRule('7.050(a), (c)')),
      action: link('Open Florida Courts Help', 'https://help.flcourts.gov'),
    },
    {
      id: 'clerk-check',
      text: 'Sign your claim, and check it for what clerks send back.',
      reason:
        "Attach a copy of any contract or paper you are suing on. Give each side's name, address and phone. Add a summons (Form 7.322) and your email address (Form 7.315). If you want a jury, ask now.",
      source: read(smallClaimsRule('7.050, 7.150(a)')),
    },
  ],
  service: [
    {
      id: 'serve-claim',
      text: 'Have the papers served on {opponent}. You cannot do it yourself.',
      reason:
        'Use the sheriff or a process server. If they live in Florida, the clerk can send certified mail instead. It must be done within 120 days of filing.',
      source: read(smallClaimsRule('7.070'), civilRule('1.070(b)')),
    },
    {
      id: 'service-fee',
      text: 'Be ready to pay about $40 for each person the sheriff serves.',
      reason: 'Private servers set their own prices.',
      source: recalled(statute('30.231')),
    },
  ],
  afterwards: [
    {
      id: 'collect',
      text: 'If you win, ask the judge to order a Fact Information Sheet.',
      reason:
        'The other side then has 45 days to list what they own. Taking wages or bank money (garnishment) costs $85 to start. Recording a certified judgment that shows your address puts a lien on their land.',
      source: read(
        smallClaimsRule('7.221'),
        smallClaimsForm('7.343'),
        statute('34.041(1)(a), 55.10(1)'),
      ),
    },
  ],
};
