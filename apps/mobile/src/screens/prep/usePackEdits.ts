import type { PrepEntry, PrepItem } from '@evenhand/api';
import { useServices } from '../../services/useServices';
import { askToConfirm } from '../../stores/dialogStore';
import { followCase } from '../cases/followCase';
import { usePack } from './PackProvider';

type EntryChange = Pick<PrepEntry, 'kind' | 'target'> & Partial<Pick<PrepEntry, 'text' | 'done'>>;

export const usePackEdits = () => {
  const { sync, haptics } = useServices();
  const { file } = usePack();
  const caseId = file.case.id;
  const entryWith = (entryId: string | null) => file.entries.find(({ id }) => id === entryId);

  /** With no entry yet, makes one. */
  const write = (entryId: string | null, change: EntryChange) =>
    sync.save('prepEntries', { caseId, ...entryWith(entryId), ...change });

  return {
    write,

    tick: ({ id, entryId }: PrepItem, done: boolean) => {
      write(entryId, { kind: 'tick', target: id, ...entryWith(entryId), done });
      followCase(sync, caseId, file);
      haptics.tap();
    },

    confirmRemoval: async (entryId: string, question: { title: string; message: string }) => {
      if (!(await askToConfirm({ ...question, confirmLabel: 'Remove', destructive: true }))) return;
      sync.remove('prepEntries', entryId);
      haptics.removed();
    },
  };
};
