import { AppError, LIMITS } from '@evenhand/api';

export const checkPageCount = (pageCount: number) => {
  if (pageCount > LIMITS.scanPages) throw new AppError('too_many_pages');
};

export const checkSizes = (files: Uint8Array[]) => {
  if (files.length === 0) throw new AppError('invalid_input', 'Add at least one file.');
  checkPageCount(files.length);
  for (const { length } of files) {
    if (length === 0) throw new AppError('file_empty');
    if (length > LIMITS.fileBytes) throw new AppError('file_too_large');
  }
};

/** For `catch` on a decoder, whose own errors mean nothing to the user. */
export const refuseAsDamaged = (cause: unknown): never => {
  throw cause instanceof AppError ? cause : new AppError('file_damaged', undefined, { cause });
};

/** Stops work early on text that is past the limit however much spacing it will lose. */
export const checkRawLength = (characters: number) => {
  if (characters > LIMITS.scanCharacters * 2) throw new AppError('too_much_text');
};
