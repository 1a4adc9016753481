import { LIMITS } from '@evenhand/api';
import { makeWord } from '@evenhand/intake/testing';
import { fixture, formOf } from './contracts';

/** A real photo whose header claims 20,000 by 20,000 pixels. */
const vastPhoto = () => {
  const photo = fixture('photo-1.jpg');
  let segment = 2;
  while (![0xc0, 0xc2].includes(photo.readUInt8(segment + 1)))
    segment += 2 + photo.readUInt16BE(segment + 2);
  for (const side of [5, 7]) photo.writeUInt16BE(20_000, segment + side);
  return photo;
};

/** Sources past each limit, with the words that name it. */
export const OVERSIZED: [what: string, limit: RegExp, makeBody: () => unknown][] = [
  ['31 pages of text', /30 pages/, () => ({ pages: Array(31).fill('A page') })],
  ['31 files', /30 pages/, () => formOf(Array(31).fill(fixture('clean.docx')))],
  ['500 files', /30 pages/, () => formOf(Array(500).fill(Buffer.from('a')))],
  ['PDFs of over 30 pages in all', /30 pages/, () => formOf(Array(16).fill(fixture('clean.pdf')))],
  [
    'One character too many',
    /300,000/,
    () => ({ pages: ['a'.repeat(LIMITS.scanCharacters), 'a'] }),
  ],
  ['Megabytes of text', /300,000/, () => ({ pages: ['a'.repeat(3_000_000)] })],
  ['One byte too many', /20 MB/, () => formOf([Buffer.alloc(LIMITS.fileBytes + 1)])],
  ['Files of 140 MB in all', /120 MB/, () => formOf(Array(7).fill(Buffer.alloc(LIMITS.fileBytes)))],
  ['A photo of 400 megapixels', /megapixels/, () => formOf([vastPhoto()])],
  [
    'A Word file that unpacks to 100 MB',
    /unpacked/,
    async () => formOf([await makeWord(' '.repeat(1e8))]),
  ],
];
