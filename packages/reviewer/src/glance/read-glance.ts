import type { Glance, Viewpoint } from '@evenhand/api';
import { readFees } from './fees';
import { readParagraphs } from './paragraphs';
import { readPartyNames } from './party-names';
import { readPrice } from './price';
import { readNoticePeriod, readTerm } from './timing';

/** The main terms of a contract. Whatever is in doubt is left empty. */
export const readGlance = ({ text, viewpoint }: { text: string; viewpoint: Viewpoint }): Glance => {
  const paragraphs = readParagraphs(text);
  const price = readPrice(paragraphs, viewpoint.contractKind);
  const term = readTerm(paragraphs);

  return {
    parties: readPartyNames(text, viewpoint),
    price: price?.text ?? null,
    monthlyPriceCents: price?.monthlyCents ?? null,
    term: term?.text ?? null,
    termMonths: term?.months ?? null,
    noticePeriod: readNoticePeriod(paragraphs, viewpoint),
    fees: readFees(paragraphs, viewpoint.contractKind, price?.amount),
  };
};
