import type { PrepPack, PrepSection, TimelineEvent } from '@evenhand/api';
import { daysBetween } from '../calendar/days';
import type { Situation } from './situation';

// The next step is a milestone. The items between two milestones are its details.
const TO_SETTLE = [
  'attend',
  'other-papers',
  'read-agreement',
  'send-demand',
  'mail-letter',
  'reply-date',
];
const TO_SUE = ['send-demand', 'write-claim', 'file-claim'];
const TO_SERVE = ['serve-claim', 'prove-claim-served'];
const TO_RESPOND = [
  'find-date',
  'write-answer',
  'file-appearance',
  'file-answer',
  'plan-to-attend',
];
const TO_PREPARE = [
  'hearing-date',
  'list-exhibits',
  'watch-for-notice',
  'practice-outline',
  'copy-exhibits',
  'attend',
];
const AFTER_JUDGMENT = ['appeal', 'collect'];

const milestonesOf = (
  { kind, facts, court, defending, hearing, today, acted, late }: Situation,
  sections: PrepSection[],
) => {
  if (kind === 'settle_first') return TO_SETTLE;

  const urgent = sections.find(({ key }) => key === 'late')?.items.map(({ id }) => id) ?? [];
  const daysToHearing = hearing ? daysBetween(today, hearing.on) : Infinity;
  if (facts.judgmentOn || (late && facts.judgment === 'entered'))
    return [...urgent, ...AFTER_JUDGMENT];

  const answers = court.response.value !== 'appear';
  const opening = acted ? [] : defending ? TO_RESPOND : TO_SUE;
  const unfiled = defending && answers ? opening : [];
  if (daysToHearing < 0) return [...urgent, ...unfiled, 'get-judgment', ...AFTER_JUDGMENT];
  if (daysToHearing <= 1) return [...urgent, 'attend', ...unfiled, 'get-judgment'];

  const serving = defending ? (answers ? ['serve-answer'] : []) : TO_SERVE;
  return [...urgent, ...opening, ...serving, ...TO_PREPARE];
};

export const findNextStep = (
  situation: Situation,
  sections: PrepSection[],
  timeline: TimelineEvent[],
): PrepPack['nextStep'] => {
  if (situation.facts.status === 'closed') return null;
  const open = sections.flatMap(({ items }) => items).filter(({ done }) => !done);
  const milestones = milestonesOf(situation, sections).flatMap((itemId) =>
    open.filter(({ id }) => id === itemId),
  );
  const item = milestones[0] ?? open[0];
  if (!item) return null;

  const pressingIds = situation.facts.judgmentOn
    ? ['set-aside', 'appeal']
    : ['response', 'hearing'];
  const pressing = timeline.flatMap(
    ({ id, nearness }) => (pressingIds.includes(id) && nearness) || [],
  );
  const nearness =
    (situation.facts.judgmentOn
      ? pressing.find(({ status }) => status !== 'passed')
      : pressing[0]) ?? null;
  return { itemId: item.id, text: item.text, reason: item.reason, action: item.action, nearness };
};
