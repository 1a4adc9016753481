import { CASE_LAW, read, recalled } from '../../sources';
import type { StateLaw } from '../types';
import { civilRule, smallClaimsRule } from './citations';

export const late: StateLaw['late'] = {
  noJudgment: [
    {
      id: 'late-answer',
      text: 'File and serve your answer today, even though it is late.',
      reason: 'You may answer at any time until a "default" is entered against you.',
      source: read(civilRule('1.500(c)')),
    },
    {
      id: 'undo-default',
      text: 'If a default was already entered, ask the judge right away to set it aside.',
      reason: 'A default comes before a judgment. Ask the clerk whether there is one.',
      source: read(civilRule('1.500(d)')),
    },
  ],
  judgment: [
    {
      id: 'set-aside',
      text: 'Ask the judge now to undo it. You have 15 days to ask for a rehearing.',
      reason:
        'After that you can still ask to set it aside. Do it promptly, and within 1 year if you missed the date by mistake. That year does not limit a void judgment, as when you were never served.',
      source: read(civilRule('1.530(b), 1.540(b)'), smallClaimsRule('7.180(a), 7.190(b)')),
    },
    {
      id: 'explain-default',
      text: 'Write a sworn statement of why you missed the date.',
      reason:
        'Judges look for a good excuse, a real defense, and that you acted fast. Attach the answer you want to file.',
      source: recalled(civilRule('1.540(b)'), CASE_LAW),
    },
  ],
};
