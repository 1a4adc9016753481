import { neighbors, range } from '../lists';
import { STEP_WIDTH } from './network';
import type { Language } from './trained-data';

/** What the network may have seen at one step. Between characters it sees ''. */
interface Guess {
  character: string;
  chance: number;
}

interface Spelling extends Guess {
  text: string;
}

const NOTHING: Spelling = { text: '', character: '', chance: 1 };
const MIN_CHANCE = 0.01;
const MAX_SPELLINGS = 20;
/** A known word replaces a likelier unknown one, if it has at least this share of its chance. */
const MIN_ODDS = 0.02;
const LETTERS = /\p{L}+/gu;

const byChance = (a: Guess, b: Guess) => b.chance - a.chance;

const guessesAt = (chances: Float32Array, step: number, alphabet: string[]) => {
  const guesses: Guess[] = [];
  for (let code = 0; code < alphabet.length; code++) {
    const chance = chances[step * alphabet.length + code] ?? 0;
    if (chance > MIN_CHANCE) guesses.push({ character: alphabet[code] ?? '', chance });
  }
  return guesses.length > 0 ? guesses.sort(byChance) : [NOTHING];
};

/** A character that is seen for several steps in a row is written once. */
const extend = (spellings: Spelling[], guesses: Guess[]) => {
  const longer = new Map<string, Spelling>();
  for (const spelling of spellings) {
    for (const guess of guesses) {
      const character = guess.character.trim();
      const text = spelling.text + (character === spelling.character ? '' : character);
      const key = `${text} ${character}`;
      const chance = spelling.chance * guess.chance + (longer.get(key)?.chance ?? 0);
      longer.set(key, { text, character, chance });
    }
  }
  const [likeliest = NOTHING, ...rest] = [...longer.values()]
    .sort(byChance)
    .slice(0, MAX_SPELLINGS);
  return [likeliest, ...rest.filter(({ chance }) => chance > likeliest.chance * MIN_CHANCE)];
};

const withoutLetters = (text: string) => text.replace(LETTERS, ' ');

const spell = (steps: Guess[][], { isKnownWord }: Language) => {
  const spellings = [...steps, [NOTHING]].reduce(extend, [NOTHING]);
  const [likeliest = NOTHING] = spellings;
  // The dictionary may change letters only, never a figure or its punctuation.
  const known = spellings.find(
    ({ text, chance }) =>
      chance > likeliest.chance * MIN_ODDS &&
      withoutLetters(text) === withoutLetters(likeliest.text) &&
      text.match(LETTERS)?.every(isKnownWord),
  );
  return { text: (known ?? likeliest).text, confidence: likeliest.chance };
};

/** The words in a line's chances, each with the columns of its first and last character. */
export const spellWords = (chances: Float32Array, language: Language) => {
  const { alphabet } = language;
  const steps = range(chances.length / alphabet.length).map((step) =>
    guessesAt(chances, step, alphabet),
  );
  const seen = steps.map(([likeliest]) => likeliest?.character);
  const spaces = range(steps.length).filter((step) => seen[step] === ' ');
  return neighbors([-1, ...spaces, steps.length]).flatMap(([space, end]) => {
    const start = space + 1;
    const own = seen.slice(start, end);
    if (!own.some(Boolean)) return [];
    return {
      ...spell(steps.slice(start, end), language),
      firstColumn: (start + own.findIndex(Boolean)) * STEP_WIDTH,
      lastColumn: (start + own.findLastIndex(Boolean)) * STEP_WIDTH,
    };
  });
};
