import { read, secondary } from '../../sources';
import type { StateLaw } from '../types';
import { courtRule, procedureCode } from './citations';

export const late: StateLaw['late'] = {
  noJudgment: [
    {
      id: 'late-answer',
      text: 'File your Appearance and answer today, with a motion that asks for more time.',
      reason:
        'The judge can allow a late paper for a good reason, and can lift a default before there is a judgment. If you were never properly served, ask legal aid first: answering gives up that objection.',
      source: read(courtRule('183'), procedureCode('2-1301(e)')),
    },
  ],
  judgment: [
    {
      id: 'set-aside',
      text: 'You have 30 days from the judgment to ask the judge to undo it.',
      reason: 'This is a motion to vacate. It gets much harder after day 30.',
      source: read(procedureCode('2-1301(e)')),
    },
    {
      id: 'set-aside-time',
      text: 'If the 30 days are gone, you can file a petition within 2 years.',
      reason:
        'You must show a real defense, and that you did not sit on it. If you were never served, there is no time limit.',
      source: secondary(procedureCode('2-1401(c), (f)')),
    },
  ],
};
