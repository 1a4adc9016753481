import { grayscale } from '@cantoo/pdf-lib';
import { distance } from 'fastest-levenshtein';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { CLAUSES, fixture, makeScan, oneLine, wrap } from '../../testing/files';
import { decodePhoto } from './decode-photo';
import { findPanels } from './panels';
import { recognizePage } from './recognize-page';

const TEXT = CLAUSES.slice(0, 2).join(' ');

test.each([
  ['scan', (image) => image],
  ['photo', (image) => image.rotate(4, { background: '#332' }).linear(0.75, 20).blur(0.8)],
])('reads a %s with shaded bands from edge to edge', async (_, alter) => {
  const scan = await makeScan((page) =>
    wrap(TEXT, 80).forEach((line, row) => {
      const y = 500 - row * 24;
      if (row % 2)
        page.drawRectangle({ x: 0, y: y - 6, width: 612, height: 20, color: grayscale(0.45) });
      page.drawText(line, { x: 72, y, size: 11 });
    }),
  );
  const { text } = await recognizePage(await decodePhoto(await alter(sharp(scan)).toBuffer()));
  expect(distance(oneLine(text), TEXT)).toBeLessThanOrEqual(3);
});

test('does not take a hard shadow across a ruled table for a dark panel', async () => {
  expect(findPanels(await decodePhoto(fixture('shadowed-table.jpg'))).length).toBe(0);
});
