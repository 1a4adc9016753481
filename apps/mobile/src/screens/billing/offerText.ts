import { formatCents, type Entitlement, type Offer } from '@evenhand/api';
import { formatDay } from '@evenhand/law';
import { dayOf } from '../../utils/dates';

/** "$9.99 a month", or the bare price of a single purchase. */
export const describePrice = ({ priceCents, period }: Offer): string =>
  period ? `${formatCents(priceCents)} a ${period}` : formatCents(priceCents);

export const describeTerms = (offer: Offer): string =>
  offer.period
    ? `Renews at ${describePrice(offer)} until you cancel.`
    : 'One payment. Nothing renews.';

export const describeProPeriod = ({ expiresAt }: Entitlement): string =>
  expiresAt ? `Paid through ${formatDay(dayOf(new Date(expiresAt)), 'long')}` : 'Active';

/** Rounded down, so that the saving is never overstated. */
export const percentSavedBy = (offer: Offer, offers: readonly Offer[]): number => {
  const monthly = offers.find(({ period }) => period === 'month');
  if (offer.period !== 'year' || !monthly) return 0;
  return Math.floor(100 - (offer.priceCents * 100) / (monthly.priceCents * 12));
};
