import { ErrorNotice, Notice } from '../../components';
import type { Purchase } from './usePurchase';

const OUTCOME_NOTICES = {
  pending: {
    tone: 'blue',
    message: 'Finish paying in your browser. This screen closes once the payment arrives.',
  },
  canceled: { tone: 'neutral', message: 'Purchase canceled. You were not charged.' },
  unavailable: { tone: 'amber', message: 'Purchases are unavailable right now.' },
} as const;

/** How the last purchase or Restore ended, if it left the Paywall open. */
export const PurchaseNotice = ({ purchase }: { purchase: Purchase }) => {
  const { error, outcome, restoredNothing } = purchase;
  if (error) return <ErrorNotice error={error} />;
  if (restoredNothing)
    return (
      <Notice tone="neutral" message="Nothing to restore. This account has no active Pro plan." />
    );
  return outcome && outcome !== 'purchased' ? <Notice {...OUTCOME_NOTICES[outcome]} /> : null;
};
