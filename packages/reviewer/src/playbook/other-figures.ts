import {
  isThreshold,
  labelAmount,
  listOf,
  openingName,
  type Amount,
  type Figure,
} from '../figures';
import type { Clause } from './clause';
import type { Sentences } from './entry';

const MOST_AMOUNTS = 4;
const MOST_TIMES = 3;

const TIME_LEAD =
  /\b(?:(?:within|for|after|before|until|by|on|during|in|over|every|each|with) )?(?:(?:not? )?(?:more|less|fewer|later|earlier) than |at least |up to |under |the (?:first |last |final |next |past |prior |preceding |previous |initial )?)?$/;
const TIME_TAIL =
  /^'?s? (?:or (?:more|less|fewer) )?(?:(late|overdue|past due|behind|delinquent|ahead|in advance)\b|(of|after|before|from|following|prior to) )/;

const mentions = (explanation: string, { text }: Figure): boolean =>
  explanation
    .split(text)
    .some(
      (lead, index, parts) =>
        index < parts.length - 1 &&
        !/\d[.,]?$/.test(lead) &&
        !/^[.,]?\d/.test(parts[index + 1] ?? ''),
    );

const phraseOtherAmount = (amount: Amount): string =>
  isThreshold(amount) ? `a cutoff of ${amount.text}` : labelAmount(amount);

const phraseTime = ({ text, before, after }: Figure): string => {
  const lead = TIME_LEAD.exec(before)?.[0] ?? '';
  const [whole = '', state, link] = TIME_TAIL.exec(after) ?? [];
  const event = link && openingName(after.slice(whole.length));
  const tail = state || event ? whole.replace(/^'?s?/, '') + (event ?? '') : '';
  // In "during the 12-month term" the figure describes a noun that we leave out.
  const isAdjective = lead.endsWith('the ') && text.includes(' ');
  const notice = /^'?s?(?: \w+){0,2} notice/.test(after) && !tail ? ' of notice' : '';
  return (isAdjective ? '' : lead) + text + tail + notice;
};

/** Gives, in neutral words, the figures whose role the entry couldn't tell. */
export const describeOtherFigures = (clause: Clause, explanation: string): Sentences => {
  const isLeftOut = (figure: Figure) => !mentions(explanation, figure);
  const distinct = (phrases: string[], most: number) => [...new Set(phrases)].slice(0, most);
  const leftOut = clause.figures.filter(isLeftOut);

  const amounts = clause.amounts.filter(({ figures }) => figures.some(isLeftOut));
  const listed = [
    ...amounts.map(phraseOtherAmount),
    ...leftOut.filter(({ kind }) => kind === 'distance').map(({ text }) => text),
  ];
  const times = leftOut
    .filter(
      ({ kind, before }) => kind === 'duration' || (kind === 'monthDay' && before.endsWith('the ')),
    )
    .map(phraseTime);

  return [
    listed.length > 0 &&
      `The clause ${amounts.length < clause.amounts.length ? 'also ' : ''}mentions ${listOf(distinct(listed, MOST_AMOUNTS))}.`,
    times.length > 0 && `Note the timing: ${distinct(times, MOST_TIMES).join('; ')}.`,
  ];
};
