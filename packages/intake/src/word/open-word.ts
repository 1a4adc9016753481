import { AppError, LIMITS } from '@evenhand/api';
import JSZip from 'jszip';

const MAX_TEXT_BYTES = 10 * 1024 * 1024;
const MAX_PICTURE_BYTES = 2 * LIMITS.fileBytes;
/** Parsing takes about a kilobyte of memory for each. */
const MAX_TAGS = 300_000;
const MAX_PARTS = 2000;
const TEXT_PART = /\.(?:xml|rels)$/i;
const PICTURE_PART = /\.(?:png|jpe?g)$/i;
/** Twelve square inches, in Word's units. */
const LARGE_PICTURE_AREA = 12 * 914_400 ** 2;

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

const checkUnpackedSize = async (parts: JSZip.JSZipObject[], limit: number) => {
  let room = limit;
  for (const part of parts) room -= await unpackedSize(part, room);
};

/** Whether a picture is shown large enough to be a scanned page, or a good part of one. */
const hasLargePicture = (xml: string) =>
  [...xml.matchAll(/<wp:extent cx="(\d{1,10})" cy="(\d{1,10})"/g)].some(
    ([, width, height]) => Number(width) * Number(height) > LARGE_PICTURE_AREA,
  );

/** Opens a Word file within limits. Fonts, attachments and small pictures are never unpacked. */
export const openWord = async (file: Uint8Array) => {
  const archive = await JSZip.loadAsync(file);
  const [bodyPart] = archive.file(/^word\/document\d?\.xml$/);
  if (!bodyPart) throw new AppError('unsupported_format');
  if (Object.keys(archive.files).length > MAX_PARTS) throw tooLarge();
  await checkUnpackedSize(archive.file(TEXT_PART), MAX_TEXT_BYTES);

  const xml = await Promise.all(archive.file(TEXT_PART).map((part) => part.async('string')));
  if (xml.join('').split('<', MAX_TAGS).length === MAX_TAGS) throw tooLarge();

  const body = await bodyPart.async('string');
  if (body.includes('<w:altChunk')) {
    throw new AppError(
      'unsupported_format',
      'This Word file has another document inside it. Use PDF, Word or photos: open it and save it again as .docx or PDF.',
    );
  }
  const pictures = hasLargePicture(body) ? archive.file(PICTURE_PART) : [];
  await checkUnpackedSize(pictures, MAX_PICTURE_BYTES);
  archive
    .filter((name, part) => !part.dir && !TEXT_PART.test(name) && !pictures.includes(part))
    .forEach((part) => archive.remove(part.name));

  const properties = await archive.file('docProps/app.xml')?.async('string');
  const pageCount = Number(properties?.match(/<Pages>(\d{1,9})</)?.[1]) || 1;
  return { archive, bodyPath: bodyPart.name, body, pageCount };
};
