import { NOT_ADVICE_NOTE, SOURCE_LABEL, STATE_NAMES, type StateCode } from '@evenhand/api';
import type { AnswerPart, Passage } from './types';

const ANSWER_CHARACTERS = 1_800;
const ROOM = ANSWER_CHARACTERS - `\n\n${NOT_ADVICE_NOTE}`.length - 1;

const SECOND_TOPIC_PASSAGES = 3;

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
    const [, book = citation, sections] =
      /^(.{1,200}?(?: §|, Rule))[§s]? (\d.*)/.exec(citation) ?? [];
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

/** Says once whose law this is, and which courts each passage is about where they differ. */
const toParagraphs = (passages: Passage[], state: StateCode | null) => {
  const firstLocal = passages.find(({ courts }) => courts !== undefined);
  const labelled = passages.filter(({ courts }) => courts);
  const courtsDiffer = new Set(labelled.map(({ courts }) => courts)).size > 1;
  return passages.map((passage) => {
    const { text, courts = '' } = passage;
    const namesItsCourt = text.toLowerCase().includes(courts.toLowerCase());
    const court = (courtsDiffer || (passage === labelled[0] && !namesItsCourt)) && courts;
    const name = state && passage === firstLocal && STATE_NAMES[state];
    const stateName = name && !`${court} ${text}`.includes(name) && name;
    const place = stateName && court ? `${stateName} (${court})` : stateName || court;
    return place ? `In ${place}: ${text}` : text;
  });
};

/** Fits the topics' passages into one answer. Each topic's direct answer gets room before any detail. */
export const compose = (topics: Passage[][], state: StateCode | null) => {
  const priorities = new Map<string, { passage: Passage; priority: number }>();
  topics.forEach((passages, rank) => {
    (rank === 0 ? passages : passages.slice(0, SECOND_TOPIC_PASSAGES)).forEach((passage, place) => {
      if (!priorities.has(passage.text))
        priorities.set(passage.text, { passage, priority: place + rank * 1.5 });
    });
  });
  const inOrder = [...priorities.values()];

  const write = (chosen: Passage[]) => {
    const passages = inOrder.map(({ passage }) => passage).filter((each) => chosen.includes(each));
    return { paragraphs: toParagraphs(passages, state), sources: sourceLine(passages) };
  };

  const chosen: Passage[] = [];
  for (const { passage } of inOrder.toSorted((a, b) => a.priority - b.priority)) {
    const { paragraphs, sources } = write([...chosen, passage]);
    if ([...paragraphs, sources].join('\n\n').length <= ROOM) chosen.push(passage);
  }
  return write(chosen);
};
