import { LIMITS } from '@evenhand/api';
import { WHOLE_PHOTO, type PhotoEdit } from '../../services/capture';
import type { Services } from '../../services/services';
import {
  EMPTY_DRAFT,
  usePageDraftStore,
  type Attachment,
  type DraftPage,
  type PageDraft,
} from '../../stores/pageDraftStore';
import { takeTurns } from '../../utils/takeTurns';

const UNEDITED: PhotoEdit = { quarterTurns: 0, cropFor: () => WHOLE_PHOTO };

// Two lines, so that thumbnails don't wait for the reading and only two photos are decoded at once.
const queueEdit = takeTurns();
const queueReading = takeTurns();

// A recognizer that never answers must not hold up the pages behind it for good.
const withinTimeLimit = (reading: Promise<string>) =>
  new Promise<string>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Recognition timed out')), LIMITS.scanStepMs);
    reading.then(resolve, reject).finally(() => clearTimeout(timer));
  });

export const filesOf = ({ original, photo }: DraftPage) =>
  photo ? [original, photo.uri] : [original];

const filesIn = ({ pages, attachment }: PageDraft) => [
  ...pages.flatMap(filesOf),
  ...(attachment && 'files' in attachment.source
    ? attachment.source.files.map(({ uri }) => uri)
    : []),
];

const isLegible = (text: string) => text.replace(/\s/g, '').length >= LIMITS.minPageCharacters;

/** Changes one draft. Each photo is cropped and read as it arrives, and deleted when it leaves. */
export const createDraftActions = (
  draftId: string,
  { capture, haptics, ids }: Pick<Services, 'capture' | 'haptics' | 'ids'>,
) => {
  const current = () => usePageDraftStore.getState()[draftId] ?? EMPTY_DRAFT;
  const pageWith = (id: string) => current().pages.find((page) => page.id === id);

  const save = (draft: PageDraft) => {
    const kept = new Set(filesIn(draft));
    const dropped = filesIn(current()).filter((uri) => !kept.has(uri));
    usePageDraftStore.setState({ [draftId]: draft });
    dropped.forEach((uri) => capture.forgetFile(uri));
  };

  const savePages = (pages: DraftPage[]) => save({ pages, attachment: null });

  const amend = (id: string, change: Partial<DraftPage>) => {
    const pages = current().pages.map((page) => (page.id === id ? { ...page, ...change } : page));
    if (pageWith(id)) save({ ...current(), pages });
  };

  const prepare = async ({ id, original }: DraftPage, edit?: PhotoEdit) => {
    try {
      await queueEdit(async () => {
        if (!edit || !pageWith(id)) return;
        const photo = await capture.editPhoto(original, edit);
        if (pageWith(id)) amend(id, { photo });
        else capture.forgetFile(photo.uri);
      });
      await queueReading(async () => {
        const photo = pageWith(id)?.photo;
        if (!photo) return;
        const text = await withinTimeLimit(capture.recognizeText(photo.uri));
        amend(id, { text, reading: isLegible(text) ? 'read' : 'unclear' });
      });
    } catch {
      amend(id, { reading: 'unrecognized' });
    }
  };

  // A changed page gets a new ID, so that work still under way on the old one lands nowhere.
  const begin = (original: string, edit: PhotoEdit): DraftPage => {
    const page: DraftPage = {
      id: ids.uuid(),
      original,
      photo: null,
      addedAt: Date.now(),
      reading: 'waiting',
      text: '',
    };
    void prepare(page, edit);
    return page;
  };

  return {
    /** Gives the number of photos that did not fit. */
    add: (uris: string[], edit = UNEDITED) => {
      const { pages } = current();
      const room = LIMITS.scanPages - pages.length;
      savePages([...pages, ...uris.slice(0, room).map((uri) => begin(uri, edit))]);
      const extra = uris.slice(room);
      extra.forEach((uri) => capture.forgetFile(uri));
      return extra.length;
    },
    replace: (id: string, uri: string, edit: PhotoEdit) =>
      savePages(current().pages.map((page) => (page.id === id ? begin(uri, edit) : page))),
    move: (from: number, to: number) => {
      const pages = [...current().pages];
      pages.splice(to, 0, ...pages.splice(from, 1));
      savePages(pages);
      haptics.tap();
    },
    remove: (id: string) => {
      savePages(current().pages.filter((page) => page.id !== id));
      haptics.removed();
    },
    /** Takes up pages that were cropped before a restart, and reads them again. */
    resume: (draft: PageDraft) => {
      save(draft);
      for (const page of draft.pages) void prepare(page);
    },
    attach: (attachment: Attachment) => save({ pages: [], attachment }),
    markSent: (scanId: string) => save({ ...current(), sentAs: scanId }),
    clear: () => save(EMPTY_DRAFT),
    whenEveryPage: (isReady: (page: DraftPage) => boolean) =>
      new Promise<PageDraft>((resolve) => {
        const check = () => {
          if (!current().pages.every(isReady)) return;
          stopWatching();
          resolve(current());
        };
        const stopWatching = usePageDraftStore.subscribe(check);
        check();
      }),
  };
};

export const pageNumbersWhere = (pages: DraftPage[], ...readings: DraftPage['reading'][]) =>
  pages.flatMap(({ reading }, index) => (readings.includes(reading) ? [index + 1] : []));
