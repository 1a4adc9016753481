import { formatCents } from '@evenhand/api';
import type { Fee } from './types';

/** "$50", "about $175", or "$30 to $75" for an unknown amount. Null where each county sets it. */
export const describeFee = (
  { tiers, qualifier }: Fee,
  amountCents: number | null,
): string | null => {
  const possible =
    amountCents === null
      ? tiers
      : tiers.filter(({ upToCents = Infinity }) => amountCents <= upToCents).slice(0, 1);
  const [lowest] = possible;
  const highest = possible.at(-1);
  if (!lowest || !highest) return null;
  const sum =
    lowest === highest
      ? formatCents(lowest.cents)
      : `${formatCents(lowest.cents)} to ${formatCents(highest.cents)}`;
  return qualifier ? `${qualifier} ${sum}` : sum;
};
