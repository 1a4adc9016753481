import { differenceInDays } from 'date-fns';
import { phoneStorage } from '../../services/phoneStorage';
import type { Services } from '../../services/services';
import { usePageDraftStore, type DraftPage, type PageDraft } from '../../stores/pageDraftStore';
import { showFailureToast } from '../../stores/toastStore';
import { countOf } from '../../utils/words';
import { createDraftActions, filesOf } from './draftActions';

const KEY = 'evenhand.pageDrafts';
export const DRAFT_DAYS = 7;

type KeptDraft = PageDraft & { id: string };

const withoutText = (page: DraftPage): DraftPage => ({ ...page, reading: 'waiting', text: '' });

// A photo not yet cropped is left out: if decoding it is what ended the app, it would again.
const toKeep = (drafts: Record<string, PageDraft>): KeptDraft[] =>
  Object.entries(drafts)
    .map(([id, { pages, sentAs }]) => ({
      id,
      sentAs,
      attachment: null,
      pages: pages.filter(({ photo }) => photo).map(withoutText),
    }))
    .filter(({ pages }) => pages.length > 0);

const isRecent = ({ pages }: KeptDraft) =>
  pages.some(({ addedAt }) => differenceInDays(Date.now(), addedAt) < DRAFT_DAYS);

/** Brings back the photos that were being gathered when the app was ended, and deletes any others. */
export const keepDrafts = async (services: Pick<Services, 'capture' | 'haptics' | 'ids'>) => {
  const stored = JSON.parse((await phoneStorage.getItem(KEY)) ?? '[]') as KeptDraft[];
  const drafts = stored.filter(isRecent);
  const pages = drafts.flatMap((draft) => draft.pages);

  const present = new Set(services.capture.keepOnlyFiles(pages.flatMap(filesOf)));
  const isWhole = (page: DraftPage) => filesOf(page).every((uri) => present.has(uri));
  for (const { id, ...draft } of drafts)
    createDraftActions(id, services).resume({ ...draft, pages: draft.pages.filter(isWhole) });

  const lost = pages.filter((page) => !isWhole(page)).length;
  if (lost > 0) showFailureToast(`${countOf(lost, 'page')} that you added could not be kept`);

  const store = () =>
    void phoneStorage.setItem(KEY, JSON.stringify(toKeep(usePageDraftStore.getState())));
  store();
  return usePageDraftStore.subscribe(store);
};
