const NOT_LETTER_OR_DIGIT = /[^a-z0-9]+/g;

/** A text's letters and digits alone, for comparing regardless of case, spacing and punctuation. */
export const skeletonOf = (text: string): string =>
  text.normalize('NFKD').toLowerCase().replace(NOT_LETTER_OR_DIGIT, '');

/** The skeleton, and where each of its characters stands in the text. */
export const indexSkeleton = (text: string): { skeleton: string; offsets: number[] } => {
  const parts: string[] = [];
  const offsets: number[] = [];
  for (const { index, 0: run, 1: plain } of text.matchAll(/([a-z0-9]+)|[^ -~\s]/giu)) {
    const part = skeletonOf(run);
    parts.push(part);
    for (let step = 0; step < part.length; step++) offsets.push(plain ? index + step : index);
  }
  return { skeleton: parts.join(''), offsets };
};
