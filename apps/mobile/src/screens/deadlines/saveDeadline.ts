import type { Deadline } from '@evenhand/api';
import { toCourtTime } from '@evenhand/law';
import type { CaseFile } from '../../services/sync/caseFiles';
import type { Sync } from '../../services/sync/createSync';
import type { Draft } from '../../services/sync/records';
import { followCountedDates } from '../cases/followCase';
import { zoneOf } from './courtDates';

/** Moving the hearing's Deadline moves the case's hearing date too, and the dates counted from it. */
export const saveDeadline = (sync: Sync, file: CaseFile, draft: Draft<'deadlines'>): Deadline => {
  const zone = zoneOf(file.case);
  const before = file.deadlines.find(({ id }) => id === draft.id);
  const saved = sync.save('deadlines', draft);
  if (before?.kind !== 'hearing' || saved.kind !== 'hearing' || before.dueAt === saved.dueAt)
    return saved;

  const { day, time } = toCourtTime(saved.dueAt, zone);
  const wasTheHearing = toCourtTime(before.dueAt, zone).day === file.case.hearingOn;
  followCountedDates(sync, file, {
    ...file,
    case: wasTheHearing
      ? sync.save('cases', { ...file.case, hearingOn: day, hearingTime: time })
      : file.case,
    deadlines: file.deadlines.map((deadline) => (deadline === before ? saved : deadline)),
  });
  return saved;
};
