import { WHITE, type GrayImage } from './gray-image';

/** Longer than any stroke of a letter. */
const MIN_LENGTH = 90;
const MAX_THICKNESS = 6;
/** Hairlines photograph paler than letters do. */
const FAINT = 205;
const MIN_CONTRAST = 25;
/** Longer than any word. */
const SURE_LENGTH = 3 * MIN_LENGTH;
/** In levels of gray from one pixel to the next, over the darkness of the run. */
const MAX_RIPPLE = 0.06;

/** Erases table rules, underlines and the paper's edge, which hide the words that touch them. */
export const eraseRules = (image: GrayImage): GrayImage => {
  const { pixels, width, height } = image;
  const erased = new Uint8Array(pixels);
  const isDark = (index: number) => (pixels[index] ?? WHITE) < FAINT;

  // Bold or blurred letters run together too, but they ripple where a rule is even.
  const isEven = (start: number, end: number, along: number) => {
    let excess = 0;
    for (let index = start + along; index < end; index += along) {
      const own = pixels[index] ?? WHITE;
      excess += Math.abs(own - (pixels[index - along] ?? WHITE)) - (WHITE - own) * MAX_RIPPLE;
    }
    return excess < 0;
  };

  // A line under a highlighter is one long run too, but it has no paper beside it.
  const isSurelyRule = (start: number, end: number, along: number, across: number) => {
    if (end - start < SURE_LENGTH * along) return false;
    const offset = across * MAX_THICKNESS;
    let balance = 0;
    for (let index = start; index < end; index += along)
      balance += isDark(index - offset) && isDark(index + offset) ? -1 : 1;
    return balance > 0;
  };

  const eraseIfThin = (start: number, end: number, along: number, across: number) => {
    const isLighter = (offset: number) => {
      let surplus = 0;
      for (let index = start; index < end; index += along) {
        surplus += (pixels[index + offset] ?? WHITE) - (pixels[index] ?? WHITE) - MIN_CONTRAST;
      }
      return surplus > 0;
    };
    if (!isLighter(across * MAX_THICKNESS) || !isLighter(-across * MAX_THICKNESS)) return;
    // An upright rule's soft edges would be read as a 1 beside a cell's figure.
    for (let index = start; index < end; index += along)
      erased[index - 1] = erased[index] = erased[index + 1] = WHITE;
  };

  const scan = (first: number, length: number, along: number, across: number) => {
    const last = first + length * along;
    for (let end = first; end < last; end += MIN_LENGTH * along) {
      if (!isDark(end)) continue;
      let start = end;
      while (start > first && isDark(start - along)) start -= along;
      while (end < last && isDark(end)) end += along;
      if (end - start < MIN_LENGTH * along) continue;
      if (isSurelyRule(start, end, along, across) || isEven(start, end, along))
        eraseIfThin(start, end, along, across);
    }
  };

  for (let y = 0; y < height; y++) scan(y * width, width, 1, width);
  for (let x = 0; x < width; x++) scan(x, height, width, 1);
  return { ...image, pixels: erased };
};
