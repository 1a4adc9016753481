const wordsOf = (list: string) => new Set(list.split(' '));

const DETERMINERS = wordsOf(
  'a an the any all each every such said this that these those your my our its their his her',
);

/** Words that can't be part of the name of a thing, and so mark where a name ends. */
const BOUNDARIES = wordsOf(
  'of for to in on at by from with within without as per plus than then and or but nor if unless until when whenever whether while because so after before upon under over into toward towards against during through till til either following involving between beyond including regardless ' +
    'which who what whatever whichever where there it they we you i me us them he she not no only also still even just more up out back off ' +
    "is are was were be been being has have had do does did shall will may must can cannot could would should won't you'll we'll it's that's thats there's theres " +
    'pay pays paid paying owe owes owed owing due payable charged charging billed add adds added apply applies assess assessed impose imposed incur incurs carry carries collect collected include includes require requires required get gets goes comes takes runs costs becomes remains stays keep keeps retain retained forfeit forfeits forfeited remit equal equals plus exceeds made given received covers results draws brings means left used immediately automatically',
);

const PRONOUNS: Record<string, string> = { my: 'your', our: 'their', such: 'the', said: 'the' };
const ACRONYMS = /\b(?:ach|nsf|atm|hoa|cam|eft|hvac|apr|cpi|tv|id|sim|dvr|ucc|gps|pci)\b/g;

const LEGAL_FILLER =
  /\bthen[- ](?=current|outstanding|unpaid|remaining)|(?<=^the )such | last(?= in\b| pa[iy])/;

const isNaming = (word: string) =>
  /^[a-z][a-z'/-]*$/.test(word) && !BOUNDARIES.has(word) && !DETERMINERS.has(word);

const tokensOf = (text: string) => text.match(/[a-z][a-z'/-]*|\S/g) ?? [];

const nameFrom = (words: string[]): string[] => {
  const end = words.findIndex((word) => !isNaming(word));
  return end < 0 ? words : words.slice(0, end);
};

export const restoreAcronyms = (text: string): string =>
  text.replace(ACRONYMS, (letters) => letters.toUpperCase());

/** The name that lower-case text begins with, such as "the unpaid balance". Empty if unclear. */
export const openingName = (text: string): string => {
  const words = tokensOf(text.replace(LEGAL_FILLER, ''));
  const [first = ''] = words;
  const article = DETERMINERS.has(first) ? [PRONOUNS[first] ?? first] : [];
  const name = nameFrom(words.slice(article.length));
  if (name.length === 0 || name.length > 4) return '';
  return restoreAcronyms([...article, ...name].join(' '));
};

/** The name that lower-case text ends with, without its article. */
export const closingName = (text: string): string =>
  restoreAcronyms(nameFrom(tokensOf(text).reverse()).slice(0, 5).reverse().join(' '));

export const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export const listOf = (items: string[], conjunction = 'and'): string =>
  items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
