import { neighbors } from '../lists';
import { median } from '../statistics';
import type { PdfWord } from './page-words';

const LOOSE_EMS = 0.06;
const TIGHT_EMS = -0.04;
const MAX_SPACING_EMS = 0.6;
/** A space is wider than the gaps between letters by at least this much. */
const MIN_SPACE_EMS = 0.12;

const innerGap = ({ slack, text }: PdfWord) => slack / Math.max(text.length - 1, 1);

const joinLoosePieces = (pieces: PdfWord[]) => {
  const pairs = neighbors(pieces);
  const gaps = pairs.map(([a, b]) => b.left - a.right);
  for (const piece of pieces) {
    for (let letter = 1; letter < piece.text.length; letter++) gaps.push(innerGap(piece));
  }
  const spacing = median(gaps);
  for (const [piece, next] of pairs) {
    const reach = Math.min(spacing + piece.size * MIN_SPACE_EMS, piece.size * MAX_SPACING_EMS);
    if (spacing > piece.size * LOOSE_EMS && next.left - piece.right < reach)
      piece.right = next.left;
  }
};

/**
 * Loose type reads as "L A T E", and tight type as one long word. This moves the words' ends to
 * where ordinary spacing would have them.
 */
export const undoLetterSpacing = (
  words: PdfWord[],
  followsTypedSpace: (word: PdfWord) => boolean,
) => {
  let pieces: PdfWord[] = [];
  words.forEach((word, index) => {
    const isOrdinary = word.text.length > 2 && Math.abs(innerGap(word)) < word.size * -TIGHT_EMS;
    if (isOrdinary && pieces.length === 0) return;
    const next = words[index + 1];
    pieces.push(word);
    if (next?.baseline === word.baseline && next.left > word.right && !followsTypedSpace(next))
      return;
    if (pieces.length > 1) joinLoosePieces(pieces);
    if (innerGap(word) < word.size * TIGHT_EMS && next && followsTypedSpace(next)) {
      word.right += Math.max(innerGap(word), -word.size * MIN_SPACE_EMS);
    }
    pieces = [];
  });
};
