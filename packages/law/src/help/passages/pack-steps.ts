import type { CaseFacts } from '../../deadlines/case-facts';
import { buildSections, UNSOURCED } from '../../prep/sections';
import { situationOf } from '../../prep/situation';
import { LAW_AS_OF } from '../../sources';
import { lawOf } from '../../states';
import type { Court } from '../../states/types';
import type { Asking, Passage } from '../types';
import { byCourt } from './by-court';

type StepOptions = {
  /** Facts of a case whose pack has the step. */
  facts?: Partial<CaseFacts>;
  /** Leaves out the checklist's own instruction, where the reason answers by itself. */
  reasonOnly?: boolean;
};

const SIDE_NAMES = { plaintiff: 'if you sued', defendant: 'if you were sued' };

export const asPlaintiff = (asking: Asking): Asking => {
  const { state, court } = asking;
  const own = court?.claimFee ? court : court?.smallClaimsPart;
  return { ...asking, side: 'plaintiff', court: own ?? (state && lawOf(state).smallClaimsCourt) };
};

export const asDefendant = (asking: Asking): Asking => ({ ...asking, side: 'defendant' });

const stepsOfPack = (facts: CaseFacts, court: Court) => {
  const input = { case: facts, entries: [], deadlines: [], now: new Date(LAW_AS_OF) };
  return buildSections({ ...situationOf(input), court }).flatMap(({ items }) => items);
};

/** What the prep pack's step of this ID says, so that the two can never disagree. */
export const step = (asking: Asking, id: string, options: StepOptions = {}): Passage[] =>
  byCourt(asking, (court, law) => {
    const { state, side } = asking;
    if (!state) return null;
    const canBeEither = !side && (court.claimFee ?? !law.rules);
    const sides = canBeEither ? (['defendant', 'plaintiff'] as const) : [side ?? 'defendant'];
    const versions = sides.flatMap((role) => {
      if (role === 'plaintiff' && law.rules && !court.claimFee) return [];
      const type = role === 'plaintiff' ? 'small_claims' : 'debt_lawsuit';
      const item = stepsOfPack({ type, state, role, ...options.facts }, court).find(
        (each) => each.id === id,
      );
      return item ? [{ ...item, role }] : [];
    });
    const differ = new Set(versions.map(({ reason }) => reason)).size > 1;
    return (differ ? versions : versions.slice(0, 1)).map((item) => ({
      text: [!options.reasonOnly && item.text, item.reason].filter(Boolean).join(' '),
      courts: differ ? SIDE_NAMES[item.role] : undefined,
      citation: item.citation === UNSOURCED ? undefined : item.citation,
      mark: item.confirmWithClerk ? ('recalled' as const) : undefined,
    }));
  });

export const reason = (asking: Asking, id: string): Passage[] =>
  step(asking, id, { reasonOnly: true });

/** A step of someone who sues. Those are all in small claims, so it need not name its court. */
export const claimStep = (asking: Asking, id: string, options?: StepOptions): Passage[] =>
  step(asPlaintiff(asking), id, options).map((passage) => ({
    ...passage,
    courts: passage.courts && '',
  }));

/** What the timeline's rule of this ID says. */
export const dateRule = (asking: Asking, id: string): Passage[] =>
  byCourt(asking, ({ key }, { dates }) => {
    const rule = dates.find((each) => each.id === id && (each.courts?.includes(key) ?? true));
    return rule && { ...rule.source, text: `${rule.title}: ${rule.note}` };
  });
