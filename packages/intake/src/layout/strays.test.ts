import { expect, test } from 'vitest';
import { CLAUSES, wrap } from '../../testing/files';
import { typeset } from '../../testing/typeset';
import { layOut } from './lay-out';

const recognized = (confidence, ...drawing) =>
  typeset(...drawing).map((word) => ({ ...word, confidence }));

const LINES = CLAUSES.slice(0, 4).flatMap((clause) => ['Terms', ...wrap(clause, 70), '']);
const PAGE = recognized(0.95, LINES);
const [LEFT, RIGHT] = [-90, 400];

test.each([LEFT, RIGHT])('drops grain that is read at %i, at any height', (left) => {
  for (let top = -60; top < 400; top += 29) {
    expect(layOut([...PAGE, ...recognized(0, ['peeoi'], left, top)])).toBe(layOut(PAGE));
  }
});

test('drops grain beside a margin that slants', () => {
  const slanted = PAGE.map((word) => {
    const shift = word.baseline * 0.15;
    return { ...word, left: word.left + shift, right: word.right + shift };
  });
  expect(layOut([...slanted, ...recognized(0, ['Seas'], -5, 246)])).toBe(layOut(slanted));
});

test.each([-60, 400])('drops grain that is read over or under the text, at %i', (top) => {
  expect(layOut([...PAGE, ...recognized(0, ['SRE oi'], 100, top)])).toBe(layOut(PAGE));
});

test.each([LEFT, RIGHT])('drops initials that are written at %i', (left) => {
  for (const top of [108, 114]) {
    expect(layOut([...PAGE, ...recognized(0.9, ['JD'], left, top)])).toBe(layOut(PAGE));
  }
});

test.each([
  ['$50', 0],
  ['no pets', 0.9],
])('moves "%s" from the margin to after the text', (note, confidence) => {
  const words = [...PAGE, ...recognized(confidence, [note], RIGHT, 114)];
  expect(layOut(words)).toBe(`${layOut(PAGE)}\n\n${note}`);
});

test.each([
  ['one label that is level with its text', ['APR'], 96],
  ['a column of labels that are not', ['Fees', '', '', '', 'Keys', '', '', '', 'Pets'], 54],
])('leaves %s in place', (_, labels, top) => {
  const exact = layOut([...typeset(LINES), ...typeset(labels, LEFT, top)]);
  expect(layOut([...PAGE, ...recognized(0.9, labels, LEFT, top)])).toBe(exact);
});
