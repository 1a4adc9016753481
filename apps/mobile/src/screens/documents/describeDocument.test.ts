import { fileNameOf } from './describeDocument';

test.each([
  ['final', 'Lone Mesa Funding, Inc.', 'Defendants-Answer-Lone-Mesa-Funding-Inc.pdf'],
  ['draft', 'Nguyễn Thị Hằng', 'Draft-Defendants-Answer-Nguyen-Thi-Hang.pdf'],
  ['final', '../A/B <Rentals> & "Sons".exe', 'Defendants-Answer-A-B-Rentals-Sons-exe.pdf'],
  ['filed', undefined, 'Defendants-Answer.pdf'],
  ['final', 'W'.repeat(200), `Defendants-Answer-${'W'.repeat(61)}.pdf`],
])('a %s document against %s is shared as %s', (status, opposingParty, name) => {
  expect(fileNameOf({ title: "Defendant's Answer", status, answers: { opposingParty } })).toBe(
    name,
  );
});
