import { formatDay, nearnessOf, toCourtTime } from '@evenhand/law';
import type { CaseFile } from '../../services/sync/caseFiles';
import { zoneOf } from '../deadlines/courtDates';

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

export type OpenDeadline = ReturnType<typeof openDeadlinesOf>[number];

export const hasPassed = ({ nearness }: OpenDeadline): boolean => nearness.status === 'passed';

/** The soonest one still ahead or, with none ahead, the one most lately missed. */
export const mostPressing = (open: OpenDeadline[]): OpenDeadline | undefined => {
  const inOrder = [...open].sort((a, b) => Date.parse(a.dueAt) - Date.parse(b.dueAt));
  return inOrder.find((deadline) => !hasPassed(deadline)) ?? inOrder.at(-1);
};
