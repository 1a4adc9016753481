import { REMINDER_OFFSETS, type ProposedDeadline, type TimelineEvent } from '@evenhand/api';
import { answerDeadlineFor, buildPrepPack } from '@evenhand/law';
import { shallow } from 'zustand/shallow';
import { fileOf, type CaseFile } from '../../services/sync/caseFiles';
import type { Sync } from '../../services/sync/createSync';

type Follower = (sync: Sync, before: CaseFile | null, after: CaseFile) => void;

const timelineOf = (file: CaseFile | null) =>
  file ? buildPrepPack({ ...file, now: new Date() }).timeline : [];

/** Saves a date from the pack. If its event was saved before, that Deadline is moved. */
export const saveProposed = (
  sync: Sync,
  file: CaseFile,
  proposed: ProposedDeadline,
  event?: Pick<TimelineEvent, 'id' | 'savedDeadlineId'>,
) =>
  sync.save('deadlines', {
    caseId: file.case.id,
    reminderOffsets: [...REMINDER_OFFSETS],
    ...file.deadlines.find(({ id }) => id === event?.savedDeadlineId),
    ...proposed,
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

const followHearing: Follower = (sync, before, after) => {
  const { hearingOn, hearingTime } = after.case;
  const was = before?.case ?? { hearingOn: null, hearingTime: null };
  if (hearingOn === was.hearingOn && (!hearingOn || hearingTime === was.hearingTime)) return;

  const event = timelineOf(hearingOn ? after : before).find(({ id }) => id === 'hearing');
  if (!hearingOn && event?.savedDeadlineId) sync.remove('deadlines', event.savedDeadlineId);
  if (hearingOn && event?.action?.type === 'save_deadline')
    saveProposed(sync, after, event.action.deadline, event);
};

/** A date saved from the timeline moves with the one it is counted from, unless the user changed it. */
export const followCountedDates: Follower = (sync, before, after) => {
  const untouched = timelineOf(before).flatMap(({ id, action, savedDeadlineId }) =>
    id !== 'response' && savedDeadlineId && !action ? savedDeadlineId : [],
  );
  for (const event of timelineOf(after)) {
    if (
      event.action?.type === 'save_deadline' &&
      untouched.some((id) => id === event.savedDeadlineId)
    )
      saveProposed(sync, after, event.action.deadline, event);
  }
};

const hasResponded = (file: CaseFile | null) =>
  timelineOf(file && { ...file, deadlines: [] }).some(
    ({ id, on, nearness }) => id === 'response' && on && !nearness,
  );

const followResponse: Follower = (sync, before, after) => {
  const done = hasResponded(after);
  if (done === hasResponded(before)) return;
  for (const deadline of after.deadlines) {
    if (deadline.followsCase || deadline.kind === 'answer_due')
      sync.save('deadlines', { ...deadline, done });
  }
};

/** Brings a case's deadlines into line with whatever has changed in it since `before`. */
export const followCase = (sync: Sync, caseId: string, before: CaseFile | null) => {
  for (const follow of [followAnswerDate, followHearing, followCountedDates, followResponse]) {
    const after = fileOf(sync.read(), caseId);
    if (after) follow(sync, before, after);
  }
};
