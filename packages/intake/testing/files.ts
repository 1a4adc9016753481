import { readFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';
import { PDFDocument, PDFName, type PDFPage } from '@cantoo/pdf-lib';
import JSZip from 'jszip';
import { withPage, withPdf } from '../src/pdf/open-pdf';
import { renderPage } from '../src/pdf/render-page';
import { toSharp } from '../src/photos/gray-image';

export const fixture = (name: string) =>
  readFileSync(new URL(`../fixtures/${name}`, import.meta.url));

export const oneLine = (text: string) => text.replace(/\s+/g, ' ').trim();

export const CONTRACT = fixture('contract.txt').toString();

/** The contract's numbered clauses that are plain prose. */
export const CLAUSES = CONTRACT.split('\n\n').filter((clause) => /^\d+\. [ -~]+$/.test(clause));

export const wrap = (text: string, width: number) =>
  text.match(new RegExp(`\\S.{0,${width - 1}}(?= |$)`, 'g')) ?? [];

type DrawPage = (page: PDFPage, pdf: PDFDocument) => unknown;

export const makePdf = async (...pages: DrawPage[]) => {
  const pdf = await PDFDocument.create();
  for (const draw of pages) await draw(pdf.addPage([612, 792]), pdf);
  return pdf.save({ updateFieldAppearances: false });
};

/** A small PDF whose one page unpacks to these bytes, which shows only once it is read. */
export const makePackedPdf = (content: Buffer) =>
  makePdf((page, { context }) => {
    const stream = context.stream(deflateSync(content, { level: 1 }), { Filter: 'FlateDecode' });
    page.node.set(PDFName.of('Contents'), context.register(stream));
  });

export const textPage = (text: string) => (page: PDFPage) =>
  page.drawText(wrap(text, 80).join('\n'), { x: 72, y: 700, size: 11, lineHeight: 14 });

export const imagePage = (png: Uint8Array) => async (page: PDFPage, pdf: PDFDocument) =>
  page.drawImage(await pdf.embedPng(png), page.getSize());

/** A PNG of a page, as a scanner would make it. */
export const makeScan = async (draw: DrawPage) =>
  toSharp(await withPdf(await makePdf(draw), (pdf) => withPage(pdf, 0, renderPage)))
    .png()
    .toBuffer();

export const run = (text: string) => `<w:r><w:t xml:space="preserve">${text}</w:t></w:r>`;

export const paragraph = (text: string) => `<w:p>${run(text)}</w:p>`;

const OFFICE = 'http://schemas.openxmlformats.org';
const NAMESPACES = `xmlns:w="${OFFICE}/wordprocessingml/2006/main"
  xmlns:r="${OFFICE}/officeDocument/2006/relationships"
  xmlns:wp="${OFFICE}/drawingml/2006/wordprocessingDrawing"
  xmlns:a="${OFFICE}/drawingml/2006/main" xmlns:pic="${OFFICE}/drawingml/2006/picture"
  xmlns:v="urn:schemas-microsoft-com:vml"`;

export const makeZip = (parts: Record<string, string | Uint8Array>) => {
  const archive = new JSZip();
  for (const [path, content] of Object.entries(parts)) archive.file(path, content);
  return archive.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
};

export const wordPart = (root: string, content: string) =>
  `<w:${root} ${NAMESPACES}>${content}</w:${root}>`;

export const makeWord = (body: string, parts: Record<string, string | Uint8Array> = {}) =>
  makeZip({
    'word/document.xml': wordPart('document', `<w:body>${body}</w:body>`),
    ...parts,
  });
