import {
  emitFeatures,
  FAMILY,
  featureValueOf,
  type Family,
  type Wording,
} from '@evenhand/reviewer/stages';
import type { Example } from './example';

/** A sentence as rows of the vocabulary, all with one value. */
export interface Input {
  rows: Int32Array;
  value: number;
}

/** How large each family's weights may grow. Pairs of concepts are many and mostly accidental. */
const FREEDOM: Record<Family, number> = {
  [FAMILY.word]: 3,
  [FAMILY.wordPair]: 2,
  [FAMILY.wordInUse]: 1,
  [FAMILY.concept]: 3,
  [FAMILY.conceptInUse]: 2,
  [FAMILY.conceptPair]: 0.5,
  [FAMILY.conceptOrder]: 1,
  [FAMILY.heading]: 1,
};

/** What is particular to one or two outside documents, such as a name or an address, is left out. */
const LEAST_DOCUMENTS = 3;
const OWN_CLAUSE_WORTH = 2;

export const buildVocabulary = (examples: Example[]) => {
  const seen = new Map<number, { document: string; count: number; row: number }>();
  const kept: { feature: number; family: Family }[] = [];
  for (const [index, { wordings, source, ...example }] of examples.entries()) {
    const document = source === 'own' ? `clause ${index}` : example.document;
    const note = (feature: number, family: Family) => {
      let entry = seen.get(feature);
      if (!entry) seen.set(feature, (entry = { document: '', count: 0, row: -1 }));
      if (entry.row >= 0 || entry.document === document) return;
      entry.document = document;
      entry.count += source === 'own' ? OWN_CLAUSE_WORTH : 1;
      if (entry.count >= LEAST_DOCUMENTS) entry.row = kept.push({ feature, family }) - 1;
    };
    for (const wording of wordings) emitFeatures(wording, note);
  }

  return {
    features: kept.map(({ feature }) => feature),
    freedom: Float32Array.from(kept, ({ family }) => FREEDOM[family]),
    encode: (wording: Wording): Input => {
      const rows = new Set<number>();
      emitFeatures(wording, (feature) => rows.add(seen.get(feature)?.row ?? -1));
      rows.delete(-1);
      return { rows: new Int32Array([...rows]), value: featureValueOf(wording) };
    },
  };
};
