export const endsSentence = (text: string) => /[.!?:]["'”’)\]]?$/.test(text.slice(-2));

export const endsMidPhrase = (text: string) =>
  /(?:,| (?:the|an?|of|to|in|on|for|by|with|and|or))$/.test(text);

/** A lowercase start, unless it is a list's "a." or "iv)". */
export const startsMidSentence = (text: string) =>
  /^(?![a-z][.)]|[ivx]{2,4}[.)])\p{Ll}/u.test(text);

const SENTENCE_WORDS = 5;
const FIGURE = /\$ ?\d[\d,]{0,15}(?:\.\d\d)?|\d{1,3}%|\b\d{1,3} (?:day|week|month|year)/g;
const VERB = /\b(?:is|are|shall|will|must|waives?|agrees?|renews?|contains)\b/i;

/** The sums, rates and periods that a text states. */
export const figuresIn = (text: string): string[] => text.match(FIGURE) ?? [];

/** Whether a line in a margin might bind the reader, unlike a title, an address or a form number. */
export const couldBeTerm = (line: string) => {
  const words = line.split(/\s/).filter((word) => !/\d/.test(word));
  const sentenceWords = endsSentence(line) ? words : words.filter(startsMidSentence);
  return figuresIn(line).length > 0 || sentenceWords.length >= SENTENCE_WORDS || VERB.test(line);
};
