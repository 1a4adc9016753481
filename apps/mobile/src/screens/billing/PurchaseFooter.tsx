import type { Offer } from '@evenhand/api';
import { AppText, Button, ErrorNotice, Notice, OfflineNotice } from '../../components';
import { useIsOnline } from '../../utils/useIsOnline';
import { describePrice, describeTerms } from './offerText';
import type { usePurchase } from './usePurchase';

const OUTCOME_NOTICES = {
  pending: {
    tone: 'blue',
    message: 'Finish paying in your browser. This screen closes once the payment arrives.',
  },
  canceled: { tone: 'neutral', message: 'Purchase canceled. You were not charged.' },
  unavailable: { tone: 'amber', message: 'Purchases are unavailable right now.' },
} as const;

type PurchaseFooterProps = { offer: Offer; purchase: ReturnType<typeof usePurchase> };

export const PurchaseFooter = ({ offer, purchase }: PurchaseFooterProps) => {
  const isOnline = useIsOnline();
  const { outcome } = purchase;
  return (
    <>
      <OfflineNotice />
      <ErrorNotice error={purchase.error} />
      {outcome && outcome !== 'purchased' && <Notice {...OUTCOME_NOTICES[outcome]} />}
      {purchase.restoredNothing && (
        <Notice tone="neutral" message="Nothing to restore. This account has no active Pro plan." />
      )}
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
