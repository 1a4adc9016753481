/// <reference types="emscripten" />
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

export interface Pdfium {
  api: WrappedPdfiumModule;
  /** Its views are replaced whenever the memory grows, so never keep one. */
  memory: Pick<EmscriptenModule, 'HEAPU8' | 'HEAPF32' | 'HEAPF64'>;
  /** The address of a few bytes for calls that answer through a pointer. */
  scratch: number;
}

export interface PdfPage extends Pdfium {
  page: number;
}

const start = async (): Promise<Pdfium> => {
  const path = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');
  const api = await init({ wasmBinary: new Uint8Array(await readFile(path)).buffer });
  api.PDFiumExt_Init();
  return { api, memory: api.pdfium, scratch: api.pdfium.wasmExports.malloc(32) };
};

let started: Promise<Pdfium> | undefined;

export const loadPdfium = () => (started ??= start());

export const scratchFloat = ({ memory, scratch }: Pdfium, index: number) =>
  memory.HEAPF32[scratch / 4 + index] ?? 0;

export const scratchDouble = ({ memory, scratch }: Pdfium, index: number) =>
  memory.HEAPF64[scratch / 8 + index] ?? 0;
