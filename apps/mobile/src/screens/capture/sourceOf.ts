import { AppError } from '@evenhand/api';
import type { PageSource } from '../../services/capture';
import { askToConfirm } from '../../stores/dialogStore';
import type { DraftPage } from '../../stores/pageDraftStore';
import { countOf } from '../../utils/words';
import { pageNumbersWhere } from './draftActions';
import { nameFewPages } from './nameFewPages';
import type { Draft } from './useDraft';

/** Where photos are turned into text. */
export type Reader = 'phone' | 'server';

/** The only way that a photo leaves the phone. */
const photosIfAgreed = async (pages: DraftPage[]): Promise<PageSource | null> => {
  const agreed = await askToConfirm({
    title: 'Analyze on server?',
    message: `Your ${countOf(pages.length, 'photo')} will leave this phone, so that Evenhand's server can read the text. Anything it keeps is encrypted.`,
    confirmLabel: 'Send photos',
  });
  const files = pages.map(({ photo, original }, index) => ({
    uri: photo?.uri ?? original,
    name: `page-${index + 1}.jpg`,
    mimeType: 'image/jpeg',
  }));
  return agreed ? { files } : null;
};

const textIfAgreed = async (pages: DraftPage[]): Promise<PageSource | null> => {
  const unread = pageNumbersWhere(pages, 'unclear', 'unrecognized');
  const agreed =
    unread.length === 0 ||
    (await askToConfirm({
      title: `${nameFewPages(unread)} could not be read`,
      message: 'What is not read is not checked. For a full result, retake the photo first.',
      confirmLabel: 'Continue anyway',
      cancelLabel: 'Back to pages',
    }));
  return agreed ? { pages: pages.map(({ text }) => text) } : null;
};

/** What to send for a draft, or null if the user thinks better of it. */
export const sourceOf = async (draft: Draft, reader: Reader, signal: AbortSignal) => {
  const { pages, attachment } = await draft.whenEveryPage(
    ({ photo, reading }) => reading !== 'waiting' || (reader === 'server' && photo !== null),
  );
  if (signal.aborted) return null;
  const has = (reading: DraftPage['reading']) => pages.some((page) => page.reading === reading);
  if (attachment) return attachment.source;
  if (reader === 'phone' && has('read')) return textIfAgreed(pages);
  if (reader === 'server' || has('unrecognized')) return photosIfAgreed(pages);
  throw new AppError('unreadable');
};
