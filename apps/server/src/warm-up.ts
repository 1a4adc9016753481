import { type Paper, readPaper } from '@evenhand/law';
import JSZip from 'jszip';
import type { Services } from './services';

const CLAUSES = [
  'This Lease is between Sample Homes LLC (“Landlord”) and Sam Doe (“Tenant”). The term is twelve (12) months, and rent is $1,200 per month.',
  'This Lease renews automatically for another year unless Tenant gives 60 days’ written notice.',
  'Tenant shall pay a late fee of $75, and a fee of two months’ rent for ending this Lease early.',
  'Any dispute shall be decided only by binding arbitration, and Tenant waives a jury trial.',
  'Landlord may change these terms at any time, and is not liable for any loss or injury.',
];

const SUMMONS = `IN THE JUSTICE COURT OF HARRIS COUNTY, TEXAS
Sample Funding LLC, Plaintiff, v. Sam Doe, Defendant. Cause No. 26-CV-0001
CITATION. You have been sued for $1,200. You must file an answer, and appear on March 1, 2027.`;

/** Enough for both of the threads that share a long PDF. */
const PAGES = 16;

const wordFileOf = (texts: string[]) => {
  const body = texts.map((text) => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`).join('');
  const xml = `<w:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"><w:body>${body}</w:body></w:document>`;
  return new JSZip().file('word/document.xml', xml).generateAsync({ type: 'uint8array' });
};

/**
 * Works through a sample, so that no user waits for threads to start or patterns to compile.
 * Recognition is left out: it needs as much memory as all the rest, and phones do most of it.
 */
export const warmUp = async ({ printer, intake, reviewer }: Services) => {
  const blocks = [...CLAUSES, ...CLAUSES].map((text) => ({ type: 'paragraph' as const, text }));
  const papers = Array<Paper>(PAGES).fill({ footer: 'Sample', blocks });
  const word = await wordFileOf(CLAUSES);
  const onThreads = Promise.all([
    printer
      .print({ content: { title: 'Sample', format: { style: 'letter' }, papers }, draft: false })
      .then((pdf) => intake.read([pdf])),
    intake.read([word]),
    reviewer.warmUp([`${CLAUSES.join('\n\n')}\n\n`.repeat(PAGES)]),
  ]);
  readPaper([SUMMONS]);
  await onThreads;
};
