import { LIMITS } from '@evenhand/api';
import { hasErrorCode } from '../../utils/errors';
import { useProfile } from '../account/useProfile';
import { useEntitlement } from '../billing/useEntitlement';
import { usePaywall } from '../billing/usePaywall';

type Attempt = (callbacks: { onError: (error: unknown) => void }) => void;

export const useScanAllowance = () => {
  const openPaywall = usePaywall();
  const used = useProfile().data?.freeScansUsed ?? 0;
  const isPro = useEntitlement().data?.pro;
  const freeLeft = Math.max(0, LIMITS.freeScans - used);

  /** Starts a scan, after the Paywall if the phone or the server finds none left. */
  const spend = (attempt: Attempt) => {
    const run = () =>
      attempt({
        onError: (error) => {
          if (hasErrorCode(error, 'scan_allowance_used')) openPaywall('scan', run);
        },
      });
    if (isPro === false && freeLeft === 0) openPaywall('scan', run);
    else run();
  };

  return { used, freeLeft, isPro, spend };
};
