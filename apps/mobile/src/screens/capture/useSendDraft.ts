import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { PagesRequest } from '../../services/api/sendPages';
import { useSessionStore } from '../../stores/sessionStore';
import { sourceOf, type Reader } from './sourceOf';
import type { Draft } from './useDraft';

type Post = (request: Omit<PagesRequest, 'fields'>) => Promise<void>;

/** For the screen that owns a draft: sends it, and discards it when the user leaves. */
export const useSendDraft = (draft: Draft, post: Post) => {
  const [uploadedShare, setUploadedShare] = useState<number | null>(null);
  const attempt = useRef<AbortController>(null);
  const { mutate, isPending, isSuccess, error, reset } = useMutation({
    mutationFn: async (reader: Reader) => {
      attempt.current = new AbortController();
      const { signal } = attempt.current;
      setUploadedShare(null);
      const source = await sourceOf(draft, reader, signal);
      if (!source) return;
      setUploadedShare(0);
      await post({
        source,
        signal,
        onProgress: (share) => !signal.aborted && setUploadedShare(share),
      });
    },
  });

  const cancel = () => {
    attempt.current?.abort();
    reset();
  };

  const { clear } = draft;
  useEffect(
    () => () => {
      // An expired session closes every screen, and the pages wait for the same user to return.
      if (useSessionStore.getState().token) clear();
    },
    [clear],
  );

  // A reply is about what was sent, so it goes when that changes.
  const contents = draft.attachment ?? draft.pages.map(({ id }) => id).join();
  useEffect(() => reset(), [contents, reset]);

  const isSent = isSuccess && uploadedShare !== null;
  return { send: mutate, cancel, isPending, isSent, error, uploadedShare };
};

export type Sending = ReturnType<typeof useSendDraft>;
