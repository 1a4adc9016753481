export type Caption = {
  type: 'caption';
  /** At the very top left, such as the filer's address. The right half stays free for the clerk. */
  corner?: string[];
  /** The line, counted from 1, on which the heading starts. */
  headingLine?: number;
  heading: string[];
  headingAtLeft?: boolean;
  /** Even on pleading paper, where it would otherwise sit on the numbered lines. */
  singleSpaced?: boolean;
  /** Each side's names and then its role, with the word between them. */
  parties: [plaintiff: string, role: string, versus: string, defendant: string, role: string];
  /** A column of signs between the parties and the details. Without it, a ruled line. */
  divider?: '§' | ')';
  details: string[];
};

/** A main line, with smaller print under it. */
export type Entry = { text: string; note?: string; source?: string };

export type Block =
  | Caption
  | { type: 'heading'; text: string; newPage?: boolean }
  | { type: 'paragraph'; text: string; numbered?: boolean; bold?: boolean }
  /** Part of the numbered paragraph before it. */
  | { type: 'subparagraph'; text: string }
  | { type: 'lines'; lines: string[] }
  | { type: 'list'; items: string[] }
  /** A rule to sign on, over the printed lines. It stays on one page with the block before it. */
  | { type: 'signature'; above?: string; lines: string[] }
  | { type: 'banner'; label: string; title: string; subtitle: string }
  | { type: 'callout'; urgent?: boolean; entry: Entry }
  | { type: 'table'; columns?: string[]; shares: number[]; rows: (string | Entry)[][] }
  | { type: 'checklist'; title: string; items: (Entry & { done: boolean })[] }
  | { type: 'prompt'; entry: Entry; reply: string | null };

/** Starts on a new page, and numbers its own pages. */
export type Paper = { footer: string; blocks: Block[] };

export type FormEntry = {
  /** The name of the field on the court's blank. */
  field: string;
  text: string;
  /** The heading under which the text goes on, if its box is too small. */
  item: string;
  /** The form's own box for saying that it does go on. */
  tickIfContinued?: string;
};

export type FormFill = {
  title: string;
  entries: FormEntry[];
  ticks: string[];
  attachmentFooter: string;
};

export type PageFormat = {
  /** A pleading is double-spaced, and a handout is for the user's own eyes. */
  style: 'pleading' | 'letter' | 'handout';
  fontSize?: number;
  /** Pleading paper, with this many numbered lines on each page. */
  numberedLines?: number;
};

export type DocumentContent = {
  title: string;
  format: PageFormat;
  papers: Paper[];
  /** Takes the place of the title and the papers where the court's blank is at hand. */
  form?: FormFill;
};
