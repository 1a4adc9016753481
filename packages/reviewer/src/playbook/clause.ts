import type { ContractKind, Glance, Viewpoint } from '@evenhand/api';
import {
  isDuration,
  isNotice,
  readAmounts,
  readFigures,
  restoreAcronyms,
  rowLabelOf,
  tidyText,
  type Amount,
  type Figure,
} from '../figures';
import { readParties, type Party } from './parties';

export interface ClauseSource {
  quote: string;
  /** The whole clause or section around the quote. */
  context: string;
  viewpoint: Viewpoint;
  glance: Pick<Glance, 'monthlyPriceCents' | 'termMonths' | 'noticePeriod'>;
}

export interface Clause {
  /** The quote and its section, in lower case. */
  text: string;
  section: string;
  has: (pattern: RegExp) => boolean;
  /** The labels whose pattern the quote matches. */
  which: (patterns: Record<string, RegExp>) => string[];
  figures: Figure[];
  amounts: Amount[];
  /** Lengths of time, other than notice periods. */
  periods: Figure[];
  notice: Figure | undefined;
  kind: ContractKind;
  glance: ClauseSource['glance'];
  user: Party;
  other: Party;
  them: string;
}

const MOST_FIGURES = 60;

const oneLine = (text: string) => tidyText(text).replace(/\s+/g, ' ').trim();

/** A row of a fee table, such as "Lost key ..... $45", takes its first cell as its name. */
const nameRow = (written: string, amount: Amount): Amount => {
  const isRow = amount.after.length < 20 && !written.endsWith('.');
  const label = isRow && rowLabelOf(written.slice(0, amount.figures[0].start));
  return label
    ? { ...amount, name: restoreAcronyms(label.toLowerCase().replace(/ ?\(.*/, '')) }
    : amount;
};

export const readClause = ({ quote, context, viewpoint, glance }: ClauseSource): Clause => {
  const written = oneLine(quote);
  const surroundings = oneLine(context) || written;
  const text = written.toLowerCase();
  const figures = readFigures(written, MOST_FIGURES);

  return {
    text,
    section: surroundings.toLowerCase(),
    has: (pattern) => pattern.test(text),
    which: (patterns) =>
      Object.entries(patterns).flatMap(([label, pattern]) => (pattern.test(text) ? [label] : [])),
    figures,
    amounts: readAmounts(figures).map((amount) => nameRow(written, amount)),
    periods: figures.filter((figure) => isDuration(figure) && !isNotice(figure)),
    notice: figures.find(isNotice),
    kind: viewpoint.contractKind,
    glance,
    ...readParties(viewpoint, surroundings),
  };
};

/** The first figure whose neighboring words match on either side. */
export const figureWith = (
  figures: Figure[],
  { before, after }: { before?: RegExp; after?: RegExp },
) => figures.find((figure) => before?.test(figure.before) || after?.test(figure.after));
