import type { Paper } from '@evenhand/api';
import {
  COLLECTION_LETTER,
  CONTRACT,
  COURT_PAPER,
  DEFAULT_PAPER,
  ENOUGH,
  EVICTION_SUIT,
  JURY_SUMMONS,
  LANDLORD_NOTICE,
  SETTLEMENT,
  type Sign,
} from './kind-signs';
import { openingOf } from './paper-text';

// A paper says what it is at the top. What follows may be an exhibit of another kind.
const OPENING_LENGTH = 5000;

export const paperKindOf = (pages: string[]): Paper['kind'] => {
  const text = openingOf(pages, OPENING_LENGTH);
  const weigh = (signs: Sign[]) => signs.reduce((sum, sign) => sum + sign(text), 0);
  const asContract = weigh(CONTRACT);
  // Contracts speak of suits, evictions and collectors too, so their own voice must be outweighed.
  const shows = (signs: Sign[]) => weigh(signs) >= Math.max(ENOUGH, ENOUGH / 2 + asContract);

  if (shows(COURT_PAPER)) {
    const [asDefault, asEviction] = [weigh(DEFAULT_PAPER), weigh(EVICTION_SUIT)];
    if (Math.max(asDefault, asEviction) >= ENOUGH)
      return asDefault >= asEviction ? 'default' : 'eviction';
    if (weigh(SETTLEMENT) >= ENOUGH) return 'contract';
    return weigh(JURY_SUMMONS) >= ENOUGH ? 'unknown' : 'summons';
  }
  if (shows(LANDLORD_NOTICE)) return 'eviction';
  if (shows(COLLECTION_LETTER)) return 'collection_letter';
  return asContract >= ENOUGH / 2 ? 'contract' : 'unknown';
};
