import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PDFDocument } from '@cantoo/pdf-lib';
import { scanSchema } from '@evenhand/api';
import {
  expect,
  type APIRequestContext,
  type FileChooser,
  type Locator,
  type Page,
} from '@playwright/test';

export const contractFile = (name: string) =>
  join(import.meta.dirname, '../../packages/intake/fixtures', name);

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const pick = async (
  page: Page,
  source: 'Photos' | 'PDF' | 'Word',
  files: Parameters<FileChooser['setFiles']>[0],
) => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, new RegExp(`^${source}`)).click();
  await (await chooser).setFiles(files);
};

export const blankPhoto = (name: string, width: number) => ({
  name,
  mimeType: 'image/svg+xml',
  buffer: Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="400"><rect width="100%" height="100%" fill="#ddd"/></svg>`,
  ),
});

export const pdfOf = async (name: string, text: string) => {
  const pdf = await PDFDocument.create();
  pdf
    .addPage([612, 1600])
    .drawText(text, { x: 50, y: 1550, size: 10, lineHeight: 13, maxWidth: 510 });
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save()) };
};

export const paperFile = async (name: string) => {
  const path = join(import.meta.dirname, '../../packages/law/fixtures/papers', `${name}.txt`);
  return pdfOf('papers.pdf', await readFile(path, 'utf8'));
};

/** Sends text for review, and waits until the review has ended. */
export const review = async (api: APIRequestContext, title: string, pages: string[]) => {
  const started = await api.post('/scans', { data: { title, pages } });
  const { id } = scanSchema.pick({ id: true }).parse(await started.json());
  const read = async () => scanSchema.parse(await (await api.get(`/scans/${id}`)).json());
  await expect.poll(async () => (await read()).status).toMatch(/done|failed/);
  return read();
};

export const LEASE = {
  opening:
    'RESIDENTIAL LEASE\n\nThis Lease is between Birch Row Homes LLC ("Landlord") and Ana Reyes ("Tenant").\n\nTerm. The term of this Lease is twelve (12) months.\n\nRent. Tenant shall pay rent of $1,200 per month. Landlord will keep the home in good repair.',
  renewal:
    'Renewal. This Lease will automatically renew for another twelve (12) months unless Tenant gives written notice by certified mail at least ninety (90) days before the term ends.',
  entry:
    'Entry. Landlord may enter the home at any time, for any reason, without notice to Tenant.',
  lateFee:
    'Late Fee. If rent is late, Tenant shall pay a late fee of $200, plus $20 for each day until it is paid.',
  smallLateFee:
    'Late Fee. If rent is more than five days late, Tenant shall pay a late fee of $90.',
  arbitration:
    'Disputes. Any dispute under this Lease shall be decided only by final and binding arbitration.',
  guarantee:
    'Guaranty. The undersigned personally and unconditionally guarantees payment of all amounts owed under this Lease.',
};

export const leaseWith = (...clauses: (keyof typeof LEASE)[]) =>
  [LEASE.opening, ...clauses.map((clause) => LEASE[clause])].join('\n\n');
