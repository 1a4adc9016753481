import { PRACTICE, read, recalled } from '../../sources';
import { DEFENDANTS, dollars, link } from '../shorthand';
import type { Steps } from '../types';
import { courtRule, form, procedureCode } from './citations';
import { SMALL_CLAIMS } from './courts';

export const bothSides: Steps = {
  evidence: [
    {
      id: 'witnesses',
      courts: SMALL_CLAIMS,
      text: 'If someone saw what happened, ask them to come.',
      reason:
        'If they will not, form SC-107 orders them to. You cannot make the other side hand over records before the hearing.',
      source: read(procedureCode('116.310, 116.520'), form('SC-100')),
    },
    {
      id: 'share-exhibits',
      courts: SMALL_CLAIMS,
      text: 'Ask the clerk whether you must share your exhibits before the hearing.',
      reason: 'Some counties require it.',
      source: recalled(PRACTICE),
    },
  ],
  hearing: [
    {
      id: 'advisor',
      courts: SMALL_CLAIMS,
      text: "Take your questions to your county's small claims advisor.",
      reason: 'The help is free.',
      source: read(form('SC-100')),
      action: link('Find my advisor', 'https://selfhelp.courts.ca.gov/small-claims-advisor'),
    },
    {
      id: 'postpone',
      courts: SMALL_CLAIMS,
      text: 'If you cannot make the date, ask to move it at least 10 days before.',
      reason:
        'Send a letter or form SC-150 with a good reason, and a copy to the other side. It costs $10 once the claim has been served. Go unless the court says yes.',
      source: read(procedureCode('116.570')),
    },
    {
      id: 'what-happens',
      courts: SMALL_CLAIMS,
      text: 'Know what will happen at the hearing.',
      reason:
        'Lawyers cannot speak for either side. The judge hears both of you, then decides that day or by mail. The side that sued must prove its claim, even if the other side does not come.',
      source: read(procedureCode('116.520, 116.530'), form('SC-100')),
    },
  ],
  afterwards: [
    {
      id: 'appeal',
      courts: SMALL_CLAIMS,
      packs: DEFENDANTS,
      text: 'If you go to the hearing and lose, you have 30 days to appeal.',
      reason:
        'Count from the day the clerk hands or mails you the decision. File form SC-140 and pay $75. You get a whole new hearing.',
      source: read(procedureCode('116.710, 116.750 to 116.770'), form('SC-100')),
    },
    {
      id: 'appeal',
      courts: ['superior'],
      upToCents: dollars(35_000),
      text: 'If you lose, you may have only 30 days to appeal.',
      reason:
        'In cases up to $35,000, count from the notice that judgment was entered. With no notice, the limit is 90 days from the judgment.',
      source: read(courtRule('8.822')),
    },
  ],
};
