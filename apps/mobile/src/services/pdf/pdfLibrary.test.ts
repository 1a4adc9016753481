import { devicePdfShelf } from '../device/devicePdfShelf';
import { createPdfLibrary } from './pdfLibrary';

const letter = { id: 'letter', pdfRef: 'ana/case/1.pdf' };
const answer = { id: 'answer', pdfRef: 'ana/case/2.pdf' };
const bytesOf = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0));
const offline = () => Promise.reject(new Error('Offline'));

const start = (fetchPdf = async (id) => bytesOf(id), shelf = devicePdfShelf) => {
  const sharing = { forgetFiles: jest.fn() };
  return { sharing, ...createPdfLibrary({ shelf, sharing, fetchPdf }) };
};

afterEach(() => start().keepOnly([]));

test('a PDF that was listed but never opened is there after a restart with no network', async () => {
  await start().keepOnly([letter, answer]);
  expect(await start(offline).read(answer)).toEqual(bytesOf('answer'));
});

test('each PDF is fetched once, and one that failed is fetched the next time', async () => {
  const fetchPdf = jest.fn(async (id) => bytesOf(id)).mockImplementationOnce(offline);
  const pdfs = start(fetchPdf);
  await pdfs.keepOnly([letter, answer]);
  await Promise.all([pdfs.keepOnly([letter, answer]), pdfs.read(letter)]);
  expect(fetchPdf.mock.calls.flat()).toEqual(['letter', 'answer', 'letter']);
});

test('a regenerated or deleted document takes its old PDF and shared copies with it', async () => {
  const pdfs = start();
  await pdfs.keepOnly([letter, answer]);
  expect(pdfs.sharing.forgetFiles).not.toHaveBeenCalled();

  await pdfs.keepOnly([{ ...letter, pdfRef: 'ana/case/3.pdf' }]);
  expect(await devicePdfShelf.list()).toEqual(['ana_case_3.pdf']);
  expect(pdfs.sharing.forgetFiles).toHaveBeenCalled();
});

test('a PDF that arrives after sign-out is not kept', async () => {
  const pdfs = start(async (id) => {
    await pdfs.keepOnly([]);
    return bytesOf(id);
  });
  await pdfs.keepOnly([letter]);
  expect(await devicePdfShelf.list()).toEqual([]);
});

test('a full phone can still show a PDF', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const pdfs = start(undefined, {
    ...devicePdfShelf,
    write: () => Promise.reject(new Error('Full')),
  });
  await pdfs.keepOnly([letter]);
  expect(await pdfs.read(letter)).toEqual(bytesOf('letter'));
  expect(warn).toHaveBeenCalled();
});
