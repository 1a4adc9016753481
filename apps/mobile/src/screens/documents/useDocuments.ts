import type { GeneratedDocument } from '@evenhand/api';
import { useQuery, type QueryClient } from '@tanstack/react-query';
import { KEPT_OFFLINE } from '../../services/queryCache';
import { useServices } from '../../services/useServices';

const DOCUMENTS = { queryKey: ['documents'] };

/** The documents of every case, newest first. */
export const useDocuments = () => {
  const { api, sync } = useServices();
  return useQuery({
    ...DOCUMENTS,
    ...KEPT_OFFLINE,
    queryFn: async () => {
      // Otherwise the documents of a case just deleted would come back.
      await Promise.allSettled([sync.flush()]);
      const marks = sync.unsentMarks();
      return (await api.documents.list()).map((document) => ({
        ...document,
        status: marks.get(document.id) ?? document.status,
      }));
    },
  });
};

export const refreshDocuments = (queryClient: QueryClient) =>
  queryClient.invalidateQueries(DOCUMENTS);

/** Shows a change at once, and replaces any listing that began before it. */
const changeList = (
  queryClient: QueryClient,
  change: (documents: GeneratedDocument[]) => GeneratedDocument[],
) => {
  void queryClient.cancelQueries(DOCUMENTS);
  queryClient.setQueryData<GeneratedDocument[]>(DOCUMENTS.queryKey, (all) => all && change(all));
  void refreshDocuments(queryClient);
};

export const showDocument = (queryClient: QueryClient, document: GeneratedDocument) =>
  changeList(queryClient, (all) =>
    all.some(({ id }) => id === document.id)
      ? all.map((other) => (other.id === document.id ? document : other))
      : [document, ...all],
  );

export const dropDocuments = (
  queryClient: QueryClient,
  isGone: (document: GeneratedDocument) => boolean,
) => changeList(queryClient, (all) => all.filter((document) => !isGone(document)));
