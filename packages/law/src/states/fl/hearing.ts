import { read } from '../../sources';
import type { Steps } from '../types';
import { appellateRule, civilRule, smallClaimsForm, smallClaimsRule } from './citations';
import { SMALL_CLAIMS } from './courts';

export const bothSides: Steps = {
  evidence: [
    {
      id: 'witnesses',
      courts: SMALL_CLAIMS,
      text: 'Line up your witnesses for the trial, not for the pretrial conference.',
      reason:
        'A written estimate or statement usually counts only if the person who wrote it comes.',
      source: read(smallClaimsRule('7.140(f)'), smallClaimsForm('7.323')),
    },
  ],
  hearing: [
    {
      id: 'postpone',
      courts: SMALL_CLAIMS,
      text: 'If you cannot make a date, ask the court ahead of time to move it.',
      reason: 'You need a good reason, and the court must approve it first. Go unless it says yes.',
      source: read(smallClaimsRule('7.130(a)'), smallClaimsForm('7.322')),
    },
    {
      id: 'what-happens',
      courts: SMALL_CLAIMS,
      text: 'Expect two court dates: a pretrial conference, then a trial.',
      reason:
        "Bring your papers to the first, but no witnesses. Anyone who goes for a business must be allowed to settle. You may meet a mediator, who helps you talk about a deal. If there is none, the trial comes within 60 days, with at least 10 days' notice. Lawyers are allowed.",
      source: read(smallClaimsRule('7.090'), smallClaimsForm('7.322')),
    },
  ],
  afterwards: [
    {
      id: 'appeal',
      text: 'If you lose, you have 15 days to ask for a new trial and 30 days to appeal.',
      reason:
        'To be safe, count from the day the judge decides. Ask ahead whether the trial will be recorded: you may have to hire a court reporter.',
      source: read(
        smallClaimsRule('7.180(a), 7.230'),
        civilRule('1.530(b)'),
        appellateRule('9.110(b)'),
      ),
    },
  ],
};
