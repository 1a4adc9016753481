import { STATE_NAMES, type PrepPack } from '@evenhand/api';
import { withPlausibleDays } from '../deadlines/case-facts';
import { LAW_AS_OF } from '../sources';
import { checkCase } from './checks/check-case';
import { findNextStep } from './next-step';
import { buildOutline } from './proof/build-outline';
import { listEvidence } from './proof/list-evidence';
import { buildSections } from './sections';
import { situationOf, type PackInput, type Situation } from './situation';
import { buildTimeline } from './timeline/build-timeline';

const TITLES: Record<PrepPack['kind'], string> = {
  debt_defendant: 'Responding to a debt lawsuit',
  small_claims_plaintiff: 'Bringing a small claim',
  small_claims_defendant: 'Defending a small claim',
  settle_first: 'Settling it before court',
};

const subtitleOf = ({ facts, law, court, kind }: Situation) => {
  const state = STATE_NAMES[facts.state];
  if (kind === 'settle_first') return state;
  if (!law.rules) return `${state}: general steps, not this court's own rules`;
  return court.key === 'unknown' ? `${state}, court not chosen yet` : `${court.name}, ${state}`;
};

export const buildPrepPack = (input: PackInput): PrepPack => {
  const situation = situationOf({ ...input, case: withPlausibleDays(input.case) });
  const sections = buildSections(situation);
  const timeline = buildTimeline(situation);
  const { points, exhibits } = listEvidence(situation);
  const items = sections.flatMap((section) => section.items);
  return {
    kind: situation.kind,
    title: TITLES[situation.kind],
    subtitle: subtitleOf(situation),
    coverage: situation.law.rules ? 'state' : 'general',
    lawAsOf: LAW_AS_OF,
    answerDue: situation.response?.due ?? null,
    asksJudgment: situation.late,
    nextStep: findNextStep(situation, sections, timeline),
    progress: { done: items.filter(({ done }) => done).length, total: items.length },
    checks: checkCase(situation),
    sections,
    timeline,
    points,
    exhibits,
    outline: buildOutline(situation, exhibits),
  };
};
