import type { PrepEntry, PrepItem } from '@evenhand/api';
import { nearnessOf } from '@evenhand/law';
import { useServices } from '../../services/useServices';
import { askToConfirm } from '../../stores/dialogStore';
import { followCase } from '../cases/followCase';
import { zoneOf } from '../deadlines/courtDates';
import { usePack } from './PackProvider';

type EntryChange = Pick<PrepEntry, 'kind' | 'target'> & Partial<Pick<PrepEntry, 'text' | 'done'>>;

/** Ticks that can end a deadline's reminders, which a stray tap must not do. */
const WEIGHTY_TICKS: Partial<Record<string, { title: string; confirmLabel: string }>> = {
  'file-answer': { title: 'Does the court have your answer?', confirmLabel: 'Yes, it is filed' },
  attend: { title: 'Have you been to court?', confirmLabel: 'Yes, I went' },
};

const confirmTick = ({ id }: PrepItem) => {
  const question = WEIGHTY_TICKS[id];
  const message = 'Tick this only once it has happened. We then treat that deadline as met.';
  return !question || askToConfirm({ ...question, message, cancelLabel: 'Not yet' });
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
      if (done && !(await confirmTick(item))) return;
      write(item.entryId, { kind: 'tick', target: item.id, ...entryWith(item.entryId), done });
      if (done && item.id === 'attend') closeAttendedHearings();
      if (item.id in WEIGHTY_TICKS) followCase(sync, caseId, file);
      haptics.tap();
    },

    erase: (entryId: string) => {
      sync.remove('prepEntries', entryId);
      haptics.removed();
    },
  };
};
