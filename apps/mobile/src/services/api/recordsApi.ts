import { documentSchema } from '@evenhand/api';
import { RECORD_SCHEMAS, type Kind, type Mark, type RecordOf, type Records } from '../sync/records';
import type { Http } from './http';

const PATHS = { cases: '/cases', deadlines: '/deadlines', prepEntries: '/prep-entries' };

export const createRecordsApi = (http: Http) => {
  const list = <K extends Kind>(kind: K) => http.get(PATHS[kind], RECORD_SCHEMAS[kind].array());

  return {
    listAll: async (): Promise<Records> => {
      const [cases, deadlines, prepEntries] = await Promise.all([
        list('cases'),
        list('deadlines'),
        list('prepEntries'),
      ]);
      return { cases, deadlines, prepEntries };
    },
    save: <K extends Kind>(kind: K, record: RecordOf[K]) =>
      http.put<RecordOf[K]>(`${PATHS[kind]}/${record.id}`, RECORD_SCHEMAS[kind], record),
    remove: (kind: Kind, id: string) => http.delete(`${PATHS[kind]}/${id}`),
    mark: ({ id, status }: Mark) => http.patch(`/documents/${id}`, documentSchema, { status }),
  };
};

export type RecordsApi = ReturnType<typeof createRecordsApi>;
