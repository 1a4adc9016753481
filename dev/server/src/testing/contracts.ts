import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

export const fixture = (name: string) =>
  readFileSync(createRequire(import.meta.url).resolve(`@evenhand/intake/fixtures/${name}`));

export const RENEWAL =
  'This Agreement will automatically renew for successive twelve-month terms unless you send written notice at least sixty days before the current term ends.';

export const ARBITRATION =
  'Every dispute shall be resolved only by final and binding arbitration, and you give up the right to go to court.';

export const contractOf = (...clauses: string[]) =>
  [
    'MEMBERSHIP AGREEMENT',
    'This Agreement is between Quillbrook Club LLC (the "Club") and the person who signs below ("Member" or "you").',
    ...clauses.map((clause, index) => `${index + 1}. ${clause}`),
  ].join('\n\n');

export const SHORT_CONTRACT = contractOf(RENEWAL, ARBITRATION);

export const formOf = (files: Uint8Array[], fields: Record<string, string> = {}) => {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  for (const bytes of files) form.append('files', new Blob([bytes]), '../José (1).pdf');
  return form;
};
