import { withFewAccents } from './values';

const TYPED_AMOUNT = /^(\d{1,3}(?:[, ]\d{3})+|\d*)(?:\.(\d{0,2}))?$/;

/** Reads "$1,200.50" and "1200.5" alike. Null for anything ambiguous, such as "1.200,50". */
export const parseCents = (typed: string): number | null => {
  const bare = withFewAccents(typed)
    .normalize('NFKC')
    .replace(/usd|us\$|dollars?|\$/gi, '')
    .trim();
  const [, dollars = '', cents = ''] = TYPED_AMOUNT.exec(bare) ?? [];
  if (!dollars && !cents) return null;
  return Number(dollars.replace(/[, ]/g, '')) * 100 + Number(cents.padEnd(2, '0'));
};

const WHOLE = new Intl.NumberFormat('en-US');
const WITH_CENTS = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2 });

/** "$1,200" for whole dollars, and "$1,200.50" otherwise. */
export const formatCents = (cents: number): string =>
  `$${(cents % 100 === 0 ? WHOLE : WITH_CENTS).format(cents / 100)}`;
