import { randomUUID } from 'node:crypto';
import { createSync } from '../src/services/sync/createSync';

const offline = () => Promise.reject(new Error('Offline'));

/** An empty phone that can't reach the server, so every edit stays in its queue. */
export const startOfflineSync = async () => {
  const sync = createSync({
    api: { save: offline, remove: offline },
    storage: { getItem: () => null, setItem: () => undefined },
    ids: { uuid: randomUUID, nanoid: randomUUID },
  });
  await sync.flush();
  return sync;
};
