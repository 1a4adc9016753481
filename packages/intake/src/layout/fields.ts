import { couldBeTerm } from '../text/sentences';
import { rowText } from './paragraphs';
import type { Row } from './rows';

const LABEL = /^\p{Lu}[^\d:,]{1,40}:\s\S|___/u;
/** Recognition loses the blank that goes with these. */
const CAPTION = /\b(?:By|Name|Title):|(?:\bDate|\b[Ss]ignature):?(?:\t|$)/;
/** Unlike "Inc." or "Ave." */
const CLAUSE_END = /(?:\p{L}{4}| \p{Ll}{2,3})[.;]$| \p{Ll}+:$/u;

/** A label with its value or blank. */
export const isField = (row?: Row) => {
  const text = row ? rowText(row) : '';
  return LABEL.test(text) || CAPTION.test(text);
};

/** Whether rows hold more than fields, their wrapped values, names and headings. */
export const holdsProse = (rows: Row[]) =>
  rows.some((row, index) => {
    const text = rowText(row);
    const isProse = CLAUSE_END.test(text) || (couldBeTerm(text) && !isField(rows[index - 1]));
    return isProse && !isField(row);
  });
