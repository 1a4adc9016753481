import { LIMITS } from '@evenhand/api';
import type JSZip from 'jszip';
import mammoth from 'mammoth';
import { checkPageCount, checkRawLength } from '../refusals';
import { couldBeTerm } from '../text/sentences';
import { htmlToText, PICTURE } from './html-text';
import { openWord } from './open-word';
import { removalsByStyle, STRIKE, strikeRemovedText } from './removed-text';
import { exposeSkippedText } from './skipped-text';
import { markPageBreaks, splitIntoPages } from './word-pages';

/** Smaller pictures are logos and icons. */
const MIN_PICTURE_BYTES = 5000;
const MARGIN_PART = /^word\/(?:header|footer)\d{0,3}\.xml$/;
const NOTES_PART = /^word\/(?:foot|end)notes\.xml$/;
const TEXT_OR_TAB = /<w:t(?: [^<>]{1,40})?>([^<]*)|<w:(?:tab|br)\/>/g;
const DROP_CAP = /<w:framePr (?=[^<>]*w:dropCap="(?:drop|margin)")[^<>]*\/>/g;

/** A drop cap is a paragraph of its own. mammoth joins one whose end is deleted to the next. */
const joinDropCaps = (xml: string) => xml.replace(DROP_CAP, '$&<w:rPr><w:del/></w:rPr>');

const paragraphText = (xml: string) =>
  xml
    .split(/<w:r[ >]/)
    .filter((run) => !run.includes(STRIKE))
    .flatMap((run) => [...run.matchAll(TEXT_OR_TAB)].map(([, text = ' ']) => text))
    .join('');

/** mammoth leaves out headers and footers, but now and then one states a term. */
const termsIn = (margins: string[]) => {
  const paragraphs = margins.flatMap((xml) => xml.split('</w:p>')).map(paragraphText);
  return [...new Set(paragraphs.filter(couldBeTerm))]
    .map((text) => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`)
    .join('');
};

/** Each page's text, and the pictures on it that may hold more. */
export const readWord = async (file: Uint8Array) => {
  const { archive, bodyPath, body, pageCount } = await openWord(file);
  const styles = removalsByStyle((await archive.file('word/styles.xml')?.async('string')) ?? '');
  const asShown = (xml: string) => strikeRemovedText(exposeSkippedText(xml), styles);
  const readPart = async (part: JSZip.JSZipObject) => asShown(await part.async('string'));

  for (const part of archive.file(NOTES_PART)) archive.file(part.name, await readPart(part));
  const terms = termsIn(await Promise.all(archive.file(MARGIN_PART).map(readPart)));
  archive.file(
    bodyPath,
    markPageBreaks(joinDropCaps(asShown(body))).replace('</w:body>', (end) => terms + end),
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
