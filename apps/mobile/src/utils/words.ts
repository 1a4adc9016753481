/** "1 page" or "3 pages". */
export const countOf = (count: number, noun: string): string =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

/** "2, 5 and 7". Hermes has no Intl.ListFormat. */
export const listOf = (items: readonly (string | number)[]): string =>
  items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;

/** "Page 2" or "Pages 2 and 5". */
export const namePages = (numbers: readonly number[]): string =>
  `${numbers.length === 1 ? 'Page' : 'Pages'} ${listOf(numbers)}`;

/** A stop after an initial or a short title, as in "U.S." or "Dr.", ends no sentence. */
export const firstSentenceOf = (text: string): string =>
  text.split(/(?<=\.)(?<![A-Z][a-z]?\.) (?=[A-Z])/, 1).join('');
