import type { Answers } from '@evenhand/api';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptAs } from '../services/phoneStorage';

/** Input that is not saved yet: where someone has got to in the Document Wizard, or a long text. */
export type FormDraft = {
  key: string;
  /** Left out for a case that is itself not saved yet. */
  caseId?: string;
  /** Only what the user entered. The other answers go on following the case and the profile. */
  entered: Answers;
  /** Made once and kept, so that every try names the same document and pays once. */
  documentId?: string;
  stepKey?: string;
  /** The saved text that the user was changing. */
  startedFrom?: string;
};

export const useFormDraftStore = create(
  persist<{ drafts: FormDraft[] }>(() => ({ drafts: [] }), keptAs('documentDrafts')),
);

export const findFormDraft = (key: string) =>
  useFormDraftStore.getState().drafts.find((draft) => draft.key === key);

export const saveFormDraft = (draft: FormDraft) =>
  useFormDraftStore.setState(({ drafts }) => ({
    drafts: [...drafts.filter(({ key }) => key !== draft.key), draft],
  }));

export const forgetFormDrafts = (isOver: (draft: FormDraft) => boolean) => {
  const { drafts } = useFormDraftStore.getState();
  if (drafts.some(isOver))
    useFormDraftStore.setState({ drafts: drafts.filter((draft) => !isOver(draft)) });
};
