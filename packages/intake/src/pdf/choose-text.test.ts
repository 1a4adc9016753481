import { expect, test } from 'vitest';
import { CLAUSES } from '../../testing/files';
import { markExact } from '../text/exact-page';
import { chooseText } from './choose-text';

const [TYPED, SCANNED] = CLAUSES;

test.each([
  ['a letterhead', TYPED.replace('l', '\\'), markExact(TYPED)],
  ['a scan', `${SCANNED} ${TYPED}`, `${SCANNED} ${TYPED}`],
  ['a scan that cannot be read', '', ''],
])('settles a little text that is typed on %s', (_, text, expected) => {
  expect(chooseText({ text: TYPED, state: 'sparse' }, { text, isBlank: false })).toBe(expected);
});
