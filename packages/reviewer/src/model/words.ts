import { repairedStemOf } from '../lexicon/misreadings';
import type { Sides } from '../viewpoint/sides';
import { hashText } from './hash';

/** Turns text into the hashes of its stems, with one stand-in for each side, sum and number. */
export type WordReader = (text: string) => number[];

const WORD =
  /i\/we|my\/our|me\/us|['’]s\b|\$ ?0(?:\.00)?(?!\.?\d)|[$€£] ?[\d_[](?:[,.]?[\d_]){0,20}|[$%;,]|\([a-z]{1,3}\)|\d(?:[,.]?\d){0,20}(?![a-z\d])|(?:non[- ])?[a-z\dà-ÿ]{1,40}(?: ?n?['’][a-z]{1,2}\b)?/g;
const NUMBER_WORD =
  /^(?:\d[\d,.]*(?:st|nd|rd|th)?|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand)$/;
const SKIPPED = /^(?:an?|the|hereby|\(.*)$/;
const NEGATED_VERB = /^(?:(can)not|(.+?) ?n['’]t|(do|does|wo|ca|is|did)nt)$/;
const FULL_VERBS = new Map([
  ['wo', 'will'],
  ['ca', 'can'],
]);
/** These name a party, and also say what that party is taking on. */
const TELLING_ROLE =
  /^(?:guarantors?|(?:co-?)?signer|co-maker|undersigned|principal|sponsor|parent|officer|business|yourself|myself)$/;
const COMMON_NOUN_LEAD =
  /^(?:your|my|their|his|her|whose|a|another|other|liability|insurance|card)$/;
const PRONOUN = /^(?:you|your|yours|yourself|i|me|my|mine|myself)$/;
const POSSESSIVE_PRONOUN = /^(?:y?ours?|my|mine)$/;
const POSSESSIVE = "'s";

const NUMBER = hashText('#');
export const USER = hashText('@user');
export const OTHER = hashText('@other');
const STAND_INS = new Set([NUMBER, USER, OTHER]);
const FELLOW = hashText(repairedStemOf('fellow'));
const NO_SIDES: Sides = new Map();

const stemsOf = (written: string, sides: Sides): string[] => {
  if (/^[$€£]/.test(written)) return [/^\$ ?[0.]+$/.test(written) ? '$0' : '$'];
  if (/^['’]/.test(written)) return [POSSESSIVE];
  if (SKIPPED.test(written)) return [];
  const verb = NEGATED_VERB.exec(written)?.slice(1).find(Boolean);
  if (verb) return [repairedStemOf(FULL_VERBS.get(verb) ?? verb), 'not'];

  const [word = '', clitic] = sides.has(written) ? [written] : written.split(/ ?['’/]/);
  if (NUMBER_WORD.test(word)) return ['#'];
  const side = sides.get(word);
  const stems = side ? [`@${side}`] : [];
  if (!side || TELLING_ROLE.test(word)) stems.unshift(repairedStemOf(word.replace(/[- ]/, '')));
  if (clitic === 's' || POSSESSIVE_PRONOUN.test(word)) return [...stems, POSSESSIVE];
  return clitic === 'll' ? [...stems, repairedStemOf('will')] : stems;
};

const createHasher = (sides: Sides) => {
  const known = new Map<string, number[]>();
  return (written: string): number[] => {
    let hashes = known.get(written);
    if (!hashes) known.set(written, (hashes = stemsOf(written, sides).map(hashText)));
    return hashes;
  };
};

const escaped = (name: string): string => name.replace(/[^\w ]/g, '\\$&');

export const createWordReader = (sides: Sides): WordReader => {
  const asParty = createHasher(sides);
  const asPlainWord = createHasher(NO_SIDES);
  const longNames = [...sides.keys()].filter((name) => /\w\W+\w/.test(name));
  const pattern = new RegExp([...longNames.map(escaped), WORD.source].join('|'), 'g');

  return (text) => {
    const words: number[] = [];
    let previous = '';
    let usersName = '';
    for (const written of text.toLowerCase().match(pattern) ?? []) {
      // "Your company" and "another company" are not the Company.
      const isCommonNoun = sides.has(written) && COMMON_NOUN_LEAD.test(previous);
      const hashes = isCommonNoun ? asPlainWord(written) : asParty(written);
      if (hashes.includes(USER)) {
        // In "you must pay if the borrower doesn't", the user's side is two people.
        const name = PRONOUN.test(written) ? 'you' : written.slice(0, 4);
        if (usersName && name !== usersName) words.push(FELLOW);
        usersName = name;
      }
      for (const hash of hashes) {
        // "Sixty (60)" is one number, and "Acme Storage" one party.
        if (hash !== words[words.length - 1] || !STAND_INS.has(hash)) words.push(hash);
      }
      previous = written;
    }
    return words;
  };
};
