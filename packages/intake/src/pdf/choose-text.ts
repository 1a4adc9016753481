import type { Recognition } from '../photos/recognize-page';
import { markExact } from '../text/exact-page';
import { countLetters, judgeText } from '../text/judge-text';
import type { TextLayer } from './text-layer';

/** Recognition has found more than the text layer's own words once it is this much longer. */
const MIN_EXTRA_LETTERS = 30;

/** Settles a page whose text layer was in doubt. An empty result leaves the page unread. */
export const chooseText = (layer: TextLayer, recognized: Recognition) => {
  if (recognized.isBlank) return markExact('');
  const extra = countLetters(recognized.text) - countLetters(layer.text);
  if (layer.state === 'illustrated')
    return extra > MIN_EXTRA_LETTERS ? recognized.text : markExact(layer.text);
  if (layer.state === 'sparse' && recognized.text && Math.abs(extra) <= MIN_EXTRA_LETTERS)
    return markExact(layer.text);
  const isOtherLanguage =
    judgeText(layer.text) === 'other_script' && judgeText(recognized.text) !== 'english';
  return isOtherLanguage ? layer.text : recognized.text;
};
