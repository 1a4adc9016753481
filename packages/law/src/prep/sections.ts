import type { PrepItem, PrepSection } from '@evenhand/api';
import { cite } from '../sources';
import type { Step } from '../states/types';
import { applicable } from './conditions';
import { latestEntry, writtenEntries } from './entries';
import type { Situation } from './situation';
import { defendantSections } from './steps/defendant';
import { lateSection } from './steps/late';
import { plaintiffSections } from './steps/plaintiff';
import { settleFirstSections } from './steps/settle-first';
import { fillNames } from './wording';

export const UNSOURCED = 'General guidance';

/** Writing a paper and handing it in. Any other step may still be owed once it is filed. */
const ENDED_BY_FILING = new Set([
  ...['write-answer', 'write-claim', 'free-form', 'denial-form', 'choose-court', 'county-clerk'],
  ...['who-sued', 'respond-to-claims', 'list-defenses', 'sworn-denial'],
  ...['redact', 'clerk-check', 'fee', 'local-fee', 'fee-waiver'],
  ...['e-filing', 'no-printer', 'file-by-mail', 'file-answer', 'file-claim'],
]);

const planSections = (situation: Situation) => {
  if (situation.kind === 'settle_first') return settleFirstSections(situation);
  if (!situation.defending) return plaintiffSections(situation);
  return [...(situation.late ? [lateSection(situation)] : []), ...defendantSections(situation)];
};

const toItem = ({ id, text, reason, source, action }: Step, situation: Situation): PrepItem => {
  const tick = latestEntry(situation.entries, 'tick', id);
  return {
    id,
    text: fillNames(text, situation),
    reason,
    done: tick?.done ?? (situation.filed && ENDED_BY_FILING.has(id)),
    citation: UNSOURCED,
    ...cite(source),
    action: action ?? null,
    own: false,
    entryId: tick?.id ?? null,
  };
};

export const buildSections = (situation: Situation): PrepSection[] => {
  const planned = planSections(situation);
  const ownEntries = writtenEntries(situation.entries, 'item');
  // An item outlives its section when the case changes. Every pack has a filing section.
  const homeOf = (target: string) =>
    planned.some(({ key }) => key === target) ? target : 'filing';

  return planned.map(({ key, title, steps }) => {
    const ours = applicable(
      steps.flatMap((step) => step || []),
      situation,
    ).map((step) => toItem(step, situation));
    const own = ownEntries
      .filter(({ target }) => homeOf(target) === key)
      .map(({ id, text, done }) => ({
        id,
        text,
        done,
        reason: null,
        confirmWithClerk: false,
        action: null,
        own: true,
        entryId: id,
      }));
    return { key, title, items: [...ours, ...own] };
  });
};
