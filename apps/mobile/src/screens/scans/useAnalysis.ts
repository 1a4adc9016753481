import { LIMITS, type ScanOptions } from '@evenhand/api';
import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { dropRoutes } from '../../navigation/dropRoutes';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/useServices';
import { showToast } from '../../stores/toastStore';
import { useDiscardGuard } from '../../utils/useDiscardGuard';
import type { Reader } from '../capture/sourceOf';
import type { Draft } from '../capture/useDraft';
import { useSendDraft } from '../capture/useSendDraft';
import { useScan } from './useScan';
import { useScanAllowance } from './useScanAllowance';
import { hasGaps } from './verdict';

/** Sends a draft for review. Its pages stay until all are reviewed, so a bad one costs one retake. */
export const useAnalysis = (draft: Draft, options: Pick<ScanOptions, 'caseId' | 'revisionOf'>) => {
  const { api, ids, sync } = useServices();
  const navigation = useAppNavigation();
  const route = useRoute();
  const { spend } = useScanAllowance();
  const sent = useScan(draft.sentAs).data;
  const isPushed = route.name === 'ScanCapture';
  const allowLeaving = useDiscardGuard(isPushed && draft.pages.length > 0 && !draft.sentAs);

  // Sending the same thing again after a lost reply must not spend a second scan.
  const unanswered = useRef<{ content: string; requestId: string }>(null);
  const sending = useSendDraft(draft, async (request) => {
    if (options.caseId) await sync.flush(options.caseId);
    const title = draft.attachment?.name.slice(0, LIMITS.titleCharacters).trim();
    const content = JSON.stringify([request.source, options]);
    if (unanswered.current?.content !== content) {
      unanswered.current = { content, requestId: ids.uuid() };
    }
    const { requestId } = unanswered.current;
    const { id } = await api.scans.start({ ...request, fields: { ...options, title, requestId } });
    unanswered.current = null;
    draft.markSent(id);
    if (navigation.isFocused()) navigation.navigate('ScanResult', { scanId: id });
    else showToast('Sent. The review will be under Past scans.');
  });

  const finish = useEffectEvent(() => {
    draft.clear();
    // Pages sent before a restart are only cleared, since the user has just opened this screen.
    if (!isPushed || sending.uploadedShare === null) return;
    allowLeaving();
    navigation.dispatch(dropRoutes(({ key }) => key === route.key));
  });
  const canBeCompleted = sent && hasGaps(sent) && draft.pages.length > 0;
  const isFinished = (sent?.status === 'done' && !canBeCompleted) || Boolean(sent?.paper);
  useEffect(() => {
    if (isFinished) finish();
  }, [isFinished]);

  return {
    sending,
    /** The scan of exactly these pages, which sending them again would only repeat. */
    existingScan: sent?.status === 'failed' ? undefined : sent,
    analyze: (reader: Reader) => spend((callbacks) => sending.send(reader, callbacks)),
  };
};

export type Analysis = ReturnType<typeof useAnalysis>;
