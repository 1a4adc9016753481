import type { Entitlement, Offer, ProductId } from '@evenhand/api';

/** `pending` means that checkout goes on outside the app, and the entitlement will tell. */
type PurchaseOutcome = 'purchased' | 'pending' | 'canceled' | 'unavailable';

export type Billing = {
  getOffers: () => Promise<Offer[]>;
  /** Rejects when the payment fails. */
  purchase: (productId: ProductId) => Promise<PurchaseOutcome>;
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
};
