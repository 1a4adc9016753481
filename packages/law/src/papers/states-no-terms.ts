const TERM_WORD =
  /\b(?:shall|must|agree|contract|terms?\b|conditions|lease|less(?:ee|or)|rent|tenan|landlord|part(?:y|ies)\b|member|customer|client|employ|borrow|lend|loan|buyer|seller|purchas|subscri|servic|account|compan|users?\b|rights?\b|liab|responsib|obligat|waive|warrant|guarant|indemn|arbitra|disput|claim|damage|cancel|terminat|renew|refund|notic|notif|consent|authori[sz]|acknowledg|promis|permi[st]|prohibit|allow|require|entitle|polic[iy]|rules?\b|laws?\b|legal|court|licen[cs]|confiden|priva|information|sign(?:s|ed|ing|ature)?\b|here(?:by|in|of|under)|(?:we|you|may) (?:may|will|not)\b)/gi;
const PRICE_WORD = /\b(?:fees?\b|charg|pay|paid|price|cost|deposit|dues?\b|owe|interest|bill)/gi;
const RECEIPT = /\b(?:sub ?-?total|change due|cashier)\b/i;

// Anything shorter may be one harmless clause, which its reader wants checked.
const FEWEST_JUDGED_WORDS = 35;
const FEWEST_TERM_WORDS_IN_100 = 1;

const countIn = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

/** Whether a text is plainly something else than a contract, such as a recipe or a receipt. */
export const statesNoTerms = (text: string): boolean => {
  const words = countIn(text, /\S+/g);
  const termWords = countIn(text, TERM_WORD);
  if (RECEIPT.test(text) && termWords === 0) return true;
  return (
    words >= FEWEST_JUDGED_WORDS &&
    (termWords + countIn(text, PRICE_WORD)) * 100 < words * FEWEST_TERM_WORDS_IN_100
  );
};
