const SHORT_FORMS: [RegExp, string][] = [
  [/\bcan ?not\b/g, 'cant'],
  [/\bwill not\b/g, 'wont'],
  [/\b(do|does|did|is|was|has|have|could) not\b/g, '$1nt'],
  [/\bi am\b/g, 'im'],
  [/\bu\b/g, 'you'],
  [/\bur\b/g, 'your'],
  [/\bw[au]t(s?)\b/g, 'what$1'],
  [/\b(?:somebody|anybody|anyone)\b/g, 'someone'],
  [/\br\b/g, 'are'],
  [/\byrs?\b/g, 'years'],
  [/\b(?:he|she)\b/g, 'they'],
  [/\b(?:him|her|em)\b/g, 'them'],
  [/\bhis\b/g, 'their'],
  [/\b(?:a|an|the|just|even|really|actually|please)\b/g, ''],
];

const AMOUNT =
  /\$ ?(\d[\d,]{0,11}(?:\.\d\d?)?) ?(k\b|grand\b|thousand\b)?|\b(\d[\d,]{0,11}(?:\.\d\d?)?) ?(k|grand|thousand|bucks|dollars)\b|\b(\d{1,3},\d{3}|(?!19\d\d|20[0-3][1-9]|20[123]0)\d{4,6})\b/g;

const FIGURES: [RegExp, string][] = [
  [AMOUNT, ' dollars '],
  [/%/g, ' percent '],
  [/\b(?:19|20)\d\d\b/g, ' pastyear '],
  [/\b\d{1,2}(?::?\d\d)? ?[ap]\.?m\b/g, ' oclock '],
];

const plain = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'‘’`]/gu, '')
    .replace(/\b401 ?\(?k\)?/g, 'pension');

const rewrite = (text: string, rules: [RegExp, string][]) =>
  rules.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);

/** Lowercase words, with each kind of figure and each contraction written one way. */
export const wordsOf = (text: string): string[] =>
  rewrite(rewrite(plain(text), FIGURES).replace(/[^a-z\d]+/g, ' '), SHORT_FORMS).match(/\w+/g) ??
  [];

/** The sums of money in a text, in cents: "$2,500", "4k", "14 grand" or a bare "4000". */
export const amountsIn = (text: string): number[] =>
  [...plain(text).matchAll(AMOUNT)].map(([, signed, signedUnit, counted, unit, bare]) => {
    const dollars = Number((signed ?? counted ?? bare)?.replaceAll(',', ''));
    const inThousands = ['k', 'grand', 'thousand'].includes(signedUnit ?? unit ?? '');
    return Math.round(dollars * (inThousands ? 100_000 : 100));
  });

/** The entries of a list that is written as text, with commas between them. */
export const entriesOf = (list: string): string[] =>
  list
    .split(',')
    .map((entry) => entry.trim())
    .filter(Boolean);
