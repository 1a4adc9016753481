import { useState } from 'react';
import { Button } from '../../../components';
import { DOCUMENT_KINDS } from '../../../constants/documents';
import type { Mark } from '../../../services/sync/records';
import { useServices } from '../../../services/useServices';
import { askToConfirm } from '../../../stores/dialogStore';
import { showToast } from '../../../stores/toastStore';
import { showDocument } from '../useDocuments';
import type { DocumentInCase } from '../WithDocument';
import { deadlinesMetBy, hasFilingDay, needsFilingDay, undoFiling } from './filing';
import { FilingSheet } from './FilingSheet';

/** Marks a final as filed or sent, or takes that back, and offers to bring the case into line. */
export const MarkButton = ({ disabled, ...found }: DocumentInCase & { disabled: boolean }) => {
  const { queryClient, sync } = useServices();
  const [offersUpdate, setOffersUpdate] = useState(false);
  const { id, caseId, title, kind, status } = found.document;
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

  const mark = (marked: Mark['status']) => {
    sync.mark({ id, caseId, title, status: marked });
    showDocument(queryClient, { ...found.document, status: marked });
  };

  const markDone = () => {
    mark('filed');
    if (needsFilingDay(found) || deadlinesMetBy(found).length > 0) setOffersUpdate(true);
    else showToast(`Marked as ${done}`);
  };

  const markNotDone = async () => {
    mark('final');
    if (hasFilingDay(found)) await offerUndo();
    else showToast(`Marked as not ${done}`);
  };

  if (!done) return null;
  return (
    <>
      <Button
        label={isMarked ? `Mark not ${done}` : `Mark ${done}`}
        kind={isMarked ? 'tint' : 'brand'}
        fill
        disabled={disabled}
        onPress={isMarked ? markNotDone : markDone}
      />
      {offersUpdate && <FilingSheet {...found} onClose={() => setOffersUpdate(false)} />}
    </>
  );
};
