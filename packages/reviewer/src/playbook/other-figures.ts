import {
  describesSomethingElse,
  isNotice,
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
  /\b(?:(?:within|past|beyond|inside(?: of)?|for(?: a period of)?|after|before|until|by|on|during|in|over|every|each|with) )?(?:(?:not? )?(?:more|less|fewer|later|earlier) than |at least |up to |under |(?:the |your )(?:first|last|final|next|past|prior|preceding|previous|initial) )?$/;
const DATE_LEAD = /\b((?:after|by|on|before|until|through|from|prior to|no later than) )(?:the )?$/;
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

/** The noun that a figure describes. A last word in "s" may be the verb, as in "the $5 plan starts". */
const describedBy = (after: string): string => openingName(after).replace(/ \w+s\b.*/, '');

const phraseOtherAmount = (amount: Amount): string => {
  const {
    text,
    figures: [figure],
    before,
    after,
  } = amount;
  if (isThreshold(amount)) return `a cutoff of ${text}`;
  if (before.endsWith('the first ')) {
    const whole = after.startsWith(' of ') && openingName(after.slice(4));
    return `the first ${text}${whole ? ` of ${whole}` : ''}`;
  }
  const described = describesSomethingElse(amount) && describedBy(figure.after);
  return described ? `the ${figure.text} ${described}` : labelAmount(amount);
};

const tailOf = (after: string): string => {
  const [whole = '', state] = TIME_TAIL.exec(after) ?? [];
  if (!whole) return '';
  const rest = after.slice(whole.length);
  const event = state ? '' : openingName(rest);
  // "After the account is closed" can't be cut down to "after the account".
  const isCutShort =
    event === 'the date' || /^ (?:is|are|was|has|have|becomes?)\b/.test(rest.slice(event.length));
  return state || (event && !isCutShort) ? whole.replace(/^'?s?/, '') + event : '';
};

/** A time with the words that place it, such as "within 30 days of delivery". */
const phraseTime = (figure: Figure): string => {
  const { kind, text, before, after } = figure;
  if (kind === 'date')
    return (DATE_LEAD.exec(before)?.[1] ?? '') + text + tailOf(after.replace(/^ day/, ''));
  if (isNotice(figure) && !tailOf(after)) return `${text} of notice`;

  const article = /\b(?:an?|the|your|my|this|each) $/.test(before);
  const described = article && describedBy(after);
  if (described) return `the ${text.replace(' ', '-').replace(/s$/, '')} ${described}`;
  return (article ? '' : (TIME_LEAD.exec(before)?.[0] ?? '')) + text + tailOf(after);
};

/** Gives, in neutral words, the figures whose role the entry couldn't tell. */
export const describeOtherFigures = (clause: Clause, explanation: string): Sentences => {
  const isLeftOut = (figure: Figure) => !mentions(explanation, figure);
  const isInAmount = ({ start }: Figure) =>
    clause.amounts.some(({ figures, end }) => start >= figures[0].start && start < end);
  const distinct = (phrases: string[], most: number) => [...new Set(phrases)].slice(0, most);

  const amounts = clause.amounts.filter(({ figures }) => figures.some(isLeftOut));
  const others = clause.figures.filter((figure) => isLeftOut(figure) && !isInAmount(figure));
  const times = others.filter(
    (figure) => figure.kind !== 'distance' && phraseTime(figure) !== figure.text,
  );
  const listed = [
    ...amounts.map(phraseOtherAmount),
    ...others.filter((figure) => !times.includes(figure)).map(({ text }) => text),
  ];
  const also = amounts.length < clause.amounts.length ? 'also ' : '';

  return [
    listed.length > 0 && `The clause ${also}mentions ${listOf(distinct(listed, MOST_AMOUNTS))}.`,
    times.length > 0 &&
      `Note the timing: ${distinct(times.map(phraseTime), MOST_TIMES).join('; ')}.`,
  ];
};
