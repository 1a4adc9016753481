import type { Entry } from '../entry';
import { ANY_REASON, NO_NOTICE, NO_REFUND, warningOf } from '../wording-cues';

const unilateral_termination: Entry = {
  title: 'They can end it on their own',
  alsoCalled: 'one-sided termination, termination for convenience, suspension',
  why: 'You could lose something you rely on, with little time to replace it.',
  read: (clause) => {
    const atWill = clause.has(ANY_REASON);
    const keepsMoney = clause.has(NO_REFUND);
    const isAbrupt = atWill && (clause.has(NO_NOTICE) || clause.has(/any time|reason/));
    return {
      severity:
        clause.kind === 'lease' && (clause.notice?.value ?? 0) < 30
          ? 4
          : 2 + Number(isAbrupt || keepsMoney || clause.kind === 'lease'),
      says: [
        `${clause.them} can ${clause.has(/suspen/) ? 'end or suspend' : 'end'} this${atWill ? ' as they see fit' : ' without your agreement'}${warningOf(clause)}.`,
        keepsMoney && 'You may not get your money back.',
      ],
      ask: 'Ask for written notice, a chance to fix any problem, and a refund of anything you paid ahead.',
      replacement: [
        `${clause.other.name} may end or suspend this agreement only for a serious breach that is not fixed within 30 days after written notice, and will refund any prepaid amount.`,
        `${clause.user.name} will have the same right.`,
      ],
      figures: { noticeDays: clause.notice?.value },
    };
  },
};

const unilateral_change: Entry = {
  title: 'They can change the deal',
  alsoCalled: 'unilateral changes, modification, amendment, change in terms',
  why: 'The deal you sign may not be the deal you end up with.',
  read: (clause) => {
    const changesTerms = clause.has(
      /\bterms?\b|agreement|contract|lease|conditions|document|version|\brules\b/,
    );
    const isAnnounced = !clause.has(NO_NOTICE) && clause.notice !== undefined;
    const canLeave = /\b(?:may|can|right to|free to) (?:cancel|terminate|reject)/.test(clause.text);
    return {
      severity:
        3 -
        Number(!changesTerms && !clause.has(/fee|price|rate|\bpay|rent|dues/)) -
        Number(isAnnounced && canLeave),
      says: [
        `${clause.them} can change ${changesTerms ? 'the terms' : 'parts of this deal'} after you sign${warningOf(clause).replace(/^ /, ', ')}.`,
        clause.has(/continu\w{1,8} (?:to )?(?:use|using|access)/) &&
          'If you keep using it, that counts as agreeing.',
      ],
      ask: 'Ask for changes to need your written consent, or at least for advance notice and a free way out.',
      replacement: [
        `${clause.other.name} may not change this agreement, or reduce what it provides, without ${clause.user.possessive} written consent.`,
      ],
      figures: { noticeDays: clause.notice?.value },
    };
  },
};

const content_removal: Entry = {
  title: 'They can delete your content',
  alsoCalled: 'content removal, data deletion, takedown',
  why: 'Anything you have not saved elsewhere could be lost.',
  read: (clause) => ({
    severity: clause.has(NO_NOTICE) || clause.has(/\bdata\b|files|(?:any|no) reason/) ? 2 : 1,
    says: [`${clause.them} can remove what you post or store${warningOf(clause)}.`],
    ask: 'Ask for notice, a reason, and time to download your content first.',
    replacement: [
      `Unless the law requires faster action, ${clause.other.name} will give ${clause.user.object} the reason and 30 days to download any content before removing it.`,
    ],
  }),
};

export const CONTROL = { unilateral_termination, unilateral_change, content_removal };
