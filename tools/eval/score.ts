import type { Category } from '@evenhand/api';
import { overlapOf, skeletonOf, type Span } from '@evenhand/reviewer/stages';
import type { LabelledContract } from './labelled-contract';

export interface ScoredFlag {
  category: Category;
  quote: string;
  repeats: { quote: string }[];
  explanation?: string;
}

export interface Outcome {
  group: string;
  result: 'found' | 'missed' | 'false';
  text: string;
  /** For a found label that lists figures: whether a flag's explanation gives one. */
  isFigureGiven?: boolean;
}

const LEAST_SHARE_INSIDE = 0.25;
const PIECE_LENGTH = 30;

const placesOf = (sought: string, source: string): Span[] => {
  const places: Span[] = [];
  for (let at = source.indexOf(sought); sought && at >= 0; at = source.indexOf(sought, at + 1)) {
    places.push({ start: at, end: at + sought.length });
  }
  return places;
};

/** A quote that runs across a removed footer is not in the source whole, so it is sought in pieces. */
const piecesOf = (sought: string, source: string): string[] =>
  source.includes(sought)
    ? [sought]
    : (sought.match(new RegExp(`.{1,${PIECE_LENGTH}}`, 'g')) ?? []);

/**
 * A flag hits a label of its category when a quarter of its quote lies inside the label. A `must`
 * label is found or missed, and each quote or repeat that hits no label is false.
 */
export const scoreContract = (
  { text, labels }: LabelledContract,
  flags: ScoredFlag[],
): Outcome[] => {
  const source = skeletonOf(text);
  const targets = labels.map((label) => ({
    label,
    start: skeletonOf(text.slice(0, label.start)).length,
    end: skeletonOf(text.slice(0, label.end)).length,
    explanations: [] as string[],
  }));

  const outcomes: Outcome[] = [];
  for (const { category, repeats, ...flag } of flags) {
    for (const { quote } of [flag, ...repeats]) {
      const sought = skeletonOf(quote);
      const pieces = piecesOf(sought, source).map((piece) => placesOf(piece, source));
      const lengthInside = (target: Span) =>
        pieces.reduce(
          (sum, places) => sum + Math.max(0, ...places.map((place) => overlapOf(place, target))),
          0,
        );
      const hit = targets
        .filter(({ label }) => label.category === category || label.also?.includes(category))
        .filter((target) => lengthInside(target) >= sought.length * LEAST_SHARE_INSIDE);
      for (const target of hit) target.explanations.push(flag.explanation ?? '');
      if (hit.length === 0) outcomes.push({ group: category, result: 'false', text: quote });
    }
  }

  for (const { label, explanations } of targets.filter((target) => target.label.need === 'must')) {
    const result = explanations.length > 0 ? 'found' : 'missed';
    const explained = explanations.join(' ').toLowerCase();
    const isFigureGiven =
      result === 'found' && label.figures?.length
        ? label.figures.some((figure) => explained.includes(figure.toLowerCase()))
        : undefined;
    outcomes.push({
      group: label.category,
      result,
      text: text.slice(label.start, label.end),
      isFigureGiven,
    });
  }
  return outcomes;
};
