const LIST_MARKER =
  /^(?:(?:section|article|clause|paragraph|§) ?(?:\d{1,3}(?:\.\d{1,3}){0,4}|[ivx]{1,6})(?:[.:)]| [-–—]|(?=\s(?!(?:of|and|or|is|shall|will|above|below|hereof|does|applies|to)\b)|$))|\d{1,3}(?:\.\d{1,3}){1,4}\.?|\(?(?:\d{1,3}|[a-z]|[ivx]{2,5})[.)]|[•◦▪■●○·*+–—☐☑□-])(?:\s+|$)/i;
const MINOR_WORD =
  /^(?:a|an|and|as|at|by|for|from|in|is|not|of|on|or|the|this|to|upon|with|without)$/;
const LONGEST_HEADING = 90;
const MOST_HEADING_WORDS = 10;
const STATEMENT_VERB = /\b(?:shall|will|must|may|are|is|agrees?|waives?|cannot)\b/i;

/** The clause number or bullet that opens a line, with the space after it; '' if none does. */
export const listMarkerOf = (line: string): string => LIST_MARKER.exec(line)?.[0] ?? '';

export const endsSentence = (line: string): boolean => /[.!?]["'”’)\]]{0,3}$/.test(line.slice(-4));

/** A few capitalized words that state nothing and name no sum. */
export const looksLikeTitle = (text: string): boolean => {
  if (text.length > LONGEST_HEADING || !/^["“]?\p{Lu}/u.test(text)) return false;
  if (/[$%\t]|__/.test(text) || STATEMENT_VERB.test(text)) return false;
  const words = text.split(' ');
  return (
    words.length <= MOST_HEADING_WORDS &&
    words.every((word) => !/^\p{Ll}/u.test(word) || MINOR_WORD.test(word))
  );
};
