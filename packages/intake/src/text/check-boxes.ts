import { neighbors } from '../lists';
import { shareOf } from '../statistics';
import { endsMidPhrase, endsSentence, startsMidSentence } from './sentences';

export const EMPTY_BOX = '☐';
export const TICKED_BOX = '☑';
/** The forms that boxes take, those among a symbol font's private characters included. */
export const EMPTY_BOX_SIGN = /[☐□◻❏❑🞎\uf06f\uf071\uf0a8]/u;
const TICKED_BOX_SIGN = /[☒⊠⌧🗷🗹⮽\uf078\uf0fd\uf0fe]/u;

export const withPlainBoxes = (text: string) =>
  text.split(EMPTY_BOX_SIGN).join(EMPTY_BOX).split(TICKED_BOX_SIGN).join(TICKED_BOX);

const OPENS_EMPTY = /^(?:☐|\[[ _]{0,3}\])/;
/** An empty box counts too, if a mark is typed over it. */
const OPENS_TICKED = /^(?:☑|\[ ?[x✓✔] ?\]|☐ ?[x✓✔✗✘](?=\s)|[x✓✔✗✘] ?☐)/i;
const BOX = /[☑☐]|\[[ _x✓✔]{0,3}\]/gi;
const LETTERED = /^\(?[a-z][.)]\s/i;
const OPENS_ITEM = /^(?:\(?\w{1,3}[.)]|\d+\.\d|•)/;
const FULL_LINE_CHARACTERS = 60;
const ONE_OF_THEM = /\b(?:check|choose|select|mark|pick) (?:only )?one\b/i;
const ANY_OF_THEM =
  /(?:^|[.:(\t–—-]|please) *(?:choose|select|pick)\b(?!.up)|\b(?:check|mark|select)\b.{0,30}\b(?:appropriate|applicable|that appl)/i;
const EACH_OF_THEM =
  /\b(?:initials?(?! term)|each (?:box|item|line|statement)|acknowledge|understand)\b/i;
/** The start of each word that says what an option is about. */
const WORD_START =
  /\b(?!shall|will|must|th[ai]|your|with|tenant|landlord|customer|member\b)[a-z]{4}/g;
const MIN_REPEATED_SHARE = 0.5;
/** The reader may have yet to tick it, whatever came ticked beside it. */
const CONSENT = /^\W*(?:yes\W+)?(?:I|we|you)\b|\b(?:agrees?|acknowledges?|consents?|initial)\b/i;
/** Such an option may say what holds when it isn't ticked, or has other text in the next cell. */
const HOLDS_MORE =
  /\b(?:box|(?:un)?checked|checking|here|selected|regardless|whichever|otherwise|either|both|all (?:cases|plans|options)|any (?:case|event))\b|\p{L}.{0,80}\t.{20}/iu;
const WILL_OR_WILL_NOT = /([☐☑]) ?(\p{L}{2,6})\s(?:(?:or|\/)\s)?([☐☑]) ?(\2\snot)\b/giu;

interface Block {
  lines: string[];
  state?: 'empty' | 'ticked';
}

const stateOf = (line: string): Block['state'] => {
  const option = line.replace(LETTERED, '');
  if (OPENS_TICKED.test(option)) return 'ticked';
  return OPENS_EMPTY.test(option) ? 'empty' : undefined;
};

const carriesOn = (above: string, line: string) =>
  above !== '' &&
  !endsSentence(above) &&
  (startsMidSentence(line) || (above.length >= FULL_LINE_CHARACTERS && !OPENS_ITEM.test(line)));

/** Each run of options that follow one another, and each line between the runs by itself. */
const toLists = (page: string) => {
  const lists: Block[][] = [];
  for (const line of page.split('\n')) {
    const state = stateOf(line);
    const open = lists.at(-1)?.at(-1);
    if (open?.state && state) lists.at(-1)?.push({ lines: [line], state });
    else if (open?.state && (!line || carriesOn(open.lines.at(-1) ?? '', line)))
      open.lines.push(line);
    else lists.push([{ lines: [line], state }]);
  }
  return lists;
};

const mayRunIntoNextTerm = (lines: string[]) =>
  neighbors(lines).some(([above, line]) => /^\p{Lu}/u.test(line) && !endsMidPhrase(above));

/** Two options on one subject, such as "Monthly plan" and "Yearly plan, which renews by itself". */
const isEitherOr = (list: Block[]) => {
  if (list.length !== 2) return false;
  const [shorter = [], longer = []] = list
    .map(({ lines }) => [...new Set(lines.join(' ').toLowerCase().match(WORD_START))])
    .sort((a, b) => a.length - b.length);
  const known = new Set(longer);
  return shareOf(shorter, (word) => known.has(word)) >= MIN_REPEATED_SHARE;
};

/** Sentences under a finished choice between labels may be terms that have boxes for bullets. */
const countOptions = (list: Block[]) => {
  const labels = list.findIndex(({ lines }) => lines.some(endsSentence));
  const isFinished = labels >= 2 && list.findLastIndex(({ state }) => state === 'ticked') < labels;
  return isFinished ? labels : list.length;
};

const keepChosen = (list: Block[], linesAbove: string[]) => {
  if (!list.some(({ state }) => state === 'ticked')) return list.flatMap(({ lines }) => lines);
  const leadIn = linesAbove.join(' ');
  const isOneOf = ONE_OF_THEM.test(leadIn);
  const isAnyOf = [leadIn, ...linesAbove].some((text) => ANY_OF_THEM.test(text));
  const isChoice = isOneOf || (!EACH_OF_THEM.test(leadIn) && (isAnyOf || isEitherOr(list)));
  const options = isChoice ? countOptions(list) : 0;
  return list.flatMap(({ lines, state }, index) => {
    const text = lines.join(' ');
    const isPassedOver =
      index < options &&
      state === 'empty' &&
      text.match(BOX)?.length === 1 &&
      !HOLDS_MORE.test(text) &&
      !mayRunIntoNextTerm(lines) &&
      (isOneOf || !CONSENT.test(text.replace(LETTERED, '')));
    return isPassedOver ? [''] : lines;
  });
};

/**
 * Drops the options that were plainly passed over, since one next to them is ticked. A list with
 * no tick is yet to be filled in, so all of it stays.
 */
export const dropUnchosenOptions = (page: string) => {
  if (page.search(BOX) < 0) return page;
  const settled = page.replace(
    WILL_OR_WILL_NOT,
    (both, first: string, will: string, second: string, willNot: string) => {
      if (first === second) return both;
      return first === TICKED_BOX ? will : willNot;
    },
  );
  return toLists(settled)
    .flatMap((list, index, all) => {
      const before = all.slice(Math.max(index - 2, 0), index).flat();
      return keepChosen(
        list,
        before.flatMap(({ lines }) => lines),
      );
    })
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
};
