import { ERRORS, type Offer } from '@evenhand/api';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Column, ErrorNotice, QueryState, Screen } from '../../components';
import type { PaywallReason, ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/useServices';
import { OfferCard } from './OfferCard';
import { describeProPeriod, percentSavedBy } from './offerText';
import { PaywallHeader } from './PaywallHeader';
import { PaywallHero } from './PaywallHero';
import { ProBenefits } from './ProBenefits';
import { PurchaseFooter } from './PurchaseFooter';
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
  const [picked, setPicked] = useState<Offer>();

  const { entitlement } = purchase;
  const helps = (offer: Offer) => reason !== 'scan' || offer.productId !== 'document';
  // Nobody is steered into a subscription: the cheapest offer that helps starts out chosen.
  const cheapest = offers.data?.filter(helps).sort((a, b) => a.priceCents - b.priceCents)[0];
  const chosen = entitlement?.pro ? undefined : (picked ?? cheapest);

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
      <PaywallHero message={entitlement?.pro ? describeProPeriod(entitlement) : REASONS[reason]} />
      {!offers.data && !entitlement?.pro && <QueryState query={offers} />}
      {chosen ? (
        <Column role="radiogroup" aria-label="Offers">
          {offers.data?.map((offer, _, all) => (
            <OfferCard
              key={offer.productId}
              offer={offer}
              percentSaved={percentSavedBy(offer, all)}
              selected={offer.productId === chosen.productId}
              disabled={!helps(offer)}
              onPress={() => setPicked(offer)}
            />
          ))}
        </Column>
      ) : (
        <ErrorNotice error={purchase.error} />
      )}
      <ProBenefits />
    </Screen>
  );
};
