import { formatDay, nearnessOf, toCourtTime } from '@evenhand/law';
import type { CaseFile } from '../../services/sync/caseFiles';
import { zoneOf } from '../deadlines/courtDates';

type Dated = { dueAt: string; nearness: { status: string } };

/** The soonest one still ahead or, with none ahead, the one most lately missed. */
export const mostPressing = <One extends Dated>(dated: One[]): One | undefined => {
  const inOrder = [...dated].sort((a, b) => Date.parse(a.dueAt) - Date.parse(b.dueAt));
  return inOrder.find(({ nearness }) => nearness.status !== 'passed') ?? inOrder.at(-1);
};

export const openDeadlinesOf = (file: CaseFile, now: Date) => {
  const zone = zoneOf(file.case);
  return file.deadlines
    .filter(({ done }) => !done && file.case.status !== 'closed')
    .map((deadline) => ({
      ...deadline,
      caseTitle: file.case.title,
      day: formatDay(toCourtTime(deadline.dueAt, zone).day),
      nearness: nearnessOf(deadline, zone, now),
    }));
};
