import { AppError, LIMITS } from '@evenhand/api';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, describe, expect, test, vi } from 'vitest';
import {
  CLAUSES,
  CONTRACT,
  fixture,
  imagePage,
  makePackedPdf,
  makePdf,
  makeScan,
  makeWord,
  makeZip,
  oneLine,
  paragraph,
  textPage,
} from '../testing/files';
import { createIntake } from './create-intake';
import { tidyPages } from './text/tidy-pages';

// A busy machine must not trip the time limit, which the pool's own test covers.
vi.spyOn(AbortSignal, 'timeout').mockImplementation(() => new AbortController().signal);

const intake = createIntake();
afterAll(() => intake.close());

const read = async (...files) => tidyPages(await intake.read(files));
const blankPages = (count) => makePdf(...Array(count).fill(() => undefined));
const firstHalf = (name) => fixture(name).subarray(0, fixture(name).length / 2);
const OLD_OFFICE_FILE = Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex');
const WRONG_FORMAT = 'Use PDF, Word or photos';

describe('inspect', () => {
  test.each([
    [['clean.pdf'], 'pdf', 3],
    [['clean.docx'], 'docx', 1],
    [['photo-1.jpg', 'photo-3.heic'], 'photos', 2],
    [['photo-1.jpg', 'owner-password.pdf'], 'pdf', 4],
  ])('counts the pages of %j', async (names, sourceType, pageCount) => {
    expect(await intake.inspect(names.map(fixture))).toEqual({ sourceType, pageCount });
  });

  test.each([
    ['a locked PDF', () => fixture('user-password.pdf'), 'file_locked', 'unlocked copy'],
    ['a cut-off PDF', () => firstHalf('clean.pdf'), 'file_damaged', 'Download it again'],
    ['a cut-off Word file', () => firstHalf('clean.docx'), 'file_damaged', 'Download it again'],
    ['a cut-off photo', () => firstHalf('photo-1.jpg'), 'file_damaged', 'Download it again'],
    ['an empty file', () => new Uint8Array(), 'file_empty', 'empty'],
    ['too many bytes', () => new Uint8Array(LIMITS.fileBytes + 1), 'file_too_large', '20 MB'],
    ['too many pages', () => blankPages(31), 'too_many_pages', '30 pages'],
    [
      'too many Word pages',
      () => makeWord('', { 'docProps/app.xml': '<Pages>31</Pages>' }),
      'too_many_pages',
      '30 pages',
    ],
    [
      'too many pixels',
      () =>
        sharp(Buffer.alloc(9000 ** 2), { raw: { width: 9000, height: 9000, channels: 1 } })
          .toColorspace('b-w')
          .png()
          .toBuffer(),
      'file_too_large',
      'megapixels',
    ],
    [
      'too much once unpacked',
      () => makeWord(' '.repeat(11_000_000)),
      'file_too_large',
      'unpacked',
    ],
    ['an old Word file', () => OLD_OFFICE_FILE, 'unsupported_format', WRONG_FORMAT],
    ['another archive', () => makeZip({ 'notes.txt': 'Rent' }), 'unsupported_format', WRONG_FORMAT],
    ['plain text', () => fixture('contract.txt'), 'unsupported_format', WRONG_FORMAT],
  ])('refuses %s', async (_, make, code, words) => {
    await expect(intake.inspect([await make()])).rejects.toMatchObject({
      code,
      message: expect.stringContaining(words),
    });
  });

  test('limits the pages of all the files together', async () => {
    const thirty = await blankPages(30);
    expect((await intake.inspect([thirty])).pageCount).toBe(30);
    await expect(intake.inspect([thirty, fixture('photo-1.jpg')])).rejects.toMatchObject({
      code: 'too_many_pages',
    });
  });
});

describe('read', () => {
  test.each(['clean.pdf', 'owner-password.pdf', 'clean.docx'])(
    'gives the words of %s and no others',
    async (name) => {
      const { pages, ...account } = await read(fixture(name));
      expect(oneLine(pages.join(' '))).toBe(oneLine(CONTRACT));
      expect(account).toEqual({ unreadPages: [], duplicatePages: [], missingPages: [] });
    },
  );

  test('reads JPEG and HEIC photos, and sees which pages are repeated and missing', async () => {
    const { pages, ...account } = await read(fixture('photo-3.heic'), fixture('photo-3.jpg'));
    expect(oneLine(pages[0])).toContain('you will be bound by the change and may not cancel');
    expect(account).toEqual({ unreadPages: [], duplicatePages: [1], missingPages: [1, 2] });
  });

  test('chooses page by page, keeps the order of mixed files, and reports progress', async () => {
    const scan = await makeScan(textPage(CLAUSES[4]));
    const blankScan = await makeScan(() => undefined);
    const files = [
      await makePdf(imagePage(scan), textPage(CLAUSES[1]), imagePage(blankScan)),
      blankScan,
      await makeWord(paragraph(CLAUSES[2])),
    ];
    const progress = [];
    const { pages, unreadPages } = tidyPages(
      await intake.read(files, { onProgress: (done) => progress.push(done) }),
    );
    expect(pages.map(oneLine)).toEqual([CLAUSES[4], CLAUSES[1], '', '', CLAUSES[2]]);
    expect(unreadPages).toEqual([3]);
    expect(progress).toEqual([2, 3, 4, 5]);
  });

  test('recognizes a page whose text layer is broken, and stops after the first pages', async () => {
    const pages = await intake.read([fixture('garbage-text-layer.pdf')], { firstPages: 1 });
    expect(pages.map(oneLine)).toEqual([expect.stringContaining('will automatically renew')]);
  });

  test('reads a clause that is a picture on a page of text', async () => {
    const picture = await sharp(await makeScan(textPage(CLAUSES[1])))
      .extract({ left: 0, top: 0, width: 1950, height: 650 })
      .toBuffer();
    const file = await makePdf(async (page, pdf) => {
      textPage(CLAUSES[4])(page);
      page.drawImage(await pdf.embedPng(picture), { y: 400, width: 600, height: 200 });
    });
    expect(oneLine((await read(file)).pages[0])).toBe(`${CLAUSES[4]} ${CLAUSES[1]}`);
  });

  test('reads a scanned page that is pasted into a Word file', async () => {
    const drawing = `<w:p><w:r><w:drawing><wp:inline><wp:extent cx="5900000" cy="7600000"/><a:graphic><a:graphicData>
      <pic:pic><pic:blipFill><a:blip r:embed="scan"/></pic:blipFill></pic:pic>
      </a:graphicData></a:graphic></wp:inline></w:drawing></w:r></w:p>`;
    const file = await makeWord(paragraph(CLAUSES[4]) + drawing, {
      'word/scan.png': await makeScan(textPage(CLAUSES[1])),
      'word/_rels/document.xml.rels': `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">
        <Relationship Id="scan" Type="image" Target="scan.png"/></Relationships>`,
    });
    expect(oneLine((await read(file)).pages[0])).toBe(`${CLAUSES[4]} ${CLAUSES[1]}`);
  });

  test('checks and reads a text PDF while recognition is busy', async () => {
    // Starting the PDF's thread can take longer than a photo does.
    await read(fixture('clean.pdf'));
    const photos = intake.read([fixture('photo-3.jpg')]).then(() => 'photos');
    const pdf = intake.read([fixture('clean.pdf')]).then(() => 'pdf');
    expect(await Promise.race([photos, pdf])).toBe('pdf');
    await photos;
  });

  test('refuses a PDF that unpacks to too much, and reads the next', async () => {
    const file = await makePackedPdf(Buffer.alloc(300_000_000, ' '));
    await expect(read(file)).rejects.toMatchObject({ code: 'file_too_large' });
    expect((await read(fixture('clean.pdf'))).pages).toHaveLength(3);
  });

  test('refuses a file that is cut off anywhere', async () => {
    const cut = fc.tuple(
      fc.constantFrom('clean.pdf', 'clean.docx', 'photo-3.jpg', 'photo-3.heic'),
      fc.integer({ min: 0, max: 990 }),
    );
    const property = fc.asyncProperty(cut, async ([name, thousandths]) => {
      const file = fixture(name);
      await expect(
        intake.read([file.subarray(0, (file.length * thousandths) / 1000)]),
      ).rejects.toBeInstanceOf(AppError);
    });
    await fc.assert(property, { seed: 7, numRuns: 40 });
  });
});
