import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import type { Vault } from './vault';

/** A file's key is `<user ID>/<scan or case ID>/<name>`, so deleting an owner is deleting a folder. */
export interface FileStore {
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Buffer>;
  /** The bytes of all the files under it. */
  sizeOf(folder: string): Promise<number>;
  remove(key: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
}

export const createEncryptedFileStore = (location: string, vault: Vault): FileStore => {
  const disk = new Disk(new FSDriver({ location, visibility: 'private' }));
  return {
    put: (key, bytes) => disk.put(key, vault.encrypt(bytes)),
    get: async (key) => vault.decrypt(await disk.getBytes(key)),
    sizeOf: async (folder) => {
      let bytes = 0;
      for (const entry of (await disk.listAll(folder, { recursive: true })).objects)
        if (entry.isFile) bytes += (await entry.getMetaData()).contentLength;
      return bytes;
    },
    remove: (key) => disk.delete(key),
    removeFolder: (folder) => disk.deleteAll(folder),
  };
};
