import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '../../../components';
import { DOCUMENT_KINDS } from '../../../constants/documents';
import { useServices } from '../../../services/useServices';
import { askToConfirm } from '../../../stores/dialogStore';
import { showErrorToast, showToast } from '../../../stores/toastStore';
import { showDocument } from '../useDocuments';
import type { DocumentInCase } from '../WithDocument';
import { deadlinesMetBy, hasFilingDay, needsFilingDay, undoFiling } from './filing';
import { FilingSheet } from './FilingSheet';

/** Marks a final as filed or sent, or takes that back, and offers to bring the case into line. */
export const MarkButton = ({ disabled, ...found }: DocumentInCase & { disabled: boolean }) => {
  const { api, queryClient, sync } = useServices();
  const [offersUpdate, setOffersUpdate] = useState(false);
  const { id, kind, status } = found.document;
  const { done } = DOCUMENT_KINDS[kind];
  const isMarked = status === 'filed';

  const offerUndo = async () => {
    const agreed = await askToConfirm({
      title: 'Update your case too?',
      message:
        'Your case still says that you filed. If the clerk does not have your papers, any deadline to file them still runs.',
      confirmLabel: 'I have not filed yet',
      cancelLabel: 'Leave the case as it is',
    });
    if (agreed) undoFiling(sync, found);
  };

  const marking = useMutation({
    mutationFn: () => api.documents.mark(id, { status: isMarked ? 'final' : 'filed' }),
    onSuccess: (marked) => {
      showDocument(queryClient, marked);
      if (marked.status !== 'filed') return void (hasFilingDay(found) && offerUndo());
      if (needsFilingDay(found) || deadlinesMetBy(found).length > 0) setOffersUpdate(true);
      else showToast(`Marked as ${done}`);
    },
    onError: showErrorToast,
  });

  if (!done) return null;
  return (
    <>
      <Button
        label={isMarked ? `Mark not ${done}` : `Mark ${done}`}
        kind={isMarked ? 'tint' : 'brand'}
        fill
        busy={marking.isPending}
        disabled={disabled}
        onPress={() => marking.mutate()}
      />
      {offersUpdate && <FilingSheet {...found} onClose={() => setOffersUpdate(false)} />}
    </>
  );
};
