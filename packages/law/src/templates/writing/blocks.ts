import type { Block, Paper } from './content';
import { filerOf } from './filer';
import type { Given } from './given';

/** Lets wording say `condition && part`. */
export type Maybe<Part> = Part | false | '' | null | undefined;

export const present = <Part>(parts: Maybe<Part>[]): Part[] =>
  parts.filter((part): part is Part => Boolean(part));

export const BLANK = '____________________';

export const heading = (text: string): Block => ({ type: 'heading', text });

export const pageHeading = (text: string): Block => ({ type: 'heading', text, newPage: true });

export const paragraph = (
  ...sentences: Maybe<string>[]
): Extract<Block, { type: 'paragraph' }> => ({
  type: 'paragraph',
  text: present(sentences).join(' '),
});

export const numbered = (...sentences: Maybe<string>[]): Block => ({
  ...paragraph(...sentences),
  numbered: true,
});

export const bold = (text: string): Block => ({ ...paragraph(text), bold: true });

export const lines = (...parts: Maybe<string>[]): Block => ({
  type: 'lines',
  lines: present(parts),
});

export const list = (...parts: Maybe<string>[]): Block => ({ type: 'list', items: present(parts) });

export const signature = (printed: Maybe<string>[], above?: string): Block => ({
  type: 'signature',
  above,
  lines: present(printed),
});

export const datedSignature = (printed: Maybe<string>[]): Block =>
  signature(printed, `Dated: ${BLANK}`);

export const paper = (footer: string, blocks: (Maybe<Block> | Maybe<Block>[])[]): Paper => ({
  footer,
  blocks: present(blocks.flat()),
});

export const contactLines = (given: Given): string[] =>
  present([
    ...filerOf(given).signedAs,
    ...filerOf(given).address,
    given.text('yourPhone') && `Phone: ${given.text('yourPhone')}`,
    given.text('yourEmail') && `Email: ${given.text('yourEmail')}`,
  ]);
