import { restoreAcronyms, type Amount } from '../figures';
import { listMarkerOf } from '../text/markers';
import type { Paragraph } from './paragraphs';

const LONGEST_LABEL = 70;

const SENTENCE_LIKE =
  /\b(?:is|are|be|will|shall|may|must|you|we|i|pays?|agrees?|costs|runs|adds|has|have)\b|\b(?:of|a|an|the|to|at|than|and|or|by|for|plus)$|\. |[$%]/i;
const ABOUT_FEES = /\b(?:fees?|charges?|surcharges?|fines?|penalt(?:y|ies)|deposit)\b/i;
const NOT_A_FEE =
  /\b(?:total|subtotal|balance|principal|financed|down payment|discount|credit limit|insurance limit|liability|apr|annual percentage|salary|value|price)\b|^(?:(?:monthly|weekly|base|first month's|last month's|prorated) )?(?:rent|dues|tuition|payment)$/i;

const labelFrom = (cell: string): string | null => {
  if (cell.length > 3 * LONGEST_LABEL) return null;
  const label = cell
    .slice(listMarkerOf(cell).length)
    .replace(/^[\s|•-]+|(?:up to |at least )$/gi, '')
    .replace(/[\s.:=|…_—(-]+$/, '');
  if (!/^\p{L}.{2}/u.test(label) || label.length > LONGEST_LABEL || SENTENCE_LIKE.test(label))
    return null;
  return label === label.toUpperCase() ? restoreAcronyms(label.toLowerCase()) : label;
};

/** Labels the sums of tables whose heading, or one of whose rows, speaks of fees. */
export const readFeeRows = (paragraphs: Paragraph[]): Map<Amount, string> => {
  const tables: { words: string; rows: [Amount, string][]; lastIndex: number }[] = [];

  paragraphs.forEach(({ text, amounts: [amount] }, index) => {
    if (!amount) return;
    const { start } = amount.figures[0];
    const label = labelFrom(start > 0 ? text.slice(0, start) : (paragraphs[index - 1]?.text ?? ''));
    if (!label) return;

    let table = tables.at(-1);
    if (!table || index - table.lastIndex > 3) {
      const heading = paragraphs
        .slice(Math.max(0, index - 2), index)
        .map((above) => above.text.slice(-150));
      table = { words: heading.join(' '), rows: [], lastIndex: index };
      tables.push(table);
    }
    table.words += ` ${label}`;
    table.rows.push([amount, label]);
    table.lastIndex = index;
  });

  const rows = tables.filter(({ words }) => ABOUT_FEES.test(words)).flatMap((table) => table.rows);
  return new Map(
    rows.filter(
      ([, label]) => !NOT_A_FEE.test(label) || (/\bfee\b/i.test(label) && !/total/i.test(label)),
    ),
  );
};
