import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { Edit, Records } from './records';

export type Refusal = Edit & { reason: string };

type RecordState = {
  /** What the server held when it last answered. Null until it has. */
  known: Records | null;
  /** Oldest first. */
  queue: Edit[];
  /** Kept until the user has seen them. */
  refusals: Refusal[];
};

export const EMPTY_STORE: RecordState = { known: null, queue: [], refusals: [] };

/** One stored value, so that an edit leaves the queue and joins the records in a single write. */
export const createRecordStore = (storage: StateStorage) =>
  createStore<RecordState>()(
    persist(() => EMPTY_STORE, {
      name: 'evenhand.records',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
