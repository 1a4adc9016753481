import { AppError } from '@evenhand/api';
import JSZip from 'jszip';

/** Several times what Word writes for the longest text that a scan may hold. */
const MAX_UNPACKED_BYTES = 16 * 1024 * 1024;
const MAX_PARTS = 2000;
const TEXT_PART = /\.(?:xml|rels)$/i;

const tooLarge = () =>
  new AppError(
    'file_too_large',
    'This Word file holds too much once unpacked. Save it as a PDF and send that.',
  );

/** Counts the bytes as they come, since an archive can misstate its sizes. */
const unpackedSize = (part: JSZip.JSZipObject, limit: number) =>
  new Promise<number>((resolve, reject) => {
    let size = 0;
    const stream = part.nodeStream();
    stream.on('error', reject).on('end', () => resolve(size));
    stream.on('data', (chunk: Buffer) => {
      size += chunk.length;
      if (size <= limit) return;
      stream.pause();
      reject(tooLarge());
    });
  });

/** Opens a Word file without its pictures, fonts and attachments, which are never unpacked. */
export const openWord = async (file: Uint8Array) => {
  const archive = await JSZip.loadAsync(file);
  const [body] = archive.file(/^word\/document\d?\.xml$/);
  if (!body) throw new AppError('unsupported_format');
  const parts = archive.filter((_, part) => !part.dir);
  if (parts.length > MAX_PARTS) throw tooLarge();

  let room = MAX_UNPACKED_BYTES;
  for (const part of parts) {
    if (TEXT_PART.test(part.name)) room -= await unpackedSize(part, room);
    else archive.remove(part.name);
  }
  const properties = await archive.file('docProps/app.xml')?.async('string');
  const pageCount = Number(properties?.match(/<Pages>(\d{1,9})</)?.[1]) || 1;
  return { archive, body, pageCount };
};
