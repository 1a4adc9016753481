import TextRecognition, {
  type TextBlock,
  type TextLine,
} from '@react-native-ml-kit/text-recognition';
import { File } from 'expo-file-system';
import { WHOLE_PHOTO } from '../capture';
import { editPhoto } from './editPhoto';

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

/** The clockwise quarter turns that make most of the text run from left to right. */
const turnsToUpright = (blocks: TextBlock[]) => {
  const run = { across: 0, down: 0 };
  for (const { cornerPoints } of blocks.flatMap((block) => block.lines)) {
    if (!cornerPoints) continue;
    const [start, end] = cornerPoints;
    run.across += end.x - start.x;
    run.down += end.y - start.y;
  }
  return (4 - Math.round(Math.atan2(run.down, run.across) / (Math.PI / 2))) % 4;
};

const findBlocks = async (uri: string) => (await TextRecognition.recognize(uri)).blocks;

/**
 * Android's camera goes by the phone's last tilt, so a page on a table can come out turned.
 * ML Kit reads such a page, but gives its lines in the wrong order.
 */
export const recognizeText = async (uri: string) => {
  const blocks = await findBlocks(uri);
  const quarterTurns = turnsToUpright(blocks);
  if (quarterTurns === 0) return inReadingOrder(blocks);

  const upright = await editPhoto(uri, { quarterTurns, cropFor: () => WHOLE_PHOTO });
  return inReadingOrder(
    await findBlocks(upright.uri).finally(() => new File(upright.uri).delete()),
  );
};
