import type { Paper } from '@evenhand/api';
import { rightColumnOf } from './headings';
import { upTo } from './loose';
import { openingOf } from './paper-text';
import { asContract } from './signs/contract';
import {
  asCourtPaper,
  asDefault,
  asEvictionSuit,
  asJurySummons,
  asNewSuit,
  asSettlement,
} from './signs/court-papers';
import { asAddressed, asCollectionLetter, asLandlordNotice } from './signs/letters';
import { ENOUGH } from './signs/sign';

// A paper says what it is at the top. What follows may be an exhibit of another kind.
const OPENING_LENGTH = 5000;
const TOP_LENGTH = 400;
const ATTACHED_EXHIBIT = /\nexhibit ?\w\n(?<=.{200})/is;
// More than a letter earns by quoting a case's name, number and court.
const FULL_CAPTION = 7.5;

const courtPaperKindOf = (text: string): Paper['kind'] => {
  if (asSettlement(text) >= ENOUGH) return 'contract';
  if (asJurySummons(text) >= ENOUGH) return 'unknown';
  const [defaultWeight, evictionWeight] = [asDefault(text), asEvictionSuit(text)];
  if (evictionWeight >= ENOUGH && evictionWeight > defaultWeight) return 'eviction';
  return defaultWeight > asNewSuit(text) ? 'default' : 'summons';
};

// Contracts speak of suits, evictions and collectors too, so their own voice raises the bar.
const barFor = (contractWeight: number) => ENOUGH + 0.6 * contractWeight;

export const paperKindOf = (pages: string[]): Paper['kind'] => {
  const opening = upTo(openingOf(pages, OPENING_LENGTH), ATTACHED_EXHIBIT);
  const text = `${opening}\n${rightColumnOf(opening)}`;
  const [contractWeight, courtWeight] = [asContract(text), asCourtPaper(text)];
  const bar = barFor(contractWeight);

  if (courtWeight < FULL_CAPTION && asAddressed(text) >= ENOUGH) {
    const letterBar = Math.max(bar, courtWeight);
    if (asLandlordNotice(text) >= letterBar) return 'eviction';
    if (asCollectionLetter(text) >= letterBar) return 'collection_letter';
  }
  // A complaint may go on to quote the contract that it sues on.
  const top = text.slice(0, TOP_LENGTH);
  const opensAsCourtPaper = courtWeight >= ENOUGH && asCourtPaper(top) > barFor(asContract(top));
  if (courtWeight >= bar || opensAsCourtPaper) return courtPaperKindOf(text);
  return contractWeight >= ENOUGH / 2 ? 'contract' : 'unknown';
};
