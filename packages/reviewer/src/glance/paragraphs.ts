import { readAmounts, readFigures, tidyText, type Amount } from '../figures';
import { PARAGRAPH_BREAK } from '../text/reflow';
import { splitSentences } from '../text/sentences';
import { cut } from '../text/span';

export interface Paragraph {
  text: string;
  amounts: Amount[];
  /** The words that lead up to the first amount. */
  lead: string;
}

const HAS_AMOUNT =
  /[$%¢]|dollars|cent(?:s|um)?\b|bucks|usd|months?['’]?s?['’]? (?:of )?(?:rent|dues)/i;

/** A paragraph this short may be a table row, whose dots and abbreviations end no sentence. */
const LONGEST_ROW = 100;
/** Thirty pages of nothing but tables. A text of bare sums can hold 25 times as many. */
const MOST_FIGURES = 6000;

export const sentencesWith = (cue: RegExp, paragraph: string): string[] => {
  if (!cue.test(paragraph)) return [];
  if (paragraph.length <= LONGEST_ROW && !paragraph.endsWith('.')) return [paragraph];
  return splitSentences(paragraph, 0)
    .map((span) => cut(paragraph, span))
    .filter((sentence) => cue.test(sentence));
};

/** Only the sentences that may hold a sum are read closely, which keeps a long contract quick. */
export const readParagraphs = (contract: string): Paragraph[] => {
  let figuresLeft = MOST_FIGURES;
  return contract.split(PARAGRAPH_BREAK).map((text) => {
    const sentences = figuresLeft > 0 ? sentencesWith(HAS_AMOUNT, text) : [];
    if (sentences.length === 0) return { text, amounts: [], lead: '' };
    const priced = tidyText(sentences.join(' '));
    const figures = readFigures(priced, figuresLeft);
    figuresLeft -= figures.length;
    const amounts = readAmounts(figures);
    return { text, amounts, lead: priced.slice(0, amounts[0]?.figures[0].start) };
  });
};
