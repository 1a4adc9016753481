export { isDuration, isNotice, readNoticeDeadline, readNoticeMethods } from './notice';
export { countOf } from './numbers';
export { capitalize, listOf, openingName, restoreAcronyms } from './phrases';
export {
  isCharge,
  isThreshold,
  labelAmount,
  readAmounts,
  specificNameOf,
  type Amount,
} from './read-amounts';
export { monthsOf, readFigures, type Figure } from './read-figures';
export { tidyText } from './tidy-text';
