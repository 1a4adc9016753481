import { NOT_ADVICE_NOTE, SOURCE_LABEL, STATE_NAMES, type StateCode } from '@evenhand/api';
import type { AnswerPart, Passage } from './types';

const ANSWER_CHARACTERS = 1_800;
const ROOM = ANSWER_CHARACTERS - `\n\n${NOT_ADVICE_NOTE}`.length - 1;

const UNCHECKED = 'Part of this was not checked against its source, so confirm with the clerk.';

export const passagesOf = (part: AnswerPart): Passage[] => {
  if (Array.isArray(part)) return part.flatMap(passagesOf);
  if (!part) return [];
  return [typeof part === 'string' ? { text: part } : part];
};

/** Names each code or rule book once, with all of its sections. */
const listSources = (passages: Passage[]) => {
  const books = new Map<string, Set<string>>();
  for (const citation of passages.flatMap((passage) => passage.citation?.split('; ') ?? [])) {
    const [, book = citation, sections] = /^(.+?(?: §|, Rule))[§s]? (.+)$/.exec(citation) ?? [];
    books.set(book, new Set([...(books.get(book) ?? []), ...(sections?.split(/, (?=\d)/) ?? [])]));
  }
  return [...books].map(([book, sections]) => {
    const numbers = [...sections].join(', ');
    const plural = book.endsWith('§') ? '§' : 's';
    return `${book}${/(?:,| to) \d/.test(numbers) ? plural : ''} ${numbers}`.trim();
  });
};

const sourceLine = (passages: Passage[]) => {
  const sources = listSources(passages);
  if (sources.length === 0) return null;
  const isUnchecked = passages.some(({ mark }) => mark === 'recalled');
  return `${SOURCE_LABEL}${sources.join('; ')}.${isUnchecked ? ` ${UNCHECKED}` : ''}`;
};

/** Says once whose law this is, and each time which courts a passage is about. */
const toParagraphs = (passages: Passage[], state: StateCode | null) => {
  const name = state ? STATE_NAMES[state] : '';
  const firstLocal = passages.find(({ courts }) => courts !== undefined);
  return passages.map((passage) => {
    const { text, courts } = passage;
    const needsState = passage === firstLocal && !`${courts} ${text}`.includes(name);
    const place = [needsState && name, courts].filter(Boolean).join(' ');
    return place ? `In ${place}: ${text}` : text;
  });
};

/** Fits the topics' passages into one answer. Each topic's direct answer gets room before any detail. */
export const compose = (topics: Passage[][], state: StateCode | null) => {
  const all = topics
    .flatMap((passages, rank) =>
      passages.map((passage, place) => ({ passage, priority: place * (rank + 1) + rank * 1.5 })),
    )
    .filter(
      ({ passage }, index, list) =>
        list.findIndex((other) => other.passage.text === passage.text) === index,
    );

  const write = (chosen: typeof all) => {
    const passages = all.filter((entry) => chosen.includes(entry)).map(({ passage }) => passage);
    return { paragraphs: toParagraphs(passages, state), sources: sourceLine(passages) };
  };
  const fits = (chosen: typeof all) => {
    const { paragraphs, sources } = write(chosen);
    return [...paragraphs, sources].join('\n\n').length <= ROOM;
  };

  return write(
    all
      .toSorted((a, b) => a.priority - b.priority)
      .reduce<typeof all>(
        (chosen, entry) => (fits([...chosen, entry]) ? [...chosen, entry] : chosen),
        [],
      ),
  );
};
