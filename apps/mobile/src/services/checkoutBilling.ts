import { createBillingApi } from './api/billingApi';
import type { Http } from './api/http';
import type { Billing } from './billing';

/** Sends the user to the operator's checkout page. Only the server grants what is bought there. */
export const createCheckoutBilling = (
  http: Http,
  openUrl: (url: string) => Promise<unknown>,
): Billing => {
  const api = createBillingApi(http);
  return {
    getOffers: api.listOffers,
    getEntitlement: api.readEntitlement,
    restore: api.readEntitlement,
    purchase: async (productId) => {
      const { url } = await api.startCheckout(productId);
      if (!url) return 'unavailable';
      await openUrl(url);
      return 'pending';
    },
  };
};
