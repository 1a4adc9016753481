import { AppError, LIMITS, type Scan } from '@evenhand/api';
import type { Intake } from '@evenhand/intake';

/** Text that the phone recognized from photos, or files for the server to read. */
export type Source = { pages: string[] } | { files: Uint8Array[] };

/** The quick check that refuses a source before anything is stored or spent. */
export const inspectSource = async (
  intake: Intake,
  source: Source,
): Promise<Pick<Scan, 'sourceType' | 'pageCount'>> => {
  if ('files' in source) return intake.inspect(source.files);
  const { pages } = source;
  if (pages.length > LIMITS.scanPages) throw new AppError('too_many_pages');
  if (pages.join('').length > LIMITS.scanCharacters) throw new AppError('too_much_text');
  return { sourceType: 'photos', pageCount: pages.length };
};
