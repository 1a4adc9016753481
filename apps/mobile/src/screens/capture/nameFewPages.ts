import { countOf, namePages } from '../../utils/words';

const MOST_NAMED = 4;

/** Keeps a title short: "Pages 2 and 5", but "12 pages". */
export const nameFewPages = (numbers: number[]) =>
  numbers.length > MOST_NAMED ? countOf(numbers.length, 'page') : namePages(numbers);
