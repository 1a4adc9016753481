import type { GeneratedDocument } from '@evenhand/api';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../services/useServices';
import { hasErrorCode } from '../../utils/errors';
import { ENTITLEMENT_KEY } from '../billing/useEntitlement';
import { usePaywall } from '../billing/usePaywall';
import { refreshDocuments, showDocument } from './useDocuments';

type Send = () => Promise<GeneratedDocument>;

/** Runs a request that makes a PDF. If it must be paid for, it runs again after the Paywall. */
export const useGenerate = (caseId: string, onMade: (document: GeneratedDocument) => void) => {
  const { queryClient, sync } = useServices();
  const openPaywall = usePaywall();

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (send: Send) => sync.flush(caseId).then(send),
    onSuccess: (document) => showDocument(queryClient, document),
    // With no reply, the document may have been made all the same.
    onError: () => void refreshDocuments(queryClient),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ENTITLEMENT_KEY }),
  });

  const run = (send: Send) =>
    mutate(send, {
      onSuccess: onMade,
      onError: (refusal) => {
        if (hasErrorCode(refusal, 'payment_required')) openPaywall('document', () => run(send));
      },
    });

  return { run, reset, isPending, error: hasErrorCode(error, 'payment_required') ? null : error };
};
