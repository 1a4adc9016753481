import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';
import { paperSection, typeset } from './typeset';

const countPages = async (style, blocks) => {
  const pdf = await typeset('Test', [paperSection({ footer: 'Test', blocks }, { style }, false)]);
  return (await PDFDocument.load(pdf)).getPageCount();
};

test.each([
  ['letter', { type: 'lines', lines: Array(46).fill('Line') }],
  ['letter', { type: 'paragraph', text: Array(46).fill('Line').join('\n') }],
  ['handout', { type: 'table', shares: [1], rows: [['Two\nlines'], ...Array(26).fill(['Row'])] }],
  ['handout', { type: 'checklist', title: 'Steps', items: Array(30).fill({ text: 'Step' }) }],
])('no blank page follows a %s that just fills its page (%#)', async (style, block) => {
  const nextPart = { type: 'heading', text: 'Next', newPage: true };
  expect(await countPages(style, [block])).toBe(1);
  expect(await countPages(style, [block, nextPart])).toBe(2);
});
