import { randomUUID } from 'node:crypto';
import type { DocumentRequest } from '@evenhand/api';
import { expect, type APIRequestContext, type Page } from '@playwright/test';
import { choose, press } from './cases';

type Order = Pick<DocumentRequest, 'caseId' | 'templateCode'> & Partial<DocumentRequest>;

export const buyCredit = (api: APIRequestContext) =>
  api.post('/dev/purchases', { data: { productId: 'document' } });

/** Makes a document from its template's example answers, as another phone would. */
export const seedDocument = async (api: APIRequestContext, order: Order) => {
  const example: object = await (await api.get(`/dev/examples/${order.templateCode}`)).json();
  const id = randomUUID();
  await api.post('/documents', {
    data: { id, ...order, answers: { ...example, ...order.answers } },
  });
  return id;
};

export const openDocuments = async (page: Page) => {
  await press(page, /^Card suit/);
  await page.getByRole('tab', { name: 'Documents' }).click();
};

export const startDocument = async (page: Page, template: RegExp) => {
  await openDocuments(page);
  await press(page, 'Add document');
  await choose(page, template);
  await press(page, 'Next');
};

export const fillAddress = async (page: Page, label: string) => {
  await page.getByLabel(label).fill('418 Alder Street');
  await page.getByLabel('City').fill('Houston');
  await press(page, /^State,/);
  await choose(page, 'Texas');
  await page.getByLabel('ZIP code').fill('77002');
};

export const pdfOn = (page: Page) => page.frameLocator('iframe').getByRole('main');

// The DOM's own types clash with those of the server, which these tests also import.
type Canvas = {
  width: number;
  height: number;
  getContext: (kind: '2d') => { getImageData: (...area: number[]) => { data: Uint8ClampedArray } };
};

const darkPixelsIn = (canvas: Canvas) => {
  const pixels = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height).data;
  return pixels.filter((red, at) => at % 4 === 0 && red < 128 && pixels[at + 3] === 255).length;
};

export const expectInkOnPage = async (page: Page, number: number) => {
  const sheet = pdfOn(page)
    .getByRole('figure')
    .nth(number - 1);
  await sheet.scrollIntoViewIfNeeded();
  await expect.poll(() => sheet.locator('canvas').evaluate(darkPixelsIn)).toBeGreaterThan(1000);
};

/** For `expect.poll`. */
export const pdfsKeptOn = (page: Page) => () =>
  page.evaluate<number>(
    "caches.open('evenhand.pdfs').then(async (pdfs) => (await pdfs.keys()).length)",
  );
