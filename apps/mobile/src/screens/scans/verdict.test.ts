import { verdictOf } from './verdict';

test.each([
  [{ riskScore: 32 }, 'Low risk', 'green'],
  [{ riskScore: 20, severeCount: 1 }, 'Low overall, 1 severe clause', 'amber'],
  [{ riskScore: 0, unreadPages: [3] }, 'Low in the pages read', 'amber'],
  [{ riskScore: 0, missingPages: [2] }, 'Low in the pages read', 'amber'],
  [{ riskScore: 36 }, 'Medium risk', 'amber'],
  [{ riskScore: 68, severeCount: 2 }, 'High overall, 2 severe clauses', 'red'],
])('%j reads "%s", in %s', (scan, label, tone) => {
  expect(verdictOf({ severeCount: 0, unreadPages: [], missingPages: [], ...scan })).toMatchObject({
    label,
    tone,
  });
});
