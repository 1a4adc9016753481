import { useMemo } from 'react';
import { useServices } from '../../services/useServices';
import { usePageDraft } from '../../stores/pageDraftStore';
import { createDraftActions } from './draftActions';

export const useDraft = (id: string) => {
  const services = useServices();
  const draft = usePageDraft(id);
  const actions = useMemo(() => createDraftActions(id, services), [id, services]);
  return { id, ...draft, ...actions, isEmpty: draft.pages.length === 0 && !draft.attachment };
};

export type Draft = ReturnType<typeof useDraft>;
