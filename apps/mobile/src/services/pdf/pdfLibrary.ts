import type { GeneratedDocument } from '@evenhand/api';
import { takeTurns } from '../../utils/takeTurns';
import type { Bytes, FileShelf, Sharing } from '../services';

type Listed = Pick<GeneratedDocument, 'id' | 'pdfRef'>;

type LibraryOptions = {
  shelf: FileShelf;
  sharing: Sharing;
  fetchPdf: (documentId: string) => Promise<Bytes>;
};

const nameOf = ({ pdfRef }: Listed) => pdfRef.replace(/[^\w.-]/g, '_');

/** The documents' PDFs, kept on the phone so that they open with no network. */
export const createPdfLibrary = ({ shelf, sharing, fetchPdf }: LibraryOptions) => {
  const inTurn = takeTurns();
  const inBackground = takeTurns();
  const downloads = new Map<string, Promise<Bytes>>();
  let wanted = new Set<string>();

  const fetchAndKeep = async (document: Listed) => {
    const name = nameOf(document);
    const bytes = await fetchPdf(document.id);
    // It may have been deleted meanwhile. On a full phone it can still be shown.
    await inTurn(async () => wanted.has(name) && shelf.write(name, bytes)).catch((error) =>
      console.warn('A PDF was not kept for offline reading', error),
    );
    return bytes;
  };

  const download = (document: Listed) => {
    const { pdfRef } = document;
    const bytes =
      downloads.get(pdfRef) ?? fetchAndKeep(document).finally(() => downloads.delete(pdfRef));
    downloads.set(pdfRef, bytes);
    return bytes;
  };

  const read = async (document: Listed) =>
    (await shelf.read(nameOf(document))) ?? download(document);

  const fetchLater = (document: Listed) =>
    inBackground(async () => {
      if (wanted.has(nameOf(document))) await read(document);
    });

  const removeUnwanted = async () => {
    const held = await shelf.list();
    const unwanted = held.filter((name) => !wanted.has(name));
    await Promise.all(unwanted.map((name) => shelf.remove(name)));
    if (unwanted.length > 0) sharing.forgetFiles();
    return held;
  };

  return {
    read,

    /** Removes every other PDF and fetches the missing ones. Any that fail wait for the next call. */
    keepOnly: async (documents: Listed[]) => {
      wanted = new Set(documents.map(nameOf));
      const held = await inTurn(removeUnwanted);
      const missing = documents.filter((document) => !held.includes(nameOf(document)));
      await Promise.allSettled(missing.map(fetchLater));
    },
  };
};

export type PdfLibrary = ReturnType<typeof createPdfLibrary>;
