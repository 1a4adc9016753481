import { ERRORS, type ProductId } from '@evenhand/api';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Column, Notice, QueryState, Screen } from '../../components';
import type { PaywallReason, ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/useServices';
import { OfferCard } from './OfferCard';
import { describeProPeriod, percentSavedBy } from './offerText';
import { PaywallHeader } from './PaywallHeader';
import { PaywallHero } from './PaywallHero';
import { ProBenefits } from './ProBenefits';
import { PurchaseFooter } from './PurchaseFooter';
import { PurchaseNotice } from './PurchaseNotice';
import { usePurchase } from './usePurchase';

const REASONS: Record<PaywallReason, string> = {
  scan: ERRORS.scan_allowance_used[1],
  document: ERRORS.payment_required[1],
  account: 'Check every contract and finish every document.',
};

export const PaywallScreen = ({ navigation, route }: ScreenProps<'Paywall'>) => {
  const { reason } = route.params;
  const { billing } = useServices();
  const offers = useQuery({ queryKey: ['offers'], queryFn: billing.getOffers });
  const purchase = usePurchase(reason);
  const [picked, setPicked] = useState<ProductId>(
    reason === 'document' ? 'document' : 'pro_monthly',
  );

  const { entitlement } = purchase;
  const chosen = entitlement?.pro
    ? undefined
    : offers.data?.find(({ productId }) => productId === picked);

  return (
    <Screen
      statusBarFill="proFill"
      header={
        <PaywallHeader
          isRestoring={purchase.isRestoring}
          onRestore={purchase.restore}
          onClose={() => navigation.goBack()}
        />
      }
      footer={chosen && <PurchaseFooter offer={chosen} purchase={purchase} />}
    >
      {!chosen && <PurchaseNotice purchase={purchase} />}
      <PaywallHero message={entitlement?.pro ? describeProPeriod(entitlement) : REASONS[reason]} />
      {entitlement?.pro && (
        <Notice tone="neutral" message="To change or cancel Pro, go to where you bought it." />
      )}
      {!offers.data && !entitlement?.pro && <QueryState query={offers} />}
      {chosen && (
        <Column role="radiogroup" aria-label="Offers">
          {offers.data?.map((offer, _, all) => (
            <OfferCard
              key={offer.productId}
              offer={offer}
              percentSaved={percentSavedBy(offer, all)}
              selected={offer === chosen}
              disabled={reason === 'scan' && offer.productId === 'document'}
              onPress={() => setPicked(offer.productId)}
            />
          ))}
        </Column>
      )}
      <ProBenefits />
    </Screen>
  );
};
