import { CASE_LAW, read, recalled } from '../../sources';
import { DEBT_DEFENDANTS } from '../shorthand';
import type { StateLaw } from '../types';
import { civilCode, form, procedureCode } from './citations';
import { SUPERIOR } from './courts';

export const late: StateLaw['late'] = {
  noJudgment: [
    {
      id: 'late-answer',
      text: 'File your answer today, even though it is late.',
      reason:
        'The clerk takes a late answer until the other side has a "default" entered against you.',
      source: recalled(procedureCode('585'), CASE_LAW),
    },
    {
      id: 'undo-default',
      text: 'If a default was already entered, ask the judge to set it aside.',
      reason:
        'If you missed the date by mistake, ask promptly and within 6 months of the default. Attach the answer you want to file.',
      source: read(procedureCode('473(b)')),
    },
  ],
  judgment: [
    {
      id: 'set-aside',
      courts: ['small_claims'],
      text: 'You have 30 days from the day the decision was mailed to ask the judge to cancel it.',
      reason:
        'If you missed the hearing, use form SC-135. If you were not properly served, you have 180 days from when you found out, or should have. If the judge says no, you have 10 days to appeal. If you did go to the hearing, appeal on form SC-140 instead.',
      source: read(procedureCode('116.730, 116.740'), form('SC-100')),
    },
    {
      id: 'set-aside',
      courts: ['unknown'],
      text: 'Ask the judge to undo it now. In small claims you may have only 30 days.',
      reason:
        'Count those from the day the decision was mailed. In a regular civil case, ask promptly, and within 6 months of the default.',
      source: read(procedureCode('116.730, 473(b)')),
    },
    {
      id: 'set-aside',
      text: 'Ask the judge to undo it promptly, and within 6 months of the default.',
      reason:
        'The default can be dated earlier than the judgment, so ask for both dates. Explain your mistake, and attach the answer you want to file.',
      source: read(procedureCode('473(b)')),
    },
    {
      id: 'never-served',
      courts: SUPERIOR,
      text: 'If you never got the papers, you may have longer.',
      reason:
        'If you were not lawfully served, there is no time limit. If you were but did not know, you have 2 years from the judgment, or 180 days from written notice of it or the default, whichever ends first.',
      source: read(procedureCode('473(e), 473.2, 473.5')),
    },
    {
      id: 'debt-buyer-default',
      courts: SUPERIOR,
      packs: DEBT_DEFENDANTS,
      text: 'If a debt buyer won without your knowing, note the day you found out.',
      reason:
        'You have 180 days from that day, up to 6 years after the default or judgment. The 6-year limit falls away if your identity was stolen or they sued the wrong person.',
      source: read(civilCode('1788.61')),
    },
  ],
};
