import { neighbors } from '../lists';
import { median, shareOf } from '../statistics';
import { startsMidSentence } from '../text/sentences';
import { rowText } from './paragraphs';
import { stepOf, type Row } from './rows';

const MIN_ITEMS = 5;
const MIN_EVEN_SHARE = 0.75;
/** The labels of a table whose cells wrap are at least this many lines apart. */
const MAX_STEP_LINES = 1.5;

/** A web page's menu goes down in even steps of its own, which the text beside it doesn't keep. */
export const isSidebar = (side: Row[], text: Row[]) => {
  if (side.length < MIN_ITEMS) return false;
  const steps = neighbors(side).map(stepOf);
  const usual = median(steps);
  const isUsual = (step: number) => Math.abs(step - usual) < usual * 0.08;
  const pairs = neighbors(text);
  const wraps = pairs.filter(([, below]) => startsMidSentence(rowText(below)));
  const line = median(wraps.map(stepOf));
  return (
    wraps.length >= 2 &&
    shareOf(steps, isUsual) >= MIN_EVEN_SHARE &&
    usual < line * MAX_STEP_LINES &&
    !isUsual(line) &&
    shareOf(pairs.map(stepOf), isUsual) < 0.5
  );
};
