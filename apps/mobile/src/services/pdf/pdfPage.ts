import pdfjs from 'pdfjs-dist/legacy/build/pdf.min.mjs';
import pdfjsWorker from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';
import { SHADOW, SPACE, TYPE, type Palette } from '../../constants/theme';
import drawPdf from './drawPdf.webview.mjs';

const NO_NETWORK =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:";

const toBase64 = (bytes: Uint8Array) =>
  btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));

/**
 * A web page that draws a PDF with pdf.js, since Android's web view cannot by itself.
 * What the user wrote enters it only inside the PDF, as base64.
 */
export const pdfPage = (bytes: Uint8Array, palette: Palette): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">
<meta http-equiv="Content-Security-Policy" content="${NO_NETWORK}">
<title>Document</title>
<style>
  body { margin: 0; background: ${palette.well}; color: ${palette.soft}; text-align: center;
    font: ${TYPE.caption.fontSize}px/1.5 -apple-system, Roboto, system-ui, sans-serif; }
  main { box-sizing: border-box; padding: ${SPACE.sm}px; cursor: zoom-in;
    touch-action: manipulation; -webkit-tap-highlight-color: transparent; }
  main.zoomed { width: 220%; cursor: zoom-out; }
  figure { position: relative; margin: 0; }
  figure div { background: white; box-shadow: ${SHADOW.mid}; }
  canvas { display: block; width: 100%; }
  figcaption { padding: ${SPACE.sm}px 0 ${SPACE.lg}px; }
  [role=status] { margin: ${SPACE.huge}px; font-size: ${TYPE.body.fontSize}px; }
  .spoken { position: absolute; inset: 0; margin: 0; overflow: hidden; opacity: 0;
    -webkit-user-select: none; user-select: none; }
</style>
<main><p role="status">Opening the PDF</p></main>
<script type="module">${pdfjsWorker}</script>
<script type="module">${pdfjs}</script>
<script type="module">${drawPdf} showPdf('${toBase64(bytes)}');</script>
</html>`;
