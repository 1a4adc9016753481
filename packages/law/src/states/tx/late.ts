import { read, recalled } from '../../sources';
import type { StateLaw } from '../types';
import { appellateRule, civilRule, remediesCode } from './citations';
import { HIGHER, JUSTICE } from './courts';

export const late: StateLaw['late'] = {
  noJudgment: [
    {
      id: 'late-answer',
      text: 'File your answer today, even though it is late.',
      reason:
        'Until the judge signs a judgment, an answer on file stops the other side from winning by default.',
      source: read(civilRule('239, 503.1(b)')),
    },
  ],
  judgment: [
    {
      id: 'set-aside',
      courts: [...JUSTICE, 'unknown'],
      text: 'You have 14 days from the day the judgment was signed to ask the judge to undo it.',
      reason:
        'In justice court this is a motion to set aside. Send the other side a copy by the next business day. If the judge has not ruled by day 21, it is denied.',
      source: read(civilRule('505.3')),
    },
    {
      id: 'late-appeal',
      courts: [...JUSTICE, 'unknown'],
      text: 'Or appeal within 21 days.',
      reason:
        'In justice court, count from the day the judgment was signed, or the day your motion was denied.',
      source: read(civilRule('506.1(a)')),
    },
    {
      id: 'set-aside',
      courts: HIGHER,
      text: 'You have 30 days from the day the judgment was signed to ask for a new trial.',
      reason:
        'If you did not hear of it within 20 days, you can ask the judge to count from the day you did. That start can be no later than day 90.',
      source: read(civilRule('306a(4), 329b(a)')),
    },
    {
      id: 'late-appeal',
      courts: HIGHER,
      text: 'Or appeal within 30 days.',
      reason:
        'If you took no part in the case, a narrower "restricted appeal" is open for 6 months.',
      source: read(appellateRule('26.1')),
    },
    {
      id: 'explain-default',
      text: 'Write down why you missed the date, and what your defense is.',
      reason:
        'Judges look for an accident or mistake, a real defense, and no harm to the other side. If the time above is gone, ask legal aid about a "bill of review," which is open for 4 years.',
      source: recalled('Craddock v. Sunshine Bus Lines, 133 S.W.2d 124', remediesCode('16.051')),
    },
  ],
};
