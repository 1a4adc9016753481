import { createRequire } from 'node:module';
import type { Font } from 'fontkit';

// pdfmake ships no types, and the published ones would add the browser's globals to the whole server.

/** A node of a document definition: https://pdfmake.github.io/docs/0.3/ */
export type ContentNode = Record<string, unknown>;

export type Content = string | ContentNode | Content[];

export const pdfmake: {
  setFonts(families: Record<string, { normal: Font; bold: Font }>): void;
  setUrlAccessPolicy(allows: (url: string) => boolean): void;
  setLocalAccessPolicy(allows: (path: string) => boolean): void;
  createPdf(definition: ContentNode): { getBuffer(): Promise<Buffer> };
} = createRequire(import.meta.url)('pdfmake');
