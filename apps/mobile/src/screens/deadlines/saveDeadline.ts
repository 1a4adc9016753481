import type { Deadline } from '@evenhand/api';
import { HOUR_UNKNOWN, toCourtTime } from '@evenhand/law';
import type { CaseFile } from '../../services/sync/caseFiles';
import type { Sync } from '../../services/sync/createSync';
import type { Draft } from '../../services/sync/records';
import { followCountedDates } from '../cases/followCase';
import { zoneOf } from './courtDates';

/** Moving the hearing's Deadline moves the case's hearing date too, and the dates counted from it. */
export const saveDeadline = (sync: Sync, file: CaseFile, draft: Draft<'deadlines'>): Deadline => {
  const before = file.deadlines.find(({ id }) => id === draft.id);
  if (before?.kind !== 'hearing' || draft.kind !== 'hearing' || before.dueAt === draft.dueAt)
    return sync.save('deadlines', draft);

  const was = toCourtTime(before.dueAt, zoneOf(file.case));
  const { day, time } = toCourtTime(draft.dueAt, zoneOf(file.case));
  const title = time === was.time ? draft.title : draft.title.replace(HOUR_UNKNOWN, '');
  const saved = sync.save('deadlines', { ...draft, title });
  const moved = {
    ...file.case,
    hearingOn: day,
    hearingTime: title.endsWith(HOUR_UNKNOWN) ? null : time,
  };

  followCountedDates(sync, file, {
    ...file,
    case: was.day === file.case.hearingOn ? sync.save('cases', moved) : file.case,
    deadlines: file.deadlines.map((deadline) => (deadline === before ? saved : deadline)),
  });
  return saved;
};
