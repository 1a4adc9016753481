import { paper, present, type Maybe } from '../writing/blocks';
import type { Block, DocumentContent } from '../writing/content';

type Worksheet = {
  title: string;
  subtitle: string;
  /** Where to get the court's own form. */
  instructions: string;
  items: Record<string, Maybe<[label: string, answer: string]>[]>;
};

/** The answers in the order of a court's form, on pages that cannot be mistaken for it. */
export const writeWorksheet = ({
  title,
  subtitle,
  instructions,
  items,
}: Worksheet): DocumentContent => ({
  title,
  format: { style: 'handout' },
  papers: [
    paper('Worksheet only. This is not the court form.', [
      { type: 'banner', label: 'Not for filing', title, subtitle },
      {
        type: 'callout',
        urgent: true,
        entry: {
          text: 'This is not the official form. Do not file it.',
          note: instructions,
        },
      },
      Object.entries(items).map(([item, rows]): Block => ({
        type: 'table',
        columns: [item, ''],
        shares: [0.36, 0.64],
        rows: present(rows).map(([label, answer]) => [label, answer || 'Leave blank']),
      })),
    ]),
  ],
});
