import { listMarkerOf } from '../text/markers';
import { restoreAcronyms } from './phrases';

const LONGEST_LABEL = 70;

const LEADER = /(?<![\s.:=|…_—(-])[\s.:=|…_—(-]+$/;
const SENTENCE_LIKE =
  /\b(?:is|are|be|will|shall|may|must|you|we|i|pays?|agrees?|costs|runs|adds|has|have)\b|\b(?:of|a|an|the|to|at|than|and|or|by|for|plus|under|over|exceeds|additional|extra|another)$|^(?:if|an?|the|for|at|in |any|when|disputes?)\b|\. |[$%;]/i;

/** The name in a table row's first cell, or null if the words are the start of a sentence. */
export const rowLabelOf = (cell: string): string | null => {
  if (cell.length > 3 * LONGEST_LABEL) return null;
  const label = cell
    .slice(listMarkerOf(cell).length)
    .replace(/^[\s|•-]+|(?:up to |at least |either )$/gi, '')
    .replace(LEADER, '');
  if (!/^\p{L}.{2}/u.test(label) || label.length > LONGEST_LABEL || SENTENCE_LIKE.test(label))
    return null;
  return label === label.toUpperCase() ? restoreAcronyms(label.toLowerCase()) : label;
};
