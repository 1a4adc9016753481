import { AppError } from '@evenhand/api';
import type { QueryClient } from '@tanstack/react-query';
import type { StateStorage } from 'zustand/middleware';
import { isTransient } from '../../utils/errors';
import { takeTurns } from '../../utils/takeTurns';
import type { RecordsApi } from '../api/recordsApi';
import type { Ids } from '../services';
import { createOutbox, type Refusal } from './outbox';
import {
  applyEdit,
  goesWith,
  NO_RECORDS,
  RECORD_SCHEMAS,
  withEdits,
  type Draft,
  type Edit,
  type Kind,
  type RecordOf,
  type Records,
} from './records';

export const RECORDS_KEY = ['records'];

type SyncOptions = {
  api: RecordsApi;
  queryClient: QueryClient;
  storage: StateStorage;
  ids: Ids;
  now?: () => number;
};

/** What the server now holds for the record, if it told us, and why it refused, if it did. */
type Outcome = { confirmed?: Edit; refusal?: Refusal };

const isRefusal = (error: unknown): error is AppError =>
  error instanceof AppError &&
  !isTransient(error) &&
  !['no_session', 'too_often'].includes(error.code);

export const createSync = ({ api, queryClient, storage, ids, now = Date.now }: SyncOptions) => {
  const outbox = createOutbox(storage);
  // Sending and listing take turns, so that a slow list never undoes an edit sent after it.
  const inTurn = takeTurns();
  void inTurn(async () => {
    await outbox.persist.rehydrate();
    outbox.setState({ isRestored: true });
  });

  const lastKnown = () => queryClient.getQueryData<Records>(RECORDS_KEY) ?? NO_RECORDS;
  const read = () => withEdits(lastKnown(), outbox.getState().queue);
  const find = <K extends Kind>(kind: K, id?: string): RecordOf[K] | undefined =>
    read()[kind].find((record) => record.id === id);

  const send = async (edit: Edit): Promise<Outcome> => {
    const { action, kind, record } = edit;
    try {
      if (action === 'save')
        return { confirmed: { ...edit, record: await api.save(kind, record) } };
      await api.remove(kind, record.id);
      return { confirmed: edit };
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (error.code !== 'not_found') return { refusal: { ...edit, reason: error.message } };
      if (action === 'remove') return { confirmed: edit };
      return {
        confirmed: { ...edit, action: 'remove' },
        refusal: { ...edit, reason: 'It was deleted on another phone.' },
      };
    }
  };

  const settle = (edit: Edit, { confirmed, refusal }: Outcome) => {
    const { queue, refusals } = outbox.getState();
    // A sign-out or a deletion can drop an edit while it is on its way.
    if (!queue.some(({ id }) => id === edit.id)) return;
    if (confirmed) queryClient.setQueryData(RECORDS_KEY, applyEdit(lastKnown(), confirmed));
    outbox.setState({
      queue: queue.filter(({ id }) => id !== edit.id),
      refusals: refusal
        ? [...refusals.filter(({ record }) => record.id !== edit.record.id), refusal]
        : refusals,
    });
  };

  let comingFlush: Promise<void> | undefined;
  const oldestEdit = () => outbox.getState().queue[0];
  const flush = () =>
    (comingFlush ??= inTurn(async () => {
      comingFlush = undefined;
      for (let edit = oldestEdit(); edit; edit = oldestEdit()) settle(edit, await send(edit));
    }));

  // An edit that cannot be sent yet stays in the queue, which the screens show.
  const tryFlush = () => Promise.allSettled([flush()]);

  const enqueue = (edit: Omit<Edit, 'id'>, earlier = outbox.getState().queue) => {
    outbox.setState({ queue: [...earlier, { id: ids.nanoid(), ...edit }] });
    void tryFlush();
  };

  return {
    outbox,
    read,
    /** Resolves once the server has answered every edit made so far. Rejects if it cannot be reached. */
    flush,

    /** Sends what it can, then lists the server's records. */
    refresh: async () => {
      await tryFlush();
      return inTurn(api.listAll);
    },

    save: <K extends Kind>(kind: K, draft: Draft<K>): RecordOf[K] => {
      const before = find(kind, draft.id);
      // A slow clock must not make an edit lose to the version that it changes.
      const at = Math.max(now(), before ? Date.parse(before.updatedAt) + 1 : 0);
      const updatedAt = new Date(at).toISOString();
      const id = draft.id ?? ids.uuid();
      const record = RECORD_SCHEMAS[kind].parse({
        createdAt: updatedAt,
        ...before,
        ...draft,
        id,
        updatedAt,
      });
      enqueue({ action: 'save', kind, record });
      return record;
    },

    remove: (kind: Kind, id: string) => {
      const record = find(kind, id);
      const stillNeeded = outbox.getState().queue.filter((edit) => !goesWith(edit.record, id));
      if (record) enqueue({ action: 'remove', kind, record }, stillNeeded);
    },

    dismissRefusals: () => outbox.setState({ refusals: [] }),

    clear: () => outbox.setState({ queue: [], refusals: [] }),
  };
};

export type Sync = ReturnType<typeof createSync>;
