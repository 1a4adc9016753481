import { type ChatMessage, type ChatRequest } from '@evenhand/api';
import { useInfiniteQuery, useMutation, type InfiniteData } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import { pagedQuery } from '../../services/pagedQuery';
import { useServices } from '../../services/useServices';
import { showErrorToast } from '../../stores/toastStore';
import { useRefetchOnFocus } from '../../utils/useRefetchOnFocus';

const threadKey = (caseId?: string) => ['chat', caseId ?? 'general'];

/** A case's messages, or the general thread's, newest first. */
export const useThread = (caseId?: string) => {
  const { api } = useServices();
  const thread = useInfiniteQuery(
    pagedQuery(threadKey(caseId), (before) => api.chat.list({ caseId, before })),
  );
  useRefetchOnFocus(thread);
  return thread;
};

export const useAsk = (caseId?: string) => {
  const { api, ids, sync, queryClient } = useServices();
  const queryKey = threadKey(caseId);

  return useMutation({
    mutationFn: async (request: Omit<ChatRequest, 'caseId'>) => {
      if (caseId) await sync.flush(caseId);
      return api.chat.ask({ ...request, caseId });
    },
    onSuccess: async (answer, { message }) => {
      AccessibilityInfo.announceForAccessibility(answer.content);
      await queryClient.cancelQueries({ queryKey });
      const held = queryClient.getQueryData<InfiniteData<ChatMessage[]>>(queryKey);
      if (!held) return queryClient.invalidateQueries({ queryKey });

      const [newest = [], ...older] = held.pages;
      if (newest.some(({ id }) => id === answer.id)) return;
      const question = { ...answer, id: ids.uuid(), role: 'user', content: message, links: [] };
      queryClient.setQueryData(queryKey, {
        ...held,
        pages: [[answer, question, ...newest], ...older],
      });
    },
  });
};

export const useClearThread = (caseId?: string) => {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: () => api.chat.clear(caseId),
    onSuccess: () => queryClient.resetQueries({ queryKey: threadKey(caseId) }),
    onError: showErrorToast,
  });
};
