import {
  createClassifier,
  createWordReader,
  OUTPUT_INDEX,
  sidesOf,
} from '@evenhand/reviewer/stages';
import { describe, expect, it } from 'vitest';
import { fit } from './fit';
import { ownExamples, readOwnClauses } from './sources/own-clauses';
import { createNameFilter } from './without-names';

const readWords = createWordReader(sidesOf([], []));
const wordingOf = (text) => ({ words: readWords(text), headingWords: [] });

describe('training', () => {
  const examples = readOwnClauses()
    .filter(({ file }) => file === 'any-kind-renewals.txt')
    .flatMap(ownExamples);

  it('gives the same weights every time', () => {
    expect(fit(examples)).toEqual(fit(examples));
  });

  it('tells a new wording from its near miss', () => {
    const classify = createClassifier(fit(examples));
    const marginOf = (text) => classify(wordingOf(text))[OUTPUT_INDEX.auto_renewal];
    expect(
      marginOf('The plan rolls into another year unless you write to us first.'),
    ).toBeGreaterThan(0);
    expect(marginOf('The plan does not renew.')).toBeLessThan(0);
  });

  it("sees no difference between one person's name and another's", () => {
    const texts = ['The fee is paid by Ada Quill.', 'The fee is paid by Omar Vance.'];
    const withoutNames = createNameFilter(texts);
    expect(withoutNames(wordingOf(texts[0]))).toEqual(withoutNames(wordingOf(texts[1])));
    expect(withoutNames(wordingOf('The fee is paid'))).toEqual(wordingOf('The fee is paid'));
  });
});
