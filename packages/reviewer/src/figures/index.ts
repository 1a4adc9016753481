export {
  isCharge,
  isThreshold,
  labelAmount,
  periodOf,
  specificNameOf,
  TIMES_A_YEAR,
} from './amount-roles';
export { MONTH_NAME } from './idioms';
export { isDuration, isNotice, readNoticeDeadline, readNoticeMethods } from './notice';
export { countOf } from './numbers';
export { capitalize, listOf, openingName, restoreAcronyms } from './phrases';
export { readAmounts, type Amount } from './read-amounts';
export { monthsOf, readFigures, type Figure } from './read-figures';
export { rowLabelOf } from './row-label';
export { tidyText } from './tidy-text';
