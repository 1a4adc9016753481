import type { Word } from '../layout/rows';
import { readStrips } from '../recognition/read-strips';
import { startsMidSentence } from '../text/sentences';
import { toStrip } from './line-strip';
import type { TextLine } from './text-lines';

export interface RecognizedWord extends Word {
  /** From 0 to 1. */
  confidence: number;
}

export const isLikely = ({ confidence }: RecognizedWord) => confidence >= 0.6;

export const isDoubtful = ({ confidence }: RecognizedWord) => confidence < 0.3;

// In capitals' heights. The network sees a character just inside its left edge.
const BEFORE_FIRST = 0.2;
const AFTER_LAST = 0.3;
const EM = 1.3;

/** In sans-serif type the word "I" is read as a bar. Other bars are a table's rules. */
const mendBars = (text: string, next = '') =>
  text === '|' && startsMidSentence(next) ? 'I' : text.replace(/^\||\|$/g, '');

/** The network takes a closing quotation mark for ™, and may see a mark both straight and curly. */
const mendQuotes = (text: string) => text.replace(/["”™]{2}|™/g, '”').replace(/'’|’'/g, '’');

/** Recognizes each line, and places its words on the page. */
export const readLines = async (lines: TextLine[]) =>
  (await readStrips(lines.map(toStrip))).map(({ words, xOf, capital, baseline }) =>
    words
      .map(({ text, confidence, firstColumn, lastColumn }, index): RecognizedWord => ({
        text: mendQuotes(mendBars(text, words[index + 1]?.text)),
        confidence,
        left: xOf(firstColumn) - capital * BEFORE_FIRST,
        right: xOf(lastColumn) + capital * AFTER_LAST,
        baseline,
        size: Math.round(capital * EM),
        followsSpace: true,
      }))
      .filter((word) => word.text),
  );
