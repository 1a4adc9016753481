import TextRecognition, {
  type TextBlock,
  type TextLine,
} from '@react-native-ml-kit/text-recognition';

const MAX_CELL_CHARACTERS = 28;

const isColumnOfSums = ({ lines, text }: TextBlock) =>
  /\$ ?\d|\d ?%/.test(text) && lines.every((line) => line.text.length <= MAX_CELL_CHARACTERS);

/** How far a cell stands to the right of a line, following the line's tilt. Infinite on another row. */
const gapBetween = ({ cornerPoints: line }: TextLine, { cornerPoints: cell }: TextLine) => {
  if (!line || !cell) return Infinity;
  const [topLeft, topRight, , bottomLeft] = line;
  const gap = cell[0].x - topRight.x;
  const rowTop = topRight.y + (gap * (topRight.y - topLeft.y)) / (topRight.x - topLeft.x);
  const sharesRow = Math.abs(cell[0].y - rowTop) < (bottomLeft.y - topLeft.y) / 2;
  return gap > 0 && sharesRow ? gap : Infinity;
};

/** ML Kit gives a table column by column, which parts each fee from its amount. This rejoins them. */
const inReadingOrder = (blocks: TextBlock[]) => {
  const lines = blocks.flatMap((block) => block.lines);
  const nextCell = new Map<TextLine, TextLine>();
  for (const cell of blocks.filter(isColumnOfSums).flatMap((block) => block.lines)) {
    const [nearest] = lines
      .filter((line) => gapBetween(line, cell) < Infinity)
      .sort((a, b) => gapBetween(a, cell) - gapBetween(b, cell));
    if (nearest && !nextCell.has(nearest)) nextCell.set(nearest, cell);
  }

  const moved = new Set(nextCell.values());
  const rowFrom = (line: TextLine): string => {
    const next = nextCell.get(line);
    return next ? `${line.text}\t${rowFrom(next)}` : line.text;
  };
  return blocks
    .map((block) =>
      block.lines
        .filter((line) => !moved.has(line))
        .map(rowFrom)
        .join('\n'),
    )
    .filter(Boolean)
    .join('\n\n');
};

export const recognizeText = async (uri: string) =>
  inReadingOrder((await TextRecognition.recognize(uri)).blocks);
