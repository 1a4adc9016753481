import type { Deadline, PrepEntry, PrepItem } from '@evenhand/api';
import { nearnessOf } from '@evenhand/law';
import { useServices } from '../../services/useServices';
import { followCase } from '../cases/followCase';
import { confirmMet } from '../deadlines/confirmMet';
import { zoneOf } from '../deadlines/courtDates';
import { usePack } from './PackProvider';

type EntryChange = Pick<PrepEntry, 'kind' | 'target'> & Partial<Pick<PrepEntry, 'text' | 'done'>>;

const DEADLINE_MET_BY: Partial<Record<string, Deadline['kind']>> = {
  'file-answer': 'answer_due',
  attend: 'hearing',
};

export const usePackEdits = () => {
  const { sync, haptics } = useServices();
  const { file } = usePack();
  const caseId = file.case.id;
  const entryWith = (entryId: string | null) => file.entries.find(({ id }) => id === entryId);

  /** With no entry yet, makes one. */
  const write = (entryId: string | null, change: EntryChange) =>
    sync.save('prepEntries', { caseId, ...entryWith(entryId), ...change });

  const closeAttendedHearings = () => {
    for (const deadline of file.deadlines.filter(({ kind, done }) => kind === 'hearing' && !done)) {
      if (nearnessOf(deadline, zoneOf(file.case), new Date()).daysLeft <= 0)
        sync.save('deadlines', { ...deadline, done: true });
    }
  };

  return {
    write,

    tick: async (item: PrepItem, done: boolean) => {
      const met = DEADLINE_MET_BY[item.id];
      if (done && met && !(await confirmMet(met))) return;
      write(item.entryId, { kind: 'tick', target: item.id, ...entryWith(item.entryId), done });
      if (done && item.id === 'attend') closeAttendedHearings();
      if (met) followCase(sync, caseId, file);
      haptics.tap();
    },

    erase: (entryId: string) => {
      sync.remove('prepEntries', entryId);
      haptics.removed();
    },
  };
};
