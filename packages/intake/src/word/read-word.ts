import { LIMITS } from '@evenhand/api';
import type JSZip from 'jszip';
import mammoth from 'mammoth';
import { checkPageCount, checkRawLength } from '../refusals';
import { couldBeTerm } from '../text/sentences';
import { htmlToText, PICTURE } from './html-text';
import { openWord } from './open-word';
import { exposeSkippedText } from './skipped-text';
import { markPageBreaks, splitIntoPages } from './word-pages';

/** Smaller pictures are logos and icons. */
const MIN_PICTURE_BYTES = 5000;

/** mammoth leaves out headers and footers, but now and then one states a term. */
const termsInMargins = async (archive: JSZip) => {
  const parts = archive.file(/^word\/(?:header|footer)\d{0,3}\.xml$/);
  const paragraphs = (await Promise.all(parts.map((part) => part.async('string'))))
    .flatMap((xml) => xml.split('</w:p>'))
    .map((xml) =>
      [...xml.matchAll(/<w:t(?: [^<>]{1,40})?>([^<]*)/g)].map(([, text]) => text).join(''),
    );
  return [...new Set(paragraphs.filter(couldBeTerm))]
    .map((text) => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`)
    .join('');
};

/** Each page's text, and the pictures on it that may hold more. */
export const readWord = async (file: Uint8Array) => {
  const { archive, bodyPath, body, pageCount } = await openWord(file);
  const terms = await termsInMargins(archive);
  archive.file(
    bodyPath,
    markPageBreaks(exposeSkippedText(body)).replace('</w:body>', (end) => terms + end),
  );

  const pictures: Uint8Array[] = [];
  const convertImage = mammoth.images.imgElement(async (image) => {
    // Reading fails for a picture that was left packed, and mammoth then leaves it out.
    const bytes = pictures.length > LIMITS.scanPages ? undefined : await image.readAsBuffer();
    if (!bytes || bytes.length < MIN_PICTURE_BYTES) return { src: '' };
    return { src: String(pictures.push(bytes)) };
  });
  const buffer = await archive.generateAsync({ type: 'nodebuffer' });
  const text = htmlToText((await mammoth.convertToHtml({ buffer }, { convertImage })).value);
  checkRawLength(text.length);
  checkPageCount(pictures.length);

  return splitIntoPages(text, pageCount).map((page) => {
    const parts = page.split(PICTURE);
    return { text: parts.join(''), pictures: pictures.splice(0, parts.length - 1) };
  });
};
