export {
  describesSomethingElse,
  isCharge,
  isThreshold,
  labelAmount,
  specificNameOf,
} from './amount-roles';
export { isDuration, isNotice, readNoticeDeadline, readNoticeMethods } from './notice';
export { countOf } from './numbers';
export { capitalize, listOf, openingName, restoreAcronyms } from './phrases';
export { readAmounts, type Amount } from './read-amounts';
export { monthsOf, readFigures, type Figure } from './read-figures';
export { rowLabelOf } from './row-label';
export { namedMonthsOf, periodOf, scheduleOf, TIMES_A_YEAR } from './schedule';
export { tidyText } from './tidy-text';
