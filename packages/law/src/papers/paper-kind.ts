import type { Paper } from '@evenhand/api';
import { rightColumnOf } from './headings';
import { upTo } from './loose';
import { openingOf } from './paper-text';
import { asContract, CONTRACT_TITLE } from './signs/contract';
import {
  asCourtCommand,
  asCourtPaper,
  asDefault,
  asEvictionSuit,
  asJurySummons,
  asNewSuit,
  asSettlement,
} from './signs/court-papers';
import {
  asAddressed,
  asCollectionLetter,
  asCollectorDisclosure,
  asLandlordNotice,
  LANDLORD_NOTICE_TITLE,
} from './signs/letters';
import { ENOUGH } from './signs/sign';

// A paper says what it is at the top. What follows may be an exhibit of another kind.
const OPENING_LENGTH = 5000;
const TOP_LENGTH = 400;
const ATTACHED_EXHIBIT = /\nexhibit ?\w\n(?<=.{200})/is;
// More than a letter earns by quoting a case's name, number and court.
const FULL_CAPTION = 7.5;
// More than a letter earns by naming the contract behind a debt and offering terms.
const FULL_CONTRACT = 6;
// A notice's title with three of its demands, which is more than a lease's clause on notices earns.
const FULL_NOTICE = 7;

const courtPaperKindOf = (text: string): Paper['kind'] => {
  if (asSettlement(text) >= ENOUGH) return 'contract';
  if (asJurySummons(text) >= ENOUGH) return 'unknown';
  const [defaultWeight, evictionWeight] = [asDefault(text), asEvictionSuit(text)];
  if (evictionWeight >= ENOUGH && evictionWeight > defaultWeight) return 'eviction';
  return defaultWeight > asNewSuit(text) ? 'default' : 'summons';
};

// Contracts speak of suits, evictions and collectors too, so their own voice raises the bar.
const barFor = (contractWeight: number) => ENOUGH + 0.6 * contractWeight;

const opensAsNotice = (top: string) => {
  const firstTitle = top
    .split('\n')
    .find((line) => LANDLORD_NOTICE_TITLE(line) + CONTRACT_TITLE(line) > 0);
  return firstTitle !== undefined && CONTRACT_TITLE(firstTitle) === 0;
};

export const paperKindOf = (pages: string[]): Paper['kind'] => {
  const opening = upTo(openingOf(pages, OPENING_LENGTH), ATTACHED_EXHIBIT);
  const text = `${opening}\n${rightColumnOf(opening)}`;
  const top = text.slice(0, TOP_LENGTH);
  const [contractWeight, courtWeight] = [asContract(text), asCourtPaper(text)];
  const bar = barFor(contractWeight);
  const disclosure = contractWeight < FULL_CONTRACT ? asCollectorDisclosure(text) : 0;

  if (courtWeight < FULL_CAPTION && asAddressed(text) >= ENOUGH) {
    const letterBar = Math.max(bar, courtWeight);
    // A notice may go on to quote the lease that it enforces.
    const noticeBar = opensAsNotice(top) ? Math.min(letterBar, FULL_NOTICE) : letterBar;
    if (asLandlordNotice(text) >= noticeBar) return 'eviction';
    // Lawyers print the disclosure on court papers too.
    const ownDisclosure = asCourtCommand(text) > 0 ? 0 : disclosure;
    if (asCollectionLetter(text) + ownDisclosure >= letterBar) return 'collection_letter';
  }
  // A complaint may go on to quote the contract that it sues on.
  const opensAsCourtPaper = courtWeight >= ENOUGH && asCourtPaper(top) > barFor(asContract(top));
  if (courtWeight >= bar || opensAsCourtPaper) return courtPaperKindOf(text);
  if (disclosure >= ENOUGH) return asLandlordNotice(text) >= bar ? 'eviction' : 'collection_letter';
  return contractWeight >= ENOUGH / 2 ? 'contract' : 'unknown';
};
