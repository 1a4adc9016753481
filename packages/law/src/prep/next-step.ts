import type { PrepItem, PrepPack, PrepSection, TimelineEvent } from '@evenhand/api';
import { daysBetween } from '../calendar/days';
import { mustAttend } from '../deadlines/case-facts';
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
const TO_RESPOND = ['write-answer', 'file-appearance', 'file-answer'];
const TO_PREPARE = [
  'plan-to-attend',
  'hearing-date',
  'list-exhibits',
  'watch-for-notice',
  'practice-outline',
  'copy-exhibits',
  'attend',
];
const AFTER_JUDGMENT = ['appeal', 'collect'];

/** What must be filed and sent before anything else matters. */
const openingOf = ({ facts, defending, acted, court }: Situation) => {
  if (!defending && facts.servedOn) return ['prove-claim-served'];
  if (!defending) return acted ? TO_SERVE : [...TO_SUE, ...TO_SERVE];
  const duty = court.response.value;
  const serving = duty !== 'appear' || court.answerFee ? ['serve-answer'] : [];
  if (acted || facts.filedOn) return mustAttend(court) ? ['find-date', ...serving] : serving;
  return ['find-date', ...(duty === 'unsure' ? ['find-court'] : []), ...TO_RESPOND, ...serving];
};

const milestonesOf = (situation: Situation) => {
  const { kind, facts, court, defending, acted, hearing, today, judgment } = situation;
  if (kind === 'settle_first') return TO_SETTLE;
  if (facts.judgmentOn || judgment === 'entered') return AFTER_JUDGMENT;

  const daysToHearing = hearing ? daysBetween(today, hearing.on) : Infinity;
  const unanswered = defending && !acted && court.response.value !== 'appear' ? TO_RESPOND : [];
  const closing = ['get-judgment', ...AFTER_JUDGMENT];
  if (daysToHearing < 0) return [...unanswered, ...closing];
  if (daysToHearing <= 1) return ['attend', ...unanswered, ...closing];
  return [...openingOf(situation), ...TO_PREPARE, ...closing];
};

/** The countdown to the item's own date. A later date's countdown would give false comfort. */
const nearnessFor = (
  { id }: PrepItem,
  isLate: boolean,
  { facts, earlierCount, hearing }: Situation,
  timeline: TimelineEvent[],
) => {
  const governs = (event: TimelineEvent) => {
    if (isLate && facts.judgmentOn) return event.id === 'set-aside' || event.id === 'appeal';
    if (isLate || id === 'find-court' || TO_RESPOND.includes(id))
      return event.id === (earlierCount ? 'counted-answer' : 'response');
    if (TO_PREPARE.includes(id)) return ['hearing', 'response'].includes(event.id);
    if (TO_SERVE.includes(id) && hearing && event.on && event.on > hearing.on) return false;
    return event.id.startsWith(id);
  };
  const countdowns = timeline.filter(governs).flatMap(({ nearness }) => nearness ?? []);
  return countdowns.find(({ status }) => status !== 'passed') ?? countdowns.at(-1) ?? null;
};

export const findNextStep = (
  situation: Situation,
  sections: PrepSection[],
  timeline: TimelineEvent[],
): PrepPack['nextStep'] => {
  const { facts, hearing, today } = situation;
  const items = sections.flatMap((section) => section.items);
  if (facts.status === 'closed' || items.every(({ done }) => done)) return null;

  // A tick from the first court date must not hide a second one.
  const hearingAhead = hearing !== null && hearing.on > today;
  const open = items.filter(({ id, done }) => !done || (id === 'attend' && hearingAhead));
  const urgent = sections.find(({ key }) => key === 'late')?.items.find(({ done }) => !done);
  const [milestone] = milestonesOf(situation).flatMap((itemId) =>
    open.filter(({ id }) => id === itemId),
  );
  const item = urgent ?? milestone ?? open[0];
  if (!item) return null;

  const { id, text, reason, action } = item;
  return {
    itemId: id,
    text,
    reason,
    action,
    nearness: nearnessFor(item, item === urgent, situation, timeline),
  };
};
