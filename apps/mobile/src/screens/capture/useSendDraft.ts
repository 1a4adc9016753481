import { AppError } from '@evenhand/api';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { PagesRequest } from '../../services/api/sendPages';
import type { PageSource } from '../../services/capture';
import { askToConfirm } from '../../stores/dialogStore';
import type { DraftPage } from '../../stores/pageDraftStore';
import { countOf, namePages } from '../../utils/words';
import { pageNumbersWhere } from './draftActions';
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
  const unclear = pageNumbersWhere(pages, 'unclear');
  if (unclear.length === pages.length) throw new AppError('unreadable');
  const agreed =
    unclear.length === 0 ||
    (await askToConfirm({
      title: `${namePages(unclear)} could not be read`,
      message: 'What is not read is not checked. For a full result, retake the photo first.',
      confirmLabel: 'Continue anyway',
      cancelLabel: 'Back to pages',
    }));
  return agreed ? { pages: pages.map(({ text }) => text) } : null;
};

const sourceOf = async (draft: Draft, reader: Reader) => {
  const { pages, attachment } = await draft.whenRead();
  if (attachment) return attachment.source;
  const needsServer =
    reader === 'server' || pages.some(({ reading }) => reading === 'unrecognized');
  return needsServer ? photosIfAgreed(pages) : textIfAgreed(pages);
};

type Post = (request: Pick<PagesRequest, 'source' | 'onProgress'>) => Promise<void>;

/** For the screen that owns a draft: sends it, and discards it when the screen closes. */
export const useSendDraft = (draft: Draft, post: Post) => {
  const [uploadedShare, setUploadedShare] = useState(0);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: async (reader: Reader) => {
      setUploadedShare(0);
      const source = await sourceOf(draft, reader);
      if (source) await post({ source, onProgress: setUploadedShare });
    },
  });

  const { clear } = draft;
  useEffect(() => clear, [clear]);

  // A refusal is about what was sent, so it goes when that changes.
  const contents = draft.attachment ?? draft.pages.map(({ id }) => id).join();
  useEffect(() => reset(), [contents, reset]);

  return { send: mutate, isPending, error, uploadedShare };
};

export type Sending = ReturnType<typeof useSendDraft>;
