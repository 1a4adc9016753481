import { type Offer, type ProductId, productIdSchema } from '@evenhand/api';
import type { Services } from '../../services';

export const PRODUCTS: Record<ProductId, Pick<Offer, 'name' | 'period'>> = {
  pro_monthly: { name: 'Pro monthly', period: 'month' },
  pro_annual: { name: 'Pro annual', period: 'year' },
  document: { name: 'Single document', period: null },
};

export const listOffers = ({ billing }: Services): Offer[] =>
  productIdSchema.options.map((productId) => ({
    productId,
    ...PRODUCTS[productId],
    priceCents: billing.priceCents[productId],
  }));

export const checkoutFor = (
  { billing }: Services,
  order: { userId: string; productId: ProductId },
) => {
  if (!billing.checkoutUrl) return { url: null };
  const url = new URL(billing.checkoutUrl);
  url.searchParams.set('userId', order.userId);
  url.searchParams.set('productId', order.productId);
  return { url: url.href };
};
