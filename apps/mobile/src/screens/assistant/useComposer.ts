import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { SignedInRoutes } from '../../navigation/routes';
import { useDiscardGuard } from '../../utils/useDiscardGuard';
import { useIsOnline } from '../../utils/useIsOnline';
import { useScan } from '../scans/useScan';
import { useAsk } from './useThread';

export type Composing = ReturnType<typeof useComposer>;

/** The question being typed or sent. A flag that the screen was opened with is asked about at once. */
export const useComposer = ({ caseId, scanId, flagId }: SignedInRoutes['AssistantChat'] = {}) => {
  const isOnline = useIsOnline();
  const asking = useAsk(caseId);
  const [draft, setDraft] = useState('');
  useDiscardGuard(draft.trim() !== '');

  const flag = useScan(scanId).data?.flags.find(({ id }) => id === flagId);
  const flagQuestion = flag && `My scan flagged “${flag.title}”. What does this clause mean?`;

  const send = (message: string) => {
    const about = message === flagQuestion && { scanId, flagId };
    const restore = () => setDraft((typedSince) => `${message}\n${typedSince}`.trim());
    asking.mutate({ message, ...about }, { onError: restore });
  };

  const askedFlagId = useRef<string>(undefined);
  useEffect(() => {
    if (!flagQuestion || !isOnline || askedFlagId.current === flagId) return;
    askedFlagId.current = flagId;
    send(flagQuestion);
  });

  return {
    draft,
    setDraft,
    isOnline,
    error: asking.error,
    /** The question that is waiting for its answer. */
    pending: asking.isPending ? asking.variables.message : null,
    sendDraft: () => {
      // With the keyboard up, a small phone has no room left for the answer.
      Keyboard.dismiss();
      setDraft('');
      send(draft.trim());
    },
    suggest: (question: string) => (isOnline ? send(question) : setDraft(draft || question)),
  };
};
