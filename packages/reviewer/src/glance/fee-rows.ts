import { rowLabelOf, type Amount } from '../figures';
import type { Paragraph } from './paragraphs';

const ABOUT_FEES = /\b(?:fees?|charges?|surcharges?|fines?|penalt(?:y|ies)|deposit)\b/i;
const NOT_A_FEE =
  /\b(?:total|subtotal|balance|principal|financed|down payment|discount|credit limit|insurance limit|liability|apr|annual percentage|salary|value|price)\b|^(?:(?:monthly|weekly|base|first month's|last month's|prorated) )?(?:rent|dues|tuition|payment)$/i;

/** Labels the sums of tables whose heading, or one of whose rows, speaks of fees. */
export const readFeeRows = (paragraphs: Paragraph[]): Map<Amount, string> => {
  const tables: { words: string; rows: [Amount, string][]; lastIndex: number }[] = [];

  paragraphs.forEach(({ lead, amounts: [amount] }, index) => {
    if (!amount) return;
    const label = rowLabelOf(lead || (paragraphs[index - 1]?.text ?? ''));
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
