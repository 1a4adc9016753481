import type { Word } from '../layout/rows';
import { startsMidSentence } from '../text/sentences';
import { heightOf } from './blobs';
import { recognizeLines } from './tesseract';
import type { TextRegion } from './text-regions';

export interface RecognizedWord extends Word {
  /** From 0 to 100. */
  confidence: number;
}

/** In letter heights. A taller region may hold columns that nearly touch. */
const MAX_BLOCK_HEIGHT = 16;

/** In sans-serif type the word "I" is read as a bar. Other bars are a table's rules. */
const mendBars = (text: string, next = '') =>
  text === '|' && startsMidSentence(next) ? 'I' : text.replace(/^\||\|$/g, '');

/** Recognizes a region, and places its words on the page. */
export const readRegion = async (region: TextRegion): Promise<RecognizedWord[]> => {
  const isBlock = heightOf(region) <= region.letterHeight * MAX_BLOCK_HEIGHT;
  const lines = await recognizeLines(region.cutOut, isBlock ? 'block' : 'columns');
  return lines
    .flatMap(({ words, baseline, rowAttributes: { rowHeight } }) =>
      words.map(({ text, confidence, bbox }, index) => {
        const next = words[index + 1];
        return {
          text: mendBars(text, next?.text),
          confidence,
          left: region.left + bbox.x0,
          // A word's box can reach into the next, which would join the two.
          right: region.left + Math.min(bbox.x1, (next?.bbox.x0 ?? Infinity) - rowHeight / 5),
          baseline: region.top + (baseline.y0 + baseline.y1) / 2,
          size: rowHeight,
          followsSpace: true,
        };
      }),
    )
    .filter((word) => word.text);
};
