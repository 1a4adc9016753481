import { AppError, type Scan } from '@evenhand/api';
import { fileTypeFromBuffer } from 'file-type';

type FileKind = Scan['sourceType'];

const KINDS: Record<string, FileKind> = {
  pdf: 'pdf',
  docx: 'docx',
  docm: 'docx',
  dotx: 'docx',
  // A Word file that is cut off or oddly packed looks like any archive until it is opened.
  zip: 'docx',
  jpg: 'photos',
  png: 'photos',
  webp: 'photos',
  avif: 'photos',
  heic: 'photos',
};

/** PDF readers accept stray bytes before the header, and some download scripts add them. */
const PDF_HEADER_WINDOW = 1024;

export const detectFileKind = async (file: Uint8Array): Promise<FileKind> => {
  const extension = (await fileTypeFromBuffer(file))?.ext ?? '';
  const kind = KINDS[extension];
  if (kind) return kind;
  if (Buffer.from(file.subarray(0, PDF_HEADER_WINDOW)).includes('%PDF-')) return 'pdf';
  if (extension === 'cfb') {
    throw new AppError(
      'unsupported_format',
      'This is an old or password-protected Office file. Use PDF, Word or photos: save it as .docx or PDF with no password.',
    );
  }
  throw new AppError('unsupported_format');
};
