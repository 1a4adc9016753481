import { read } from '../../sources';
import type { StateLaw } from '../types';
import { civilRule, justiceRule, smallClaimsRule } from './citations';

export const late: StateLaw['late'] = {
  noJudgment: [
    {
      id: 'late-answer',
      text: 'File your answer today, even though it is late.',
      reason:
        'The other side must first file an "application for default." An answer filed within 10 business days after that stops the default. Ask the clerk whether one was filed, and when. Answering can give up an objection to how you were served.',
      source: read(justiceRule('140(d)'), civilRule('55(a)')),
    },
  ],
  judgment: [
    {
      id: 'set-aside',
      text: 'Ask the judge to undo it promptly, and within 6 months.',
      reason:
        'This is a motion to set aside the judgment. Say why you missed the date. The 6 months do not limit a void judgment, as when you were never served.',
      source: read(smallClaimsRule('16'), justiceRule('141(c)'), civilRule('60(c)(1)')),
    },
  ],
};
