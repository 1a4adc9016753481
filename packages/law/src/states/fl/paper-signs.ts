import type { PaperSigns } from '../../papers/types';

const COUNTY_COURT = /county( \/ circuit)? court/;
const TWENTY_DAYS = /(2[0O]|twenty)\)? (calendar )?days after|serve written defenses/;

export const paperSigns: PaperSigns = {
  marks: /florida (statutes|rules|small claims|bar)|\bfla (stat|R\b)|myflcourtaccess/,
  counties:
    /miami dade|broward|palm beach|pinellas|brevard|volusia|pasco|sarasota|manatee|collier|alachua/,
  courts: [
    {
      key: 'small_claims',
      name: COUNTY_COURT,
      title: /small claims|notice to appear/,
      wording: /for (a )?pre trial (conference|mediation)|not bring witnesses|statement of claim/,
      printsDate: true,
      caseNumber: /(?<![A-Z])S[CP](?![A-Z])/,
    },
    {
      key: 'county',
      name: COUNTY_COURT,
      wording: TWENTY_DAYS,
      caseNumber: /(?<![A-Z])CC(?![A-Z])/,
      claims: { overCents: 800_000, upToCents: 5_000_000 },
    },
    {
      key: 'circuit',
      name: /circuit( \/ county)? court/,
      wording: TWENTY_DAYS,
      caseNumber: /(?<![A-Z])CA(CE)?(?![A-Z])/,
    },
  ],
};
