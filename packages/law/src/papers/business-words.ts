import { has, loose } from './loose';

export const COMPANY_ENDING =
  /\b(L\.?L\.?[CP]|P?LLC|L\.?P|[Il]nc|Corp(oration)?(?!\.? (Solutions|Services|Holdings|Financial))|Ltd|N\.A|P\.[AC]|FSB|Credit Union)\b\.?(,? (Inc|LLC)\b\.?| of( \w{2,12}){1,2}| [IVX]{1,4}\b(?!\.))?/gi;

export const TRADE = loose(/\b(bank|apartments|hospital|association|company|trust)\b/);

const LEGAL_FORM = loose(
  /\b(national association|federal|company|incorporated|limited|partnership|chartered)\b/,
  /\b(CO|NA|PA|A?PL?C|S\.?C|LLLP|FCU|SSB|F\.S\.B|U\.?S\.?A|[JS]R|M\.?D|D\.?[DM]\.?[SD]|CPA)\b/,
  /\b(and|of|NO\. \d{1,3}|[IVX]{1,4}|(series )?20\d\d-\w{1,4})\b/,
);
const LINE_OF_BUSINESS = loose(
  /\b(bank(ing)?|savings|trust|union|credit|cards?|loans?|lending|leasing|mortgage|financ(e|ial|ing)|fund(ing)?|capital|acceptance|assets?|portfolios?|receivables?|recover(y|ies)|collections?|acquisitions?|investments?|holdings?|insurance|mutual|national|federal)\b/,
  /\b(associat(es|ion)|partners|group|servic(es?|ing)|solutions|systems|management|enterprises|ventures|agency|bureau|cooperative|center|apartments|properties|realty|(home)?owners|condominium|hospital|medical|health|clinic|physicians|auto(mobile)?|motors?|supply)\b/,
);

/** The words through the first "LLC", "Inc." or the like, or nothing. */
export const companyAtStart = (words: string): string => {
  const [ending] = words.matchAll(COMPANY_ENDING);
  return ending ? words.slice(0, ending.index + ending[0].length) : '';
};

export const opensWithLegalForm = (words: string): boolean =>
  [COMPANY_ENDING, LEGAL_FORM].some((form) => words.search(form) === 0);

export const namesBusiness = (words: string): boolean =>
  has(words, COMPANY_ENDING) || has(words, LINE_OF_BUSINESS);

/** Whether the words are only a name's last few, like "Funding, LLC", with at most so many before its legal form. */
export const isTail = (words: string, most: number): boolean => {
  // An ending would take the rest of "Credit Union of Texas" with it.
  const rest = words.replace(/ of /gi, ' ').replace(COMPANY_ENDING, '').replace(LEGAL_FORM, '');
  const count = rest.match(LINE_OF_BUSINESS)?.length ?? 0;
  return count <= most && !/[\p{L}\d]/u.test(rest.replace(LINE_OF_BUSINESS, ''));
};
