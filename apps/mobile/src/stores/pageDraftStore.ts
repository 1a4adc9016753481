import { create } from 'zustand';
import type { EditedPhoto, PageSource } from '../services/capture';

export type DraftPage = {
  id: string;
  /** The photo as it was taken, kept so that a crop can be widened again. */
  original: string;
  photo: EditedPhoto | null;
  addedAt: number;
  /** `unclear` gave too little text. `unrecognized` is a photo that this device could not try. */
  reading: 'waiting' | 'read' | 'unclear' | 'unrecognized';
  text: string;
};

/** A whole document, sent in place of photographed pages. */
export type Attachment = { name: string; caption: string; source: PageSource };

export type PageDraft = {
  pages: DraftPage[];
  attachment: Attachment | null;
  /** The scan made from this draft, until the draft changes. */
  sentAs?: string;
};

export const EMPTY_DRAFT: PageDraft = { pages: [], attachment: null };

/** What each capture screen has gathered. Its text never reaches the phone's storage. */
export const usePageDraftStore = create<Record<string, PageDraft>>(() => ({}));

export const usePageDraft = (draftId: string) =>
  usePageDraftStore((drafts) => drafts[draftId] ?? EMPTY_DRAFT);

/** Whether the screen under a scan's result still holds what was sent. */
export const useIsDraftKept = (scanId: string) =>
  usePageDraftStore((drafts) => Object.values(drafts).some(({ sentAs }) => sentAs === scanId));

export const forgetPageDrafts = () => usePageDraftStore.setState({}, true);
