import type { Glance, Viewpoint } from '@evenhand/api';
import { capitalize, tidyText } from '../figures';
import { roleOf } from '../viewpoint/roles';

const OPENING_LENGTH = 3000;

const NAME_WORD = String.raw`(?:\p{Lu}\.(?:\p{Lu}\.){0,2}|(?:Inc|Corp|Co|Ltd|Jr|Sr|Dr|Mrs?|Ms|St|INC|CORP)\.|\p{Lu}[\p{L}\d'&-]{0,30}(?:\.com)?)`;
const NAME = String.raw`${NAME_WORD}(?: (?:(?:&|of|de|van|la) )?${NAME_WORD}){0,7}(?:, (?:Inc|INC|LLC|L\.L\.C|Ltd|LLP|L\.?P|N\.A|P\.?C|Jr)\b\.?)?`;
const INTRODUCED = new RegExp(
  String.raw`(?:^|\n|(?:\b[Bb]etween|BETWEEN|\bby|\bamong|\bwith|\bto|\bI,):? |^[,; ]{0,3}(?:and|AND) |\b(?:you|You|below) and )(${NAME})(?=,| ?\(| (?:located|residing|whose|at|of|an?) | ?$)`,
  'gu',
);
const DEFINITION = /\(([^()]{1,120})\)|,? (?:hereinafter|hereafter|herein) ([^,.;()]{1,60})/gi;
const LABELED = new RegExp(
  String.raw`(?:^|\n)([A-Za-z -]{3,24}?)(?:\(s\))?(?:'s)?(?: [Nn]ame)?: (${NAME})(?=,|\n| ?\(|\.?$)`,
  'gu',
);
const NOT_A_NAME =
  /\b(?:agreement|contract|lease|terms|this|these|name|date|address|signature|street|avenue|road|suite|state|whereas|between|now|directors|section|print|january|february|september|october|november|december)\b|^(?:the|i|you|we|a|an|march|april|may|june|july|august)$/i;

const isName = (name: string) =>
  !NOT_A_NAME.test(name) && !roleOf(name.toLowerCase().replace(/^the /, ''));

const defines = (definition: string, role: string): boolean =>
  definition
    .toLowerCase()
    .split(/"|\b(?:as|called|the|or|hereinafter)\b/)
    .some((term) => term.replace(/[,.]/g, '').trim() === role);

/** In `Acme LLC, of 4 Mill Road ("Landlord")` the name opens the description; an address may follow it. */
const nameDefinedAs = (opening: string, role: string): string | undefined => {
  let from = 0;
  for (const { index, 0: whole, 1: bracketed, 2: unbracketed = '' } of opening.matchAll(
    DEFINITION,
  )) {
    const description =
      opening
        .slice(from, index)
        .split(/\n|(?=\bbetween\b)|(?<=[a-z]{4})\. /i)
        .at(-1) ?? '';
    from = index + whole.length;
    if (!defines(bracketed ?? unbracketed, role)) continue;

    const [first] = description.matchAll(INTRODUCED);
    const isBlank = /__|\[|\{|person|undersigned|individual|resid|located/.test(
      description.slice(0, first?.index),
    );
    return isBlank ? undefined : first?.[1];
  }
  return undefined;
};

export const readPartyNames = (
  text: string,
  { userParty, otherParty }: Viewpoint,
): Glance['parties'] => {
  const opening = tidyText(text.slice(0, OPENING_LENGTH));
  const labeled = [...opening.matchAll(LABELED)];

  return [userParty, otherParty]
    .filter((role) => role !== null)
    .map((role) => {
      const key = role.toLowerCase();
      const names = [
        labeled.find(([, label]) => label?.toLowerCase() === key)?.[2],
        nameDefinedAs(opening, key),
      ];
      return {
        role: capitalize(role),
        name: names.find((name) => name && name !== role && isName(name)) ?? null,
      };
    });
};
