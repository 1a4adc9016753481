import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { AppError, CATEGORY_LABELS, type Flag, LIMITS, type StateCode } from '@evenhand/api';
import type { Services } from '../services';
import { inspectSource, type Source } from './inspect-source';
import { failedOutcome, type Outcome } from './outcome';

const loadSource = async (file: string): Promise<Source> => {
  // npm runs scripts from the project's root, and records where it was called from.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  const entry = await stat(path).catch(() => null);
  if (!entry?.isFile()) throw new AppError('not_found', 'There is no such file.');
  if (entry.size > LIMITS.fileBytes) throw new AppError('file_too_large');
  if (!/\.txt$/i.test(file)) return { files: [await readFile(path)] };
  return { pages: (await readFile(path, 'utf8')).trimEnd().split('\f') };
};

/** One file through the same steps as a scan, with no database. A refusal is a failed result. */
export const reviewFile = async (
  { intake, reviewer }: Pick<Services, 'intake' | 'reviewer'>,
  file: string,
  state: StateCode | null,
) => {
  let pageCount = 0;
  let outcome: Outcome;
  try {
    const source = await loadSource(file);
    ({ pageCount } = await inspectSource(intake, source));
    const pages = 'pages' in source ? source.pages : await intake.read(source.files);
    outcome = await reviewer.review({ pages, state });
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    outcome = failedOutcome(error);
  }
  const { report, contract, ...summary } = outcome;
  return { file, ...summary, pageCount, ...report };
};

const describeFlag = (flag: Flag) =>
  [
    `${CATEGORY_LABELS[flag.category]}: ${flag.title} (severity ${flag.severity})`,
    `"${flag.quote}"`,
    flag.explanation,
    `Ask: ${flag.suggestedAsk}`,
    ...(flag.stateNote ? [`${flag.stateNote.text} (${flag.stateNote.citation})`] : []),
  ].join('\n  ');

export const describeFileReview = (result: Awaited<ReturnType<typeof reviewFile>>) => {
  const { file, riskScore, riskBand, severeCount, pageCount, unreadPages, flags } = result;
  if (result.status === 'failed') return `${file}: ${result.errorMessage}\n`;
  return [
    `${file}: risk ${riskScore} of 100 (${riskBand}), ${severeCount} severe, ${pageCount - unreadPages.length} of ${pageCount} pages read`,
    ...(flags.length > 0 ? flags.map(describeFlag) : ['No flagged clauses']),
    'This is legal information, not legal advice.\n',
  ].join('\n\n');
};
