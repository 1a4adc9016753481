/// <reference types="emscripten" />
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { init, type Methods, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import { AppError } from '@evenhand/api';

export interface Pdfium {
  api: WrappedPdfiumModule;
  /** The same calls without their slow wrappers, for those that take only numbers. */
  direct: Methods;
  /** Its views are replaced whenever the memory grows, so never keep one. */
  memory: Pick<EmscriptenModule, 'HEAPU8' | 'HEAP32' | 'HEAPF32' | 'HEAPF64'>;
  /** The address of a few bytes for calls that answer through a pointer. */
  scratch: number;
}

export interface PdfPage extends Pdfium {
  document: number;
  page: number;
}

// TypeScript has these only among the browser's types.
declare const WebAssembly: {
  instantiate(binary: Uint8Array, imports: object): Promise<{ instance: object }>;
};

/** A few kilobytes of PDF can unpack to gigabytes. */
const MAX_MEMORY_BYTES = 256 * 1024 * 1024;

let started: Promise<Pdfium> | undefined;

/** An instance that was stopped in the middle of a call can't be trusted again. */
export const discardPdfium = () => {
  started = undefined;
};

const withinMemoryLimit = (grow: (bytes: number) => boolean) => (bytes: number) => {
  if (bytes >>> 0 <= MAX_MEMORY_BYTES) return grow(bytes);
  discardPdfium();
  throw new AppError(
    'file_too_large',
    'This PDF holds too much once unpacked. Send a smaller copy or photos of the pages.',
  );
};

const start = async (): Promise<Pdfium> => {
  const binary = await readFile(
    createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm'),
  );
  const api = await init({
    instantiateWasm: (
      imports: { env: Record<'emscripten_resize_heap', (bytes: number) => boolean> },
      onReady: (instance: object) => void,
    ) => {
      const emscripten_resize_heap = withinMemoryLimit(imports.env.emscripten_resize_heap);
      const env = { ...imports.env, emscripten_resize_heap };
      WebAssembly.instantiate(binary, { ...imports, env }).then(({ instance }) =>
        onReady(instance),
      );
      return {};
    },
  });
  api.PDFiumExt_Init();
  const direct = api.pdfium.wasmExports as Methods & typeof api.pdfium.wasmExports;
  return { api, direct, memory: api.pdfium, scratch: direct.malloc(32) };
};

export const loadPdfium = () => (started ??= start());

/** For calls that give a text's length in bytes, and copy it to an address that has room for it. */
export const readString = (
  { api, memory }: Pdfium,
  copy: (address: number, room: number) => number,
) => {
  const length = copy(0, 0);
  const address: number = api.pdfium.wasmExports.malloc(length);
  copy(address, length);
  const text = Buffer.from(memory.HEAPU8.subarray(address, address + length - 2));
  api.pdfium.wasmExports.free(address);
  return text.toString('utf16le');
};

export const scratchInteger = ({ memory, scratch }: Pdfium, index: number) =>
  memory.HEAP32[scratch / 4 + index] ?? 0;

export const scratchFloat = ({ memory, scratch }: Pdfium, index: number) =>
  memory.HEAPF32[scratch / 4 + index] ?? 0;

export const scratchDouble = ({ memory, scratch }: Pdfium, index: number) =>
  memory.HEAPF64[scratch / 8 + index] ?? 0;
