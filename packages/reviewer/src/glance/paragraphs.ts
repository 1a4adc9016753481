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

export const sentencesWith = (cue: RegExp, paragraph: string): string[] => {
  if (!cue.test(paragraph)) return [];
  if (paragraph.length <= LONGEST_ROW && !paragraph.endsWith('.')) return [paragraph];
  return splitSentences(paragraph, 0)
    .map((span) => cut(paragraph, span))
    .filter((sentence) => cue.test(sentence));
};

/** Only the sentences that may hold a sum are read closely, which keeps a long contract quick. */
export const readParagraphs = (contract: string): Paragraph[] =>
  contract.split(PARAGRAPH_BREAK).map((text) => {
    const priced = tidyText(sentencesWith(HAS_AMOUNT, text).join(' '));
    const amounts = priced ? readAmounts(readFigures(priced)) : [];
    return { text, amounts, lead: priced.slice(0, amounts[0]?.figures[0].start) };
  });
