/** Places the words of a drawing in fixed-width type, half an em to a character. */
export const typeset = (lines: string[], left = 0, top = 0) =>
  lines.flatMap((line, row) =>
    [...line.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
      text,
      left: left + index * 5,
      right: left + (index + text.length) * 5 + 2,
      baseline: top + row * 12,
      size: 10,
      followsSpace: true,
    })),
  );
