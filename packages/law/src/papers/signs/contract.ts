import { allOf, title, words } from './sign';

export const CONTRACT_TITLE = title(
  2,
  /agreement|contract(?<!(of|complaint) \(?contract)|\blease\b|promissory note|guarant(y|ee)\b|terms (of|and|&)|addendum|waiver and release/,
);

export const asContract = allOf([
  CONTRACT_TITLE,
  words(
    2,
    /this (\w{3,12} )?(agreement|lease|contract|note|guaranty|addendum|stipulation|release)\b|these terms/,
  ),
  words(
    1.5,
    /(parties|you|\bI|tenant|resident|borrower|employee|member|customer|buyer|guarantor|contractor|client) (hereby |further )?(agree|promise|waive|acknowledge|authorize)s?\b/,
  ),
  words(
    1.5,
    /(party|tenant|landlord|resident|owner|lessee|lessor|borrower|lender|employee|executive|company|member|customer|buyer|seller|guarantor|contractor|client|bank|holder) (shall|may|will|must|can|is entitled)\b/,
  ),
  words(
    1,
    /by and between|entered into|governed by|entire agreement|in consideration of|agree as follows/,
  ),
  words(1, /\bshall\b|\bwe (may|can)\b|\bagrees?\b|hereunder|\bwaive[sd ]|consents? to/),
]);
