import { AppError, LIMITS } from '@evenhand/api';

interface TidyPages {
  pages: string[];
  unreadPages: number[];
  duplicatePages: number[];
  missingPages: number[];
}

export const tidyPages = (rawPages: string[]): TidyPages => {
  const pages = rawPages.map((page) => page.normalize('NFKC').replaceAll('\0', '').trim());
  if (pages.join('').length > LIMITS.scanCharacters) throw new AppError('too_much_text');
  if (!pages.some(Boolean)) throw new AppError('unreadable');
  const unreadPages = pages.flatMap((page, index) => (page ? [] : [index]));
  return { pages, unreadPages, duplicatePages: [], missingPages: [] };
};
