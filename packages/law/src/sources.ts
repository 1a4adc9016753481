/** The day on which the bundled law was gathered. A fact checked later states its own `asOf`. */
export const LAW_AS_OF = '2027-01-07';

/** `read`: the official text was opened. `secondary`: only a summary was. `recalled`: unchecked. */
export type Mark = 'read' | 'secondary' | 'recalled';

export type Source = { citation: string; asOf: string; mark: Mark };

/** A point of law in plain sentences that can stand alone. */
export type Rule = Source & { text: string };

/** A rule with the figure that it states. */
export type Fact<Value> = Rule & { value: Value };

const marked =
  (mark: Mark) =>
  (...citations: string[]): Source => ({ citation: citations.join('; '), asOf: LAW_AS_OF, mark });

export const read = marked('read');
export const secondary = marked('secondary');
export const recalled = marked('recalled');

export const PRACTICE = 'Usual court practice';
export const CASE_LAW = 'court decisions';

const isPlural = (numbers: string) => /(,| to) \d/.test(numbers);

/** Spells out a code's name once, so that each citation gives only its sections. */
export const sectionsOf = (code: string) => (numbers: string) =>
  `${code} ${isPlural(numbers) ? '§§' : '§'} ${numbers}`;

export const rulesOf = (book: string) => (numbers: string) =>
  `${book}, ${isPlural(numbers) ? 'Rules' : 'Rule'} ${numbers}`;

/** What a reader is shown of the sources that something rests on. */
export const cite = (
  ...sources: (Source | undefined)[]
): { citation?: string; confirmWithClerk: boolean } => {
  const given = sources.filter((source) => source !== undefined);
  const citation = [...new Set(given.flatMap((source) => source.citation.split('; ')))].join('; ');
  return {
    ...(citation && { citation }),
    confirmWithClerk: given.some(({ mark }) => mark === 'recalled'),
  };
};
