import { roleOf } from './roles';

const NOT_A_NAME = new Set(
  `a an the this that these those it they he she there who which what and or but if each either
  neither both any all no such nothing party parties agreement contract lease note term terms your
  section service services rent payment payments fee fees notice premises property deposit our let
  information date period account card interest charges arbitrator arbitration court board further
  membership subscription content software equipment vehicle product products work plan unit site
  law price balance dues program policy claims claim disputes dispute order use by to of not how
  when unless upon then also employment guaranty website expressly voluntarily irrevocably hereby
  year month day attorney`.split(/\s+/),
);
const PRONOUNS = new Map([
  ['you', 'you'],
  ['we', 'we'],
  ['i', 'I'],
]);

const isNameWord = (word: string): boolean =>
  /^\p{Lu}[\p{L}\d&.-]*[\p{L}\d]$/u.test(word) && !NOT_A_NAME.has(word.toLowerCase());

/** The role, pronoun or capitalized name with which `words` end, spelled for display. */
export const subjectOf = (words: string): string | null => {
  const [last = '', previous = ''] = words.split(/\s/).reverse();
  const lowercase = last.toLowerCase();
  if (roleOf(lowercase)) {
    return PRONOUNS.get(lowercase) ?? last.charAt(0).toUpperCase() + lowercase.slice(1);
  }
  const isQualified = isNameWord(previous) && /\p{Ll}/u.test(previous);
  if (!isNameWord(last)) return isQualified && last === 'Party' ? `${previous} ${last}` : null;
  return isQualified ? `${previous} ${last}` : last;
};
