import type { ContractKind } from '@evenhand/api';

/** For each kind, what its title says and the words that its text keeps using. */
const CUES: [kind: ContractKind, title: RegExp, body: RegExp][] = [
  ['guaranty', /\bguarant(?:y|ee agreement)|personal guarantee|co-?signer/, /\bguarant(?:or|y)\b/g],
  [
    'lease',
    /\b(?:residential|apartment|housing|room|house|home|dwelling)\b.{0,20}(?:lease|rental|contract)|\btenancy|\bsublease|(?:commercial|office|store|retail) lease/,
    /\b(?:landlord|tenant|resident|apartment|dwelling|rent)\b/g,
  ],
  [
    'rental',
    /\b(?:equipment|vehicle|car|boat|storage|venue|vacation|trailer|event|hall)\b.{0,20}(?:rental|lease|hire)|\bstorage\b|rent.to.own/,
    /\b(?:renter|rental|rented|occupant|lessee|guest)\b/g,
  ],
  [
    'loan',
    /\bloan\b|promissory|\bfinancing\b|installment/,
    /\b(?:borrower|lender|loan|principal)\b/g,
  ],
  [
    'credit',
    /\bcredit\b|card ?(?:holder|member)|\bvisa\b|account agreement/,
    /\b(?:cardholder|card|credit limit|apr|cash advance|overdraft|bank|applicant)\b/g,
  ],
  [
    'contractor',
    /independent contractor|\bconsult(?:ing|ant)|freelanc|\badvisor|subcontract|contractor agreement/,
    /\b(?:consultant|independent contractor|freelancer?|advisor|subcontractor|deliverables)\b/g,
  ],
  [
    'employment',
    /\bemploy(?:ment|ee)|offer letter|non-?compet|restrictive covenant|\bseverance/,
    /\b(?:employee|employment|employer|executive|salary)\b/g,
  ],
  ['membership', /\bmembership\b|\bgym\b/, /\b(?:member|membership|dues|gym|club)\b/g],
  [
    'waiver',
    /\bwaiver\b|\brelease\b|assumption of risk/,
    /\b(?:participant|releasees?|injury|risks)\b/g,
  ],
  [
    'subscription',
    /\bsubscri|terms of (?:use|service)/,
    /\b(?:subscription|subscriber|website|content)\b/g,
  ],
  [
    'purchase',
    /\bpurchase\b|\bsales?\b|\border agreement|\bwarranty\b/,
    /\b(?:buyer|seller|purchaser|purchase price|goods)\b/g,
  ],
  [
    'service',
    /\bservices? (?:agreement|contract|plan)/,
    /\b(?:customer|client|installation|technician|services)\b/g,
  ],
];

const BUSINESS_USE =
  /\b(?:commercial|office|store|retail|rentable|base rent|fixed rent|trade fixtures|operating expenses|square feet|business(?! day| hour))\b/g;
const HOME_USE = /\b(?:residen(?:t|ce|tial)|apartment|dwelling|home|house|bedroom|pets?)\b/g;
const BUSINESS_CLIENT =
  /\b(?:inc|llc|corp|corporation|ltd)\b(?:(?! and )[^"“]){0,80}["“](?:client|company)["”]/;
const HIRED_PERSON = /["“](?:consultant|contractor|freelancer|advisor)["”]/;

const TITLE_LENGTH = 160;
const OPENING_LENGTH = 12_000;
const TITLE_WEIGHT = 4;
const LEAST_EVIDENCE = 1;

const hiresFreelancer = (opening: string): boolean =>
  opening.slice(0, TITLE_LENGTH).includes('freelanc') ||
  (BUSINESS_CLIENT.test(opening) && HIRED_PERSON.test(opening));

export const contractKindOf = (text: string): ContractKind => {
  const opening = text.slice(0, OPENING_LENGTH).toLowerCase();
  const top = opening.slice(0, TITLE_LENGTH);
  const [firstLine = ''] = top.split('\n');
  const count = (words: RegExp) => opening.match(words)?.length ?? 0;
  let best: ContractKind = 'other';
  let most = LEAST_EVIDENCE;
  for (const [kind, title, body] of CUES) {
    const titleHits = [firstLine, top].filter((part) => title.test(part)).length;
    const evidence = titleHits * TITLE_WEIGHT + Math.sqrt(count(body));
    if (evidence > most) [best, most] = [kind, evidence];
  }
  if (best === 'service' && hiresFreelancer(opening)) return 'contractor';
  return best === 'lease' && count(BUSINESS_USE) > count(HOME_USE) + 1 ? 'commercial_lease' : best;
};
