import { AppError, entitlementSchema } from '@evenhand/api';
import { createBillingApi } from '@evenhand/mobile/src/services/api/billingApi';
import type { Http } from '@evenhand/mobile/src/services/api/http';
import type { Billing } from '@evenhand/mobile/src/services/billing';
import { create } from 'zustand';

type Decision = 'succeed' | 'cancel' | 'fail';

export const useFakeCheckout = create<{ decide?: (decision: Decision) => void }>(() => ({}));

export const createFakeBilling = (http: Http): Billing => {
  const { listOffers, readEntitlement } = createBillingApi(http);
  return {
    getOffers: listOffers,
    getEntitlement: readEntitlement,
    restore: readEntitlement,
    purchase: async (productId) => {
      const decision = await new Promise<Decision>((decide) =>
        useFakeCheckout.setState({ decide }),
      );
      useFakeCheckout.setState({ decide: undefined });

      if (decision === 'cancel') return 'canceled';
      if (decision === 'fail')
        throw new AppError('payment_required', 'The payment was declined. You were not charged.');
      await http.post('/dev/purchases', entitlementSchema, { productId });
      return 'purchased';
    },
  };
};
