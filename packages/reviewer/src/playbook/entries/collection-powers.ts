import { listOf } from '../../figures';
import type { Entry } from '../entry';
import { NO_NOTICE, warningOf } from '../wording-cues';

const acceleration: Entry = {
  title: 'Everything can come due at once',
  alsoCalled: 'acceleration clause, due on demand, calling a loan',
  why: 'You could face one very large bill with little time to pay it.',
  read: (clause) => ({
    severity:
      clause.has(NO_NOTICE) ||
      clause.has(/any time|insecure|(?:call|demand)[^,]{0,60}any reason/) ||
      clause.kind.endsWith('lease')
        ? 4
        : 3,
    says: [
      `${clause.has(/default|breach|\bmiss|\blate\b|fail|behind|overdue|skip/) ? 'If you fall behind or break the contract, ' : ''}${clause.them} can demand everything that is left to pay, all at once${warningOf(clause)}.`,
    ],
    ask: 'Ask for written notice and 30 days to catch up before the full amount comes due.',
    replacement: [
      `${clause.other.name} may demand the full balance only after a missed payment, and only after giving ${clause.user.object} written notice and 30 days to catch up.`,
    ],
    figures: { noticeDays: clause.notice?.value },
  }),
};

const self_help_seizure: Entry = {
  title: 'They can take or lock up property',
  alsoCalled: 'self-help, lockout, repossession, lien, utility shutoff, remote disabling',
  why: 'This could happen before a judge hears your side.',
  read: (clause) => {
    const powers = clause.which({
      'lock you out': /\block(?:s|ed|out)?\b|padlock|overlock|deny[^.]{0,20}access/,
      'take property':
        /repossess|seize|\btake(?! (?:any|such|legal|effect))|\btow(?:s|ed|ing)?\b|remove|retake|distrain/,
      'shut things off':
        /disabl|disconnect|(?:shut|turn|cut|switch)[^.]{0,20}\boff\b|immobiliz|inoperable/,
      'sell or get rid of property': /\bsell\b|\bsold\b|auction|dispose|discard|throw/,
    });
    return {
      severity:
        clause.kind === 'lease' ||
        clause.has(NO_NOTICE) ||
        clause.has(/without[^.]{0,40}(?:court|process)/)
          ? 4
          : 3,
      says: [
        `${clause.them} can ${listOf(powers, 'or') || 'take or hold property'} on their own${warningOf(clause)}.`,
      ],
      ask: 'Ask for written notice, time to catch up, and a court order before anything is taken or locked.',
      replacement: [
        `${clause.other.name} will not lock ${clause.user.object} out, or take, disable or sell any property, without 30 days of written notice and a court order.`,
      ],
      figures: { noticeDays: clause.notice?.value },
    };
  },
};

const setoff: Entry = {
  title: 'They can take your money directly',
  alsoCalled: 'setoff, offset, wage deduction, wage assignment',
  why: 'Money you need for other bills could be gone before you can object.',
  read: (clause) => {
    const sources = clause.which({
      'your pay':
        /wage|paycheck|payroll|salary|final (?:pay|check)|commission|earnings|(?:my|your) (?:pay|check)\b/,
      'your accounts':
        /\b(?:any|other|all|bank|deposit|checking|savings|share) (?:\w+ ){0,2}accounts?\b/,
    });
    return {
      severity: 3,
      says: [
        `${clause.them} can take what they say you owe straight from ${listOf(sources, 'or') || 'money that is yours'}${warningOf(clause)}.`,
      ],
      ask: 'Ask for nothing to be taken without your written consent each time.',
      replacement: [
        `${clause.other.name} may deduct an amount only with ${clause.user.possessive} written consent to that amount, or under a court order.`,
      ],
    };
  },
};

export const COLLECTION_POWERS = { acceleration, self_help_seizure, setoff };
