import { STATE_CODES, STATE_NAMES, type StateCode } from '@evenhand/api';
import { entriesOf, wordsOf } from './words';

/** Big cities and nicknames. A name that two states share, such as Portland, is left out. */
const OTHER_NAMES: Partial<Record<StateCode, string>> = {
  AK: 'anchorage',
  AL: 'birmingham, huntsville',
  AR: 'little rock',
  AZ: 'phoenix, tucson, mesa, scottsdale, tempe, flagstaff, maricopa, pima county',
  CA: `cali, calif, socal, los angeles, in la, san diego, san francisco, san jose, sacramento, fresno,
    oakland, long beach, bakersfield, anaheim, san bernardino, costa mesa, la mesa`,
  CO: 'denver',
  CT: 'hartford, new haven',
  DC: 'washington dc, washington d c',
  FL: 'miami, orlando, tampa, jacksonville, fort lauderdale, tallahassee, hialeah, broward',
  GA: 'atlanta',
  HI: 'honolulu',
  IA: 'des moines',
  ID: 'boise',
  IL: 'chicago, cook county, naperville, joliet, rockford',
  IN: 'indianapolis',
  KS: 'wichita',
  KY: 'louisville',
  LA: 'new orleans, baton rouge',
  MA: 'boston',
  MD: 'baltimore',
  MI: 'detroit, grand rapids',
  MN: 'minneapolis',
  MO: 'st louis, saint louis, kansas city',
  NC: 'in charlotte, raleigh',
  NE: 'omaha',
  NJ: 'newark, jersey',
  NM: 'albuquerque',
  NV: 'vegas, reno',
  NY: `nyc, brooklyn, queens, bronx, manhattan, staten island, harlem, long island, buffalo,
    rochester, syracuse, albany, yonkers`,
  OH: 'cleveland, cincinnati, in columbus, toledo',
  OK: 'tulsa',
  PA: 'philadelphia, philly, pittsburgh',
  TN: 'nashville, memphis',
  TX: 'houston, dallas, in austin, san antonio, fort worth, el paso, corpus christi, harris county',
  UT: 'salt lake',
  WA: 'seattle, spokane, tacoma',
  WI: 'milwaukee',
};

// These codes are also words, or short for something else, so they count only after "in".
const UNSURE_CODES = new Set(wordsOf('al ar co ct de la ma md mi mo ms mt ne pa sc va'));
const WORD_CODES = new Set(wordsOf('hi id in me oh ok or'));

const codeNames = (code: string) => {
  if (WORD_CODES.has(code) || code === 'la') return [];
  return [UNSURE_CODES.has(code) ? `in ${code}` : code];
};

const STATE_OF_NAME = new Map(
  STATE_CODES.flatMap((code) =>
    [
      STATE_NAMES[code].toLowerCase(),
      ...entriesOf(OTHER_NAMES[code] ?? ''),
      ...codeNames(code.toLowerCase()),
    ].map((name) => [name, code] as const),
  ),
);

const NAMES = [...STATE_OF_NAME.keys()].sort((a, b) => b.length - a.length);
const PLACE = new RegExp(`\\b(?:${NAMES.join('|')})\\b`, 'g');

/** What comes before a place that is someone else's, or a person's name. */
const ELSEWHERE =
  /\b(?:from|out of|bank of|named|(?:friend|sister|aunt|cousin|roommate|ex)|(?:based|located|headquartered|employer|company|agency|collector|bank)(?: is)?(?: in)?) $/;

export const PLACE_WORDS = NAMES.flatMap(wordsOf);

/** Spells out "in OH" and "in OR", which only their capitals tell from words. */
export const spellOutCodes = (text: string): string =>
  text.replace(/\bin (HI|ID|IN|ME|OH|OK|OR)\b/g, (_, code: StateCode) => `in ${STATE_NAMES[code]}`);

/** The states that a question is about, the likeliest first. */
export const statesIn = (words: string[]): StateCode[] => {
  const text = words.join(' ');
  const named = [...text.matchAll(PLACE)]
    .filter(({ index }) => !ELSEWHERE.test(text.slice(Math.max(0, index - 30), index)))
    .map(({ 0: name, index }) => ({
      state: STATE_OF_NAME.get(name),
      // Where someone lives now matters less than where the trouble is.
      isHome: /\b(?:i live|we live|im|moved to)(?: in)? $/.test(
        text.slice(Math.max(0, index - 15), index),
      ),
    }));
  const ordered = named.sort((a, b) => Number(a.isHome) - Number(b.isHome));
  return [...new Set(ordered.flatMap(({ state }) => state ?? []))];
};

export const withoutPlaces = (words: string[]): string[] =>
  words.join(' ').replace(PLACE, 'here').split(' ').filter(Boolean);
