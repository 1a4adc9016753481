import type { Deadline, TimelineEvent } from '@evenhand/api';
import { toCourtTime } from '../../calendar/court-time';
import { nearnessOf } from '../../deadlines/nearness';
import { proposeDeadline } from '../../deadlines/propose-deadline';
import type { Situation } from '../situation';
import { NOT_SET, formatWhen } from '../wording';
import { listEvents, type CaseEvent } from './list-events';

const findSaved = ({ id, title, kind, on }: CaseEvent, { deadlines, zone }: Situation) => {
  const fallsOnTheDay = (deadline: Deadline) => toCourtTime(deadline.dueAt, zone).day === on;
  const named = deadlines.filter(
    (deadline) =>
      deadline.title === title ||
      deadline.title.startsWith(`${title} (`) ||
      (id === 'response' && deadline.followsCase),
  );
  const renamed = deadlines.filter(
    (deadline) => deadline.kind === kind && (kind === 'hearing' || kind === 'answer_due'),
  );
  return [...named, ...renamed].find(fallsOnTheDay) ?? named.find(({ done }) => !done);
};

const toTimelineEvent = (event: CaseEvent, situation: Situation): TimelineEvent => {
  const {
    kind,
    askForDate = null,
    time = null,
    estimate = false,
    confirmWithClerk = false,
    ...shown
  } = event;
  const { on, title } = shown;
  const plain = {
    ...shown,
    when: on ? formatWhen(on, time) : NOT_SET,
    estimate,
    confirmWithClerk,
    nearness: null,
    action: askForDate,
    savedDeadlineId: null,
  };
  if (!on || !kind) return plain;

  const { zone, now } = situation;
  const deadline = proposeDeadline({ title, kind, on, time, estimate }, zone);
  const nearness = nearnessOf(deadline, zone, now);
  const saved = findSaved(event, situation);
  const savedAt = saved && toCourtTime(saved.dueAt, zone);
  const upToDate = savedAt?.day === on && (!time || savedAt.time === time);
  const label = saved ? 'Update the saved deadline' : 'Save as a deadline';
  return {
    ...plain,
    nearness: saved?.done ? null : nearness,
    action:
      upToDate || nearness.status === 'passed' ? null : { type: 'save_deadline', label, deadline },
    savedDeadlineId: saved?.id ?? null,
  };
};

export const buildTimeline = (situation: Situation): TimelineEvent[] => {
  const events = listEvents(situation).map((event) => toTimelineEvent(event, situation));
  const dated = events
    .filter(({ on }) => on)
    .sort((a, b) => (a.on ?? '').localeCompare(b.on ?? ''));
  return [...dated, ...events.filter(({ on }) => !on)];
};
