import type { GeneratedDocument } from '@evenhand/api';
import { useMutation } from '@tanstack/react-query';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/useServices';
import { askToConfirm } from '../../../stores/dialogStore';
import { forgetFormDrafts } from '../../../stores/formDraftStore';
import { showErrorToast, showToast } from '../../../stores/toastStore';
import { dropDocuments, refreshDocuments } from '../useDocuments';

/** Asks first, and then leaves the document's screen. */
export const useDeleteDocument = ({ id, title, paid }: GeneratedDocument) => {
  const { api, haptics, queryClient } = useServices();
  const navigation = useAppNavigation();

  const deletion = useMutation({
    mutationFn: () => api.documents.remove(id),
    onSuccess: () => {
      if (navigation.isFocused()) navigation.goBack();
      dropDocuments(queryClient, (document) => document.id === id);
      forgetFormDrafts(({ key, documentId }) => [key, documentId].includes(id));
      haptics.removed();
      showToast('Document deleted');
    },
    onError: (error) => {
      showErrorToast(error);
      void refreshDocuments(queryClient);
    },
  });

  return async () => {
    const price = paid ? ' Correcting it is free, but a new one needs Pro or a credit.' : '';
    const question = {
      title: 'Delete this document?',
      message: `“${title}” and its answers will be gone for good.${price}`,
    };
    if (await askToConfirm({ ...question, confirmLabel: 'Delete', destructive: true }))
      deletion.mutate();
  };
};
