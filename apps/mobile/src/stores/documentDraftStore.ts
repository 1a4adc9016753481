import type { Answers } from '@evenhand/api';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptAs } from '../services/phoneStorage';

/** Where someone has got to in the Document Wizard. */
export type DocumentDraft = {
  key: string;
  caseId: string;
  /** Made once and kept, so that every try names the same document and pays once. */
  documentId: string;
  /** Only what the user entered. The other answers go on following the case and the profile. */
  entered: Answers;
  stepKey?: string;
};

export const useDocumentDraftStore = create(
  persist<{ drafts: DocumentDraft[] }>(() => ({ drafts: [] }), keptAs('documentDrafts')),
);

export const findDocumentDraft = (key: string) =>
  useDocumentDraftStore.getState().drafts.find((draft) => draft.key === key);

export const saveDocumentDraft = (draft: DocumentDraft) =>
  useDocumentDraftStore.setState(({ drafts }) => ({
    drafts: [...drafts.filter(({ key }) => key !== draft.key), draft],
  }));

export const forgetDocumentDrafts = (isOver: (draft: DocumentDraft) => boolean) => {
  const { drafts } = useDocumentDraftStore.getState();
  if (drafts.some(isOver))
    useDocumentDraftStore.setState({ drafts: drafts.filter((draft) => !isOver(draft)) });
};
