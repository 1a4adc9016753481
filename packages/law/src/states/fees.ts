import { formatCents } from '@evenhand/api';
import type { Fee } from './types';

/** "$50", "about $175", or "$30 to $75" for an unknown amount. Null where only the clerk can say. */
export const describeFee = (
  { tiers, qualifier }: Fee,
  amountCents: number | null,
): string | null => {
  const possible = amountCents
    ? tiers.filter(({ upToCents = Infinity }) => amountCents <= upToCents).slice(0, 1)
    : tiers;
  const [lowest] = possible;
  const highest = possible.at(-1);
  if (!lowest || !highest) return null;
  const from =
    lowest === highest || qualifier === 'up to' ? null : `${formatCents(lowest.cents)} to`;
  return [qualifier, from, formatCents(highest.cents)].filter(Boolean).join(' ');
};
