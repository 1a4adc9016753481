import { readPaper } from '@evenhand/law';
import { inspectSource, type Source } from '../../review/inspect-source';
import type { Services } from '../../services';

const PAPER_READS = { name: 'papers', tries: 200, seconds: 3_600 };

// The summons and the start of the complaint hold every field, and the caller is waiting.
const FIRST_PAGES = 6;

export const identifyPaper = async (
  { intake, rateLimits }: Services,
  userId: string,
  source: Source,
) => {
  await rateLimits.spend(PAPER_READS, userId);
  await inspectSource(intake, source);
  if ('pages' in source) return readPaper(source.pages);
  return readPaper(await intake.read(source.files, { firstPages: FIRST_PAGES }));
};
