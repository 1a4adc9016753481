import type { GeneratedDocument } from '@evenhand/api';
import type { Tone } from './palettes';

/** `done` is what the user does with the finished paper. A prep pack is only kept. */
export const DOCUMENT_KINDS = {
  answer: { icon: 'shield-outline', done: 'filed' },
  small_claims: { icon: 'cash-outline', done: 'filed' },
  demand_letter: { icon: 'mail-outline', done: 'sent' },
  validation_letter: { icon: 'search-outline', done: 'sent' },
  prep_pack: { icon: 'print-outline', done: null },
} as const satisfies Record<GeneratedDocument['kind'], unknown>;

export const documentStatusOf = ({ kind, status }: GeneratedDocument) =>
  (
    ({
      draft: { label: 'Draft', tone: 'amber' },
      final: { label: 'Final', tone: 'blue' },
      filed: { label: DOCUMENT_KINDS[kind].done === 'sent' ? 'Sent' : 'Filed', tone: 'green' },
    }) satisfies Record<typeof status, { label: string; tone: Tone }>
  )[status];
