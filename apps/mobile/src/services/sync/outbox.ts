import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { Edit } from './records';

export type Refusal = Edit & { reason: string };

type OutboxState = {
  /** Oldest first. */
  queue: Edit[];
  /** Kept until the user has seen them. */
  refusals: Refusal[];
  isRestored: boolean;
};

export const createOutbox = (storage: StateStorage) =>
  createStore<OutboxState>()(
    persist((): OutboxState => ({ queue: [], refusals: [], isRestored: false }), {
      name: 'evenhand.outbox',
      storage: createJSONStorage(() => storage),
      partialize: ({ queue, refusals }) => ({ queue, refusals }),
      skipHydration: true,
    }),
  );
