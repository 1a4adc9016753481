import { readAmounts, readFigures, tidyText, type Amount } from '../figures';
import { PARAGRAPH_BREAK } from '../text/reflow';

export interface Paragraph {
  text: string;
  amounts: Amount[];
}

const HAS_AMOUNT =
  /[$%¢]|dollar|per ?cent|\bcents|bucks|usd|months?['’]?s?['’]? (?:of )?(?:rent|dues)/i;

/** Only paragraphs that may hold a sum are read closely, which keeps a long contract quick. */
export const readParagraphs = (contract: string): Paragraph[] =>
  contract.split(PARAGRAPH_BREAK).map((written) => {
    if (!HAS_AMOUNT.test(written)) return { text: written, amounts: [] };
    const text = tidyText(written);
    return { text, amounts: readAmounts(readFigures(text)) };
  });
