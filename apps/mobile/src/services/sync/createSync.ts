import { AppError } from '@evenhand/api';
import type { StateStorage } from 'zustand/middleware';
import { hasErrorCode, isTransient } from '../../utils/errors';
import { takeTurns } from '../../utils/takeTurns';
import type { RecordsApi } from '../api/recordsApi';
import type { Ids } from '../services';
import {
  applyEdit,
  goesWith,
  NO_RECORDS,
  RECORD_SCHEMAS,
  withEdits,
  type Change,
  type Draft,
  type Edit,
  type Kind,
  type Mark,
  type RecordOf,
} from './records';
import { createRecordStore, EMPTY_STORE, type Refusal } from './recordStore';

type SyncOptions = { api: RecordsApi; storage: StateStorage; ids: Ids; now?: () => number };

/** What the server now holds for the record, if it told us, and why it refused, if it did. */
type Outcome = { confirmed?: Edit; refusal?: Refusal };

const isRefusal = (error: unknown): error is AppError =>
  error instanceof AppError &&
  !isTransient(error) &&
  !['no_session', 'account_deleted', 'too_often'].includes(error.code);

const send = async (api: RecordsApi, edit: Edit): Promise<Outcome> => {
  try {
    if (edit.action === 'save')
      return { confirmed: { ...edit, record: await api.save(edit.kind, edit.record) } };
    await (edit.action === 'mark' ? api.mark(edit.record) : api.remove(edit.kind, edit.record.id));
    return { confirmed: edit };
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (error.code !== 'not_found') return { refusal: { ...edit, reason: error.message } };
    if (edit.action === 'remove') return { confirmed: edit };
    return {
      confirmed: edit.action === 'mark' ? edit : { ...edit, action: 'remove' },
      refusal: { ...edit, reason: 'It was deleted on another phone.' },
    };
  }
};

export const createSync = ({ api, storage, ids, now = Date.now }: SyncOptions) => {
  const store = createRecordStore(storage);
  // Sending and listing take turns, so that a slow list never undoes an edit sent after it.
  const inTurn = takeTurns();
  void inTurn(async () => store.persist.rehydrate());
  let comingRound: Promise<Edit[]> | undefined;
  let timesCleared = 0;

  const read = () => withEdits(store.getState().known ?? NO_RECORDS, store.getState().queue);
  const find = <K extends Kind>(kind: K, id?: string): RecordOf[K] | undefined =>
    read()[kind].find((record) => record.id === id);

  const settle = (edit: Edit, { confirmed, refusal }: Outcome) => {
    const { known, queue, refusals } = store.getState();
    // A sign-out or a deletion can drop an edit while it is on its way.
    const place = queue.findIndex(({ id }) => id === edit.id);
    if (place < 0) return;
    // An edit holds its whole record, so it replaces any earlier one that is still stuck.
    const isReplaced = ({ record }: Edit, index: number) =>
      confirmed && index < place && record.id === edit.record.id;
    store.setState({
      known: known && confirmed ? applyEdit(known, confirmed) : known,
      queue: queue.filter((other, index) => index !== place && !isReplaced(other, index)),
      refusals: refusal
        ? [...refusals.filter(({ record }) => record.id !== edit.record.id), refusal]
        : refusals,
    });
  };

  const hasCase = (id: string) => store.getState().known?.cases.some((one) => one.id === id);

  /** Goes past the edits that the server fails on, which stay for the next try, and returns them. */
  const sendQueue = async () => {
    const stuck: Edit[] = [];
    // Sent ahead of its new case, a deadline would be refused as that of a deleted one.
    const mustWait = ({ id, record }: Edit) =>
      stuck.some(
        (other) =>
          other.id === id ||
          ('caseId' in record && record.caseId === other.record.id && !hasCase(record.caseId)),
      );
    const next = () => store.getState().queue.find((edit) => !mustWait(edit));

    for (let edit = next(); edit; edit = next()) {
      try {
        settle(edit, await send(api, edit));
      } catch (error) {
        if (!hasErrorCode(error, 'internal')) throw error;
        stuck.push(edit);
      }
    }
    return store.getState().queue;
  };

  const flush = async (caseId?: string) => {
    const unsent = await (comingRound ??= inTurn(() => {
      comingRound = undefined;
      return sendQueue();
    }));
    if (unsent.some(({ record }) => !caseId || goesWith(record, caseId)))
      throw new AppError('internal');
  };

  // An edit that cannot be sent yet stays in the queue, which the screens show.
  const tryFlush = () => Promise.allSettled([flush()]);

  const enqueue = (change: Change, earlier = store.getState().queue) => {
    store.setState({ queue: [...earlier, { id: ids.nanoid(), ...change }] });
    void tryFlush();
  };

  return {
    store,
    read,
    /** Sends the queue. Rejects if an edit is left unsent, of this case or, given none, of any. */
    flush,

    /** Sends the queue and lists the server's records. Rejects if either failed. */
    refresh: async () => {
      const [sending] = await tryFlush();
      await inTurn(async () => {
        const timesClearedBefore = timesCleared;
        const known = await api.listAll();
        if (timesCleared === timesClearedBefore) store.setState({ known });
      });
      if (sending.status === 'rejected') throw sending.reason;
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
      const stillNeeded = store.getState().queue.filter((edit) => !goesWith(edit.record, id));
      if (record) enqueue({ action: 'remove', kind, record }, stillNeeded);
    },

    mark: (record: Mark) => enqueue({ action: 'mark', record }),

    /** By document ID. */
    unsentMarks: () =>
      new Map(
        store
          .getState()
          .queue.filter((edit) => edit.action === 'mark')
          .map(({ record }) => [record.id, record.status]),
      ),

    dismissRefusals: () => store.setState({ refusals: [] }),

    clear: () => {
      timesCleared += 1;
      return store.setState(EMPTY_STORE);
    },
  };
};

export type Sync = ReturnType<typeof createSync>;

export type RecordWriter = Pick<Sync, 'read' | 'save' | 'remove'>;
