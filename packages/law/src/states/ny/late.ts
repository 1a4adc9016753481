import { CASE_LAW, PRACTICE, read, recalled } from '../../sources';
import type { StateLaw } from '../types';
import { practiceLaw } from './citations';

export const late: StateLaw['late'] = {
  noJudgment: [
    {
      id: 'late-answer',
      text: 'File and serve your answer today, even though it is late.',
      reason:
        "You can also ask the other side's lawyer to agree to more time, in writing. If they refuse your answer, the judge can make them take it if you have a good excuse.",
      source: recalled(practiceLaw('3012(d)'), PRACTICE),
    },
  ],
  judgment: [
    {
      id: 'set-aside',
      text: 'Ask the clerk for an "order to show cause" to undo the judgment.',
      reason:
        'In it, ask the judge to pause collection too. Give your reason for missing the date, and your defense.',
      source: recalled(practiceLaw('5015(a)'), CASE_LAW),
    },
    {
      id: 'set-aside-time',
      text: 'If you had a good excuse, ask within 1 year.',
      reason:
        'Count from the day you were served with the judgment and notice that it was entered.',
      source: read(practiceLaw('5015(a)(1)')),
    },
    {
      id: 'never-served',
      text: 'If you never got the papers, you may have longer.',
      reason:
        'If you were not properly served, no time limit is set. If the papers were not handed to you and you did not know in time, you have 1 year from finding out, up to 5 years after the judgment.',
      source: read(practiceLaw('317, 5015(a)(4)')),
    },
  ],
};
