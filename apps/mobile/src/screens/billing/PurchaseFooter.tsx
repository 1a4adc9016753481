import type { Offer } from '@evenhand/api';
import { AppText, Button, OfflineNotice } from '../../components';
import { useIsOnline } from '../../utils/useIsOnline';
import { describePrice, describeTerms } from './offerText';
import { PurchaseNotice } from './PurchaseNotice';
import type { Purchase } from './usePurchase';

export const PurchaseFooter = ({ offer, purchase }: { offer: Offer; purchase: Purchase }) => {
  const isOnline = useIsOnline();
  return (
    <>
      {isOnline ? <PurchaseNotice purchase={purchase} /> : <OfflineNotice />}
      <Button
        label={`${offer.period ? 'Get Pro' : 'Buy one document'} for ${describePrice(offer)}`}
        kind="pro"
        size="large"
        busy={purchase.isBuying}
        disabled={!isOnline}
        onPress={() => purchase.buy(offer.productId)}
      />
      <AppText variant="caption" color="faint" align="center">
        {describeTerms(offer)}
      </AppText>
    </>
  );
};
