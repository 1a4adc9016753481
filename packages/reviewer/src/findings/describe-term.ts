import {
  CATEGORY_OF_TOPIC,
  type ContractText,
  type Finding,
  type Glance,
  type Passage,
  type Viewpoint,
} from '@evenhand/api';
import { describeClause } from '../playbook';
import { PARAGRAPH_BREAK } from '../text/reflow';
import { cut, type Span } from '../text/span';
import type { Hit } from './hits';
import type { Term } from './terms';

const CONTEXT_BEFORE = 1500;
const CONTEXT_AFTER = 3000;

const passageAt = ({ text, pageStarts }: ContractText, { start, end }: Span): Passage => ({
  quote: text.slice(start, end).replace(/\s+/g, ' '),
  pageIndex: pageStarts.findLastIndex((pageStart) => pageStart <= start),
  start,
  end,
});

const surroundingsOf = ({ start, end, clause: { section } }: Hit): Span => ({
  start: Math.max(section.start, start - CONTEXT_BEFORE),
  end: Math.max(end, Math.min(section.end, end + CONTEXT_AFTER)),
});

/** The way out of arbitration often has a heading of its own, well after the main statement. */
const contextOf = (text: string, main: Hit): string => {
  const context = cut(text, surroundingsOf(main));
  if (main.topic !== 'binding_arbitration') return context;
  const optOuts = text
    .split(PARAGRAPH_BREAK)
    .filter(
      (paragraph) =>
        /\bopt(?:ing)?[ -]?out|\breject/i.test(paragraph) &&
        /arbitrat|dispute resolution/i.test(paragraph),
    )
    .slice(0, 4)
    .map((paragraph) => paragraph.slice(0, CONTEXT_AFTER));
  return [context, ...optOuts.filter((paragraph) => !context.includes(paragraph))].join(
    PARAGRAPH_BREAK,
  );
};

const endsWithTheContract = (clause: string): boolean =>
  /\b(?:during the (?:term|engagement)|while)\b/i.test(clause) &&
  !/after|following|\bpost|\bmonths?\b|\byears?\b|period|anniversary|surviv/i.test(clause);

export const describeTerm = (
  { main, repeats }: Term,
  { contract, viewpoint, glance }: { contract: ContractText; viewpoint: Viewpoint; glance: Glance },
): Finding => {
  const passage = passageAt(contract, main);
  const context = contextOf(contract.text, main);
  const topic =
    main.topic === 'non_competition' && endsWithTheContract(context) ? 'exclusivity' : main.topic;
  return {
    ...passage,
    ...describeClause({ topic, quote: passage.quote, context, viewpoint, glance }),
    category: CATEGORY_OF_TOPIC[topic],
    heading: main.clause.heading,
    repeats: repeats.map((repeat) => passageAt(contract, repeat)),
    stateNote: null,
  };
};
