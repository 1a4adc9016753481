import type { Case, Deadline } from '@evenhand/api';
import { soonestDeadlines, type CaseFile } from '../../../services/sync/caseFiles';
import type { RecordWriter } from '../../../services/sync/createSync';
import { RECORD_SCHEMAS, withEdits, type Edit } from '../../../services/sync/records';
import { saveCase } from '../../cases/saveCase';
import { describeDue, zoneOf } from '../../deadlines/courtDates';

export type DeadlineEffect = {
  title: string;
  outcome: 'added' | 'moved' | 'removed' | 'kept';
  text: string;
};

/** Saves to a copy, so that the preview cannot differ from the real save. */
const deadlinesAfterSaving = (file: CaseFile, filled: Case, newId: () => string) => {
  const records = { cases: [file.case], deadlines: file.deadlines, prepEntries: file.entries };
  const { createdAt, updatedAt } = file.case;
  const edits: Edit[] = [];
  const copy: RecordWriter = {
    read: () => withEdits(records, edits),
    save: (kind, draft) => {
      const id = draft.id ?? newId();
      const record = RECORD_SCHEMAS[kind].parse({ createdAt, updatedAt, ...draft, id });
      edits.push({ id, action: 'save', kind, record });
      return record;
    },
    remove: (kind, id) => {
      const record = copy.read()[kind].find((one) => one.id === id);
      if (record) edits.push({ id, action: 'remove', kind, record });
    },
  };
  saveCase(copy, filled);
  return soonestDeadlines(copy.read());
};

const dueIn = (facts: Case, deadline: Deadline) =>
  describeDue(deadline, zoneOf(facts)) + (deadline.estimate ? ' (estimate)' : '');

/** What saving the case as `filled` would do to its deadlines. A done one that stays is left out. */
export const deadlineEffects = (file: CaseFile, filled: Case, newId: () => string) => {
  const after = deadlinesAfterSaving(file, filled, newId);
  const effects: DeadlineEffect[] = [];
  const note = ({ title }: Deadline, outcome: DeadlineEffect['outcome'], text: string) =>
    effects.push({ title, outcome, text });

  for (const deadline of after) {
    const before = file.deadlines.find(({ id }) => id === deadline.id);
    const due = dueIn(filled, deadline);
    if (!before) note(deadline, 'added', `Will be added for ${due}`);
    else if (Date.parse(before.dueAt) !== Date.parse(deadline.dueAt))
      note(deadline, 'moved', `Will move from ${dueIn(file.case, before)} to ${due}`);
    else if (!deadline.done) note(deadline, 'kept', `Stays on ${due}`);
  }
  for (const before of file.deadlines) {
    if (!after.some(({ id }) => id === before.id))
      note(before, 'removed', `Will be removed. It is now ${dueIn(file.case, before)}`);
  }
  return effects;
};
