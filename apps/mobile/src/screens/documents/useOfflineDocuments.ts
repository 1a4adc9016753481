import { useEffect } from 'react';
import { useCases } from '../../services/sync/useRecords';
import { useServices } from '../../services/useServices';
import { forgetFormDrafts } from '../../stores/formDraftStore';
import { dropDocuments, useDocuments } from './useDocuments';

/** Keeps every document's PDF on the phone, and nothing of a deleted document or case. */
export const useOfflineDocuments = () => {
  const { pdfs, queryClient } = useServices();
  const { data: documents, dataUpdatedAt } = useDocuments();
  // As one string, it changes only when a case comes or goes.
  const caseIds = useCases()
    .data?.map(({ id }) => id)
    .join();

  useEffect(() => {
    if (caseIds === undefined) return;
    const hasNoCase = ({ caseId }: { caseId?: string }) =>
      caseId !== undefined && !caseIds.includes(caseId);
    forgetFormDrafts(hasNoCase);
    dropDocuments(queryClient, hasNoCase);
  }, [caseIds, queryClient]);

  useEffect(() => {
    if (documents)
      pdfs.keepOnly(documents).catch((error) => console.warn('Old PDFs were not removed', error));
  }, [documents, dataUpdatedAt, pdfs]);
};
