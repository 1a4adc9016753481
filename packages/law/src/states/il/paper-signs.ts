import type { PaperSigns } from '../../papers/types';

const CIRCUIT_COURT = /circuit court/;
const DAY_TO_APPEAR =
  /required to appear|your court date|on (a )?specified day|return date|day for appearance/;

// Cook County's municipal districts, M1 to M6, hear both of the smaller tracks.
export const paperSigns: PaperSigns = {
  marks: /\bILCS\b|illinois (supreme court|courts|legal aid)|\bARDC\b|ilcourthelp/,
  counties: /du page|sangamon|mchenry|peoria|champaign|kankakee|rock island/,
  courts: [
    {
      key: 'small_claims',
      name: CIRCUIT_COURT,
      title: /small claims?/,
      wording: DAY_TO_APPEAR,
      printsDate: true,
      caseNumber: /SC|(?<!L)M[1-6]/,
      claims: { overCents: 0, upToCents: 1_000_000 },
    },
    {
      key: 'up_to_50k',
      name: CIRCUIT_COURT,
      wording: DAY_TO_APPEAR,
      printsDate: true,
      caseNumber: /LM|AR|M[1-6]/,
      claims: { overCents: 1_000_000, upToCents: 5_000_000 },
    },
    {
      key: 'over_50k',
      name: CIRCUIT_COURT,
      wording:
        /(3[0O]|thirty)\)? days (after|of|from) (the (day|date) (of )?)?(service|you|being|receiving)/,
      caseNumber: /\d[ -]?LA?[ -]?\d/,
      claims: { overCents: 5_000_000, upToCents: Infinity },
    },
  ],
};
