import { expect, test } from 'vitest';
import { isSameParty } from './same-party';

test.each([
  ['Harbor View LLC', 'HARBOUR VIEW, L.L.C.', true],
  ['Harbor View', 'Harborview Inc.', true],
  ['Harbor View', 'Harbor View Properties LP', true],
  ['Jose Nunez', 'José A. Núñez', true],
  ['Jhon Smith', 'J. Smith', true],
  ['Harbor View LLC', 'Summit View LLC', false],
  ['Maria Lopez', 'Daniel Lopez', false],
  ['The Company', 'Acme', false],
])('%s and %s are one party: %s', (before, after, same) =>
  expect(isSameParty(before, after)).toBe(same),
);
