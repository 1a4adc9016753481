import { STATE_CODES, STATE_NAMES, type StateCode } from '@evenhand/api';
import { COURT_NAME } from './caption';
import { hasHeading } from './headings';
import { has, loose, upTo } from './loose';
import { linesOf } from './paper-text';
import { STATE_SIGNS } from './state-signs';
import { winnerOf } from './votes';

const NOT_THE_STATE = '(?! (county|city|corp|limited|bank|LLC|inc\\b|street|ave|credit))';

const nameOf = (state: StateCode) => STATE_NAMES[state].toLowerCase();

const isMentioned = (text: string, state: StateCode) =>
  has(text, new RegExp(`\\b${state}\\b`)) || has(text, loose(new RegExp(nameOf(state))));

const patternsOf = (state: StateCode) => {
  const name = `(?<!west |\\bAR)${nameOf(state)}`;
  const alone = `${name}(?=$|[,.\\t]|${NOT_THE_STATE})`;
  return {
    state,
    ofCourt: loose(new RegExp(`courts? ((of|for) )?(the )?(state of )?${alone}`)),
    asPlace: loose(
      new RegExp(`(?<!laws of (the )?)(state|commonwealth|district) of ${name}`),
      new RegExp(`(county|parish|county of [a-z .]{3,20},) ${alone}(?! \\d{5})`),
    ),
    atCourthouse: loose(
      new RegExp(`(clerk|court|courthouse) (located )?at [^;:()]{0,70},\\s${alone}`),
    ),
    inAddress: loose(new RegExp(`(\\b${state}|${name}) \\d{5}|, ${name}$`)),
  };
};

const PARTY_OR_LAWYER = loose(/plaintiff|defendant|attorney|\b(LLC|LLP|INC|ESQ|BANK)\b/);

/** Parties, lawyers and notaries are often in other states, so what stands by the court's name counts most. */
export const readState = (text: string): StateCode | null => {
  const lines = linesOf(text);
  const at = lines.findIndex((line) => hasHeading(line, COURT_NAME));
  const linesFrom = (start: number) =>
    at < 0 ? '' : lines.slice(Math.max(0, start), at + 3).join('\n');
  const [caption, courtAddress] = [linesFrom(at - 2), upTo(linesFrom(at), PARTY_OR_LAWYER)];
  const mentioned = STATE_CODES.filter((state) => isMentioned(text, state)).map(patternsOf);

  return winnerOf([
    ...mentioned.flatMap(({ state: value, ofCourt, asPlace, atCourthouse, inAddress }) => [
      { value, weight: has(caption, ofCourt) || has(caption, asPlace) ? 8 : 0 },
      { value, weight: hasHeading(text, ofCourt) ? 3 : 0 },
      {
        value,
        weight: has(text, asPlace) || has(text, new RegExp(`(COUNTY|County), ${value}\\b`)) ? 2 : 0,
      },
      { value, weight: has(courtAddress, inAddress) || has(text, atCourthouse) ? 2 : 0 },
    ]),
    ...STATE_SIGNS.flatMap(({ state: value, marks, counties }) => [
      { value, weight: has(text, marks) ? 3 : 0 },
      { value, weight: has(caption, counties) ? 3 : 0 },
    ]),
  ]);
};
