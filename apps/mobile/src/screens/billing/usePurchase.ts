import type { Entitlement, ProductId } from '@evenhand/api';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAppNavigation, type PaywallReason } from '../../navigation/routes';
import { useServices } from '../../services/useServices';
import { showToast } from '../../stores/toastStore';
import { ENTITLEMENT_KEY, useEntitlement } from './useEntitlement';
import { useInterruptedAction } from './usePaywall';

const POLL_MS = 3_000;

const covers = ({ pro, documentCredits }: Entitlement, reason: PaywallReason) =>
  pro || (reason !== 'scan' && documentCredits > 0);

export type Purchase = ReturnType<typeof usePurchase>;

/** Buys or restores, and closes the Paywall once the server has granted something. */
export const usePurchase = (reason: PaywallReason) => {
  const navigation = useAppNavigation();
  const { billing, queryClient } = useServices();

  const purchase = useMutation({
    mutationFn: async (productId: ProductId) => {
      const before = await billing.getEntitlement();
      queryClient.setQueryData(ENTITLEMENT_KEY, before);
      // A document that waits needs one credit. From Account, the user asks for one more.
      const creditsWanted = reason === 'document' ? 1 : before.documentCredits + 1;
      const isGrantedIn = (now: Entitlement) =>
        now.pro || (productId === 'document' && now.documentCredits >= creditsWanted);
      // An earlier payment may have arrived since this screen opened.
      const outcome = isGrantedIn(before) ? 'purchased' : await billing.purchase(productId);
      return { outcome, isGrantedIn };
    },
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ENTITLEMENT_KEY }),
  });

  const restore = useMutation({
    mutationFn: billing.restore,
    onSuccess: (restored) => queryClient.setQueryData(ENTITLEMENT_KEY, restored),
  });

  const outcome = purchase.data?.outcome;
  const awaitsGrant = outcome === 'purchased' || outcome === 'pending';
  const { data: entitlement } = useEntitlement(awaitsGrant && POLL_MS);
  const isBought = Boolean(awaitsGrant && entitlement && purchase.data?.isGrantedIn(entitlement));
  const isRestored = restore.isSuccess && covers(restore.data, reason);

  useEffect(() => {
    if (!(isBought || isRestored) || !navigation.isFocused()) return;
    showToast(isBought ? 'Purchase complete' : 'Purchases restored');
    navigation.goBack();
    useInterruptedAction.getState().resume?.();
    useInterruptedAction.setState({ resume: undefined });
  }, [isBought, isRestored, navigation]);

  return {
    entitlement,
    outcome,
    error: purchase.error ?? restore.error,
    isBuying: purchase.isPending || outcome === 'purchased',
    isRestoring: restore.isPending,
    restoredNothing: restore.isSuccess && !isRestored,
    buy: (productId: ProductId) => {
      restore.reset();
      purchase.mutate(productId);
    },
    restore: () => {
      if (!awaitsGrant) purchase.reset();
      restore.mutate();
    },
  };
};
