import { checkoutSchema, entitlementSchema, offerSchema, type ProductId } from '@evenhand/api';
import type { Http } from './http';

export const createBillingApi = (http: Http) => ({
  listOffers: () => http.get('/billing/offers', offerSchema.array()),
  readEntitlement: () => http.get('/entitlement', entitlementSchema),
  startCheckout: (productId: ProductId) =>
    http.post('/billing/checkout', checkoutSchema, { productId }),
});
