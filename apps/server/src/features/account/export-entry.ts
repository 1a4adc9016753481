/** One file of the account's export. Its path is made of IDs, never of users' text. */
export interface ExportEntry {
  path: string;
  read: () => Promise<Buffer>;
}

export const jsonEntry = (path: string, load: () => Promise<unknown>): ExportEntry => ({
  path,
  read: async () => Buffer.from(JSON.stringify(await load(), null, 2)),
});
