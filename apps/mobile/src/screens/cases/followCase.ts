import {
  REMINDER_OFFSETS,
  type Case,
  type ProposedDeadline,
  type TimelineEvent,
} from '@evenhand/api';
import { answerDeadlineFor, buildPrepPack, isDefending } from '@evenhand/law';
import { shallow } from 'zustand/shallow';
import { fileOf, type CaseFile } from '../../services/sync/caseFiles';
import type { RecordWriter } from '../../services/sync/createSync';

type Follower = (sync: RecordWriter, before: CaseFile | null, after: CaseFile) => void;

const timelineOf = (file: CaseFile | null) =>
  file ? buildPrepPack({ ...file, now: new Date() }).timeline : [];

/** Saves a date from the pack. If its event was saved before, that Deadline is moved. */
export const saveProposed = (
  sync: RecordWriter,
  file: CaseFile,
  proposed: ProposedDeadline,
  event?: Pick<TimelineEvent, 'id' | 'savedDeadlineId'>,
) =>
  sync.save('deadlines', {
    caseId: file.case.id,
    reminderOffsets: [...REMINDER_OFFSETS],
    ...file.deadlines.find(({ id }) => id === event?.savedDeadlineId),
    ...proposed,
    done: false,
    followsCase: event?.id === 'response',
  });

const followAnswerDate: Follower = (sync, before, after) => {
  const was = before && answerDeadlineFor(before.case);
  const proposed = answerDeadlineFor(after.case);
  if (shallow(was, proposed)) return;

  for (const deadline of after.deadlines.filter(({ followsCase }) => followsCase)) {
    if (!proposed) sync.remove('deadlines', deadline.id);
    else
      sync.save('deadlines', {
        ...deadline,
        ...proposed,
        title: deadline.title === was?.title ? proposed.title : deadline.title,
        // A filed answer stays filed, but a new day in court is still to be attended.
        done: deadline.done && proposed.kind === 'answer_due',
      });
  }

  const hasOne = after.deadlines.some(
    ({ followsCase, kind, title }) => followsCase || kind === 'answer_due' || title === was?.title,
  );
  if (proposed && !hasOne)
    saveProposed(sync, after, proposed, { id: 'response', savedDeadlineId: null });
};

/** For someone who owes no answer, as in an eviction, a date printed on the papers is the hearing. */
const hearingOf = (facts?: Case) => {
  if (facts?.hearingOn) return [facts.hearingOn, facts.hearingTime];
  return facts?.appearOn && !isDefending(facts) ? [facts.appearOn, facts.appearTime] : null;
};

const followHearing: Follower = (sync, before, after) => {
  if (shallow(hearingOf(before?.case), hearingOf(after.case))) return;
  const eventIn = (file: CaseFile | null) => timelineOf(file).find(({ id }) => id === 'hearing');
  const savedDeadlineId =
    eventIn(after)?.savedDeadlineId ?? eventIn(before)?.savedDeadlineId ?? null;
  const action = eventIn({ ...after, deadlines: [] })?.action;

  if (action?.type === 'save_deadline')
    saveProposed(sync, after, action.deadline, { id: 'hearing', savedDeadlineId });
  else if (savedDeadlineId && !hearingOf(after.case)) sync.remove('deadlines', savedDeadlineId);
};

/** A date saved from the timeline goes with the one it is counted from, until the user changes it. */
export const followCountedDates: Follower = (sync, before, after) => {
  const earlier = timelineOf(before);
  for (const { id, on, action } of timelineOf(after)) {
    const savedDeadlineId = earlier.find((event) => event.id === id)?.savedDeadlineId ?? null;
    const saved = after.deadlines.find((deadline) => deadline.id === savedDeadlineId);
    if (!saved?.estimate || saved.done || id === 'response') continue;

    if (!on) sync.remove('deadlines', saved.id);
    if (action?.type === 'save_deadline')
      saveProposed(sync, after, action.deadline, { id, savedDeadlineId });
  }
};

/** By the facts and ticks alone, since a finished Deadline would vouch for itself. */
const hasResponded = (file: CaseFile | null) => {
  const deadlines = file?.deadlines.map((deadline) => ({ ...deadline, done: false })) ?? [];
  const response = timelineOf(file && { ...file, deadlines }).find(({ id }) => id === 'response');
  return Boolean(response?.on && !response.nearness);
};

const followResponse: Follower = (sync, before, after) => {
  const done = hasResponded(after);
  if (done === hasResponded(before)) return;
  for (const deadline of after.deadlines) {
    if (deadline.followsCase || deadline.kind === 'answer_due')
      sync.save('deadlines', { ...deadline, done });
  }
};

/** Brings a case's deadlines into line with whatever has changed in it since `before`. */
export const followCase = (sync: RecordWriter, caseId: string, before: CaseFile | null) => {
  for (const follow of [followAnswerDate, followHearing, followCountedDates, followResponse]) {
    const after = fileOf(sync.read(), caseId);
    if (after) follow(sync, before, after);
  }
};
