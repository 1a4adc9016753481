import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Category } from '@evenhand/api';
import type { Span } from '@evenhand/reviewer/stages';

export interface Label extends Span {
  category: Category;
  /** Other categories that are right for the same clause. */
  also?: Category[];
  need: 'must' | 'may';
  /** Ways of writing the clause's own figure, one of which its explanation should hold. */
  figures?: string[];
}

export interface LabelledContract {
  name: string;
  text: string;
  labels: Label[];
}

export interface ContractFolder extends LabelledContract {
  isFair: boolean;
  originalPath: string | undefined;
}

const readContract = (folder: string, name: string): ContractFolder => {
  const text = readFileSync(join(folder, 'text.txt'), 'utf8');
  const { flags, fair } = JSON.parse(readFileSync(join(folder, 'labels.json'), 'utf8')) as {
    flags: Label[];
    fair?: boolean;
  };
  const codePoints = [...text];
  const indexOf = (offset: number) => codePoints.slice(0, offset).join('').length;
  const original = readdirSync(folder).find((file) => /^original\.(?:pdf|docx)$/.test(file));
  return {
    name,
    text,
    labels: flags.map((flag) => ({ ...flag, start: indexOf(flag.start), end: indexOf(flag.end) })),
    isFair: fair === true,
    originalPath: original && join(folder, original),
  };
};

/** Reads each subfolder that holds a `text.txt` and a `labels.json`, whose offsets count code points. */
export const readContractFolders = (parent: string): ContractFolder[] =>
  readdirSync(parent)
    .filter((name) => existsSync(join(parent, name, 'labels.json')))
    .map((name) => readContract(join(parent, name), name));
