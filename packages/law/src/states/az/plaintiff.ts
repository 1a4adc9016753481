import { read } from '../../sources';
import type { Steps } from '../types';
import { smallClaimsRule, statute } from './citations';
import { FREE_FORMS } from './courts';

export const plaintiff: Steps = {
  before: [
    {
      id: 'dispute-deductions',
      claims: ['deposit'],
      text: 'If you got a list of deductions, dispute it in writing within 60 days.',
      reason: 'Count from the day it was mailed. After that you lose the claim.',
      source: read(statute('33-1321(D)')),
    },
    {
      id: 'claim-allowed',
      text: 'Check that you can use small claims court.',
      reason:
        'You must have been part of the first deal. It cannot hear libel, slander, evictions or claims against the government, or order anyone to do something.',
      source: read(statute('22-503, 22-512(A)')),
    },
  ],
  filing: [
    {
      id: 'free-form',
      text: "If you would rather fill in a form, get the state's free Complaint, LJSC00001F.",
      reason:
        'Your court may prefer its own version. The court gives you the summons and a notice to serve with it.',
      source: read(smallClaimsRule('5(b), 19')),
      action: FREE_FORMS,
    },
    {
      id: 'clerk-check',
      text: 'Check every name and figure. You cannot change your claim later.',
      reason:
        'It needs the right legal names, your address, email and phone, the amount and your reasons. It must also carry the bold warning that there is no appeal.',
      source: read(smallClaimsRule('2, 4'), statute('22-504(B)')),
    },
  ],
  service: [
    {
      id: 'serve-claim',
      text: 'Serve the claim, the summons and the notice on {opponent}.',
      reason:
        'You may send them yourself by certified or registered mail with a return receipt. Or hire a constable, sheriff or process server.',
      source: read(smallClaimsRule('5')),
    },
    {
      id: 'prove-claim-served',
      text: 'File the proof of service within 45 days of filing your claim.',
      reason:
        'If you do not, the case is dismissed. For mail, use form LJSC00003F with the signed receipt.',
      source: read(smallClaimsRule('5')),
    },
  ],
  deadlines: [
    {
      id: 'ask-for-default',
      text: 'If they do not answer in 20 days, ask the clerk how to apply for a default.',
      reason:
        'The case can be dismissed 65 days after service if there is no hearing date and you have not applied.',
      source: read(smallClaimsRule('5, 7')),
    },
  ],
  afterwards: [
    {
      id: 'collect',
      text: 'If you win, the money is due at once.',
      reason:
        'If they do not pay, you can have them questioned about what they own, and reach their wages or property. The judgment lasts 10 years. Once you are paid, you must tell the court within 30 days.',
      source: read(statute('12-1551, 22-520, 22-524, 22-525'), smallClaimsRule('18')),
    },
  ],
};
