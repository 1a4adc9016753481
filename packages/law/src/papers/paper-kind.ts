import type { Paper } from '@evenhand/api';
import { rightColumnOf } from './headings';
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
// More than a letter earns by quoting a case's name, number and court.
const FULL_CAPTION = 7.5;

const courtPaperKindOf = (text: string): Paper['kind'] => {
  if (asSettlement(text) >= ENOUGH) return 'contract';
  if (asJurySummons(text) >= ENOUGH) return 'unknown';
  const [defaultWeight, evictionWeight] = [asDefault(text), asEvictionSuit(text)];
  if (evictionWeight >= ENOUGH && evictionWeight > defaultWeight) return 'eviction';
  return defaultWeight > asNewSuit(text) ? 'default' : 'summons';
};

export const paperKindOf = (pages: string[]): Paper['kind'] => {
  const opening = openingOf(pages, OPENING_LENGTH);
  const text = `${opening}\n${rightColumnOf(opening)}`;
  const [contractWeight, courtWeight] = [asContract(text), asCourtPaper(text)];
  // Contracts speak of suits, evictions and collectors too, so their own voice raises the bar.
  const bar = ENOUGH + 0.6 * contractWeight;

  if (courtWeight < Math.max(bar, FULL_CAPTION) && asAddressed(text) >= ENOUGH) {
    const letterBar = Math.max(bar, courtWeight);
    if (asLandlordNotice(text) >= letterBar) return 'eviction';
    if (asCollectionLetter(text) >= letterBar) return 'collection_letter';
  }
  if (courtWeight >= bar) return courtPaperKindOf(text);
  return contractWeight >= ENOUGH / 2 ? 'contract' : 'unknown';
};
