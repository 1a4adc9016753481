import { heightOf, widthOf } from '../layout/boxes';
import { range } from '../lists';
import { DARK, findBlobs, findRuns } from './blobs';
import { lightBothWays } from './even-lighting';
import { cellsAlong, extremeByCell } from './extremes';
import { toGray, toSharp, WHITE, type GrayImage } from './gray-image';
import { paperLevel } from './panels';

/** A sheet's narrowest margin holds a cell of this size. */
const CELL = 16;
/** A cell with this share of the paper's light may be print, whatever lies around it. */
const MIN_PAPER_LIGHT = 0.8;
/** Of the picture. A smaller patch is a gap between flecks. */
const MIN_PAPER_SHARE = 0.02;
const MIN_SURROUNDED_SIDES = 3;
const [SHEET, SURFACE] = [0, WHITE];

/** A map of the large patches of blank or light cells. */
const mapPaper = async (photo: GrayImage, lit: GrayImage): Promise<GrayImage> => {
  const { pixels: darkest, width, height } = extremeByCell(lit, 'dark', CELL);
  const means = await toGray(toSharp(photo).resize(width, height, { fit: 'fill' }));
  const minLight = paperLevel(photo) * MIN_PAPER_LIGHT;
  const cells = darkest.map((level, cell) =>
    level >= DARK || (means.pixels[cell] ?? 0) >= minLight ? SHEET : SURFACE,
  );
  const pixels = new Uint8Array(cells.length).fill(SURFACE);
  const patches = findBlobs(findRuns({ pixels: cells, width, height })).filter(
    (patch) => widthOf(patch) * heightOf(patch) >= cells.length * MIN_PAPER_SHARE,
  );
  for (const { y, left, right } of patches.flatMap(({ runs }) => runs))
    pixels.fill(SHEET, y * width + left, y * width + right);
  return { pixels, width, height };
};

/** The paper and all that lies between, if a textured surface surrounds it. */
const findSheet = ({ pixels: paper, width, height }: GrayImage): GrayImage | undefined => {
  const rows = range(height).map((y) => range(width).map((x) => y * width + x));
  const columns = range(width).map((x) => range(height).map((y) => y * width + x));
  const isPaper = (cell: number) => paper[cell] === SHEET;
  // Two cells in, since the outermost may hold only a frame or a scanner's shadow.
  const sides = [rows, columns].flatMap((lines) => [lines.at(2) ?? [], lines.at(-3) ?? []]);
  const surrounded = sides.filter((side) => !side.some(isPaper));
  if (surrounded.length < MIN_SURROUNDED_SIDES) return undefined;

  const pixels = new Uint8Array(paper);
  for (const line of [...rows, ...columns]) {
    for (const cell of line.slice(line.findIndex(isPaper), line.findLastIndex(isPaper)))
      pixels[cell] = SHEET;
  }
  return { pixels, width, height };
};

const paintAround = (sheet: GrayImage, image: GrayImage, level: number): GrayImage => {
  const pixels = new Uint8Array(image.pixels);
  const columnOf = cellsAlong(image.width, sheet.width);
  cellsAlong(image.height, sheet.height).forEach((row, y) => {
    for (let x = 0; x < image.width; x++) {
      if (sheet.pixels[row * sheet.width + (columnOf[x] ?? 0)] === SURFACE)
        pixels[y * image.width + x] = level;
    }
  });
  return { ...image, pixels };
};

/** The photo evenly lit, without the carpet, cloth or grain around the sheet, which passes for ink. */
export const lightSheet = async (photo: GrayImage) => {
  const lit = await lightBothWays(photo);
  const paper = await mapPaper(photo, lit.outlined);
  const showsPaper = paper.pixels.includes(SHEET);
  const sheet = showsPaper && findSheet(paper);
  if (!sheet) return { ...lit, showsPaper };
  // Lit anew, since the surface had a say in what is white and what is black.
  const { outlined, plain } = await lightBothWays(paintAround(sheet, photo, 0));
  const alone = (image: GrayImage) => paintAround(sheet, image, WHITE);
  return { outlined: alone(outlined), plain: alone(plain), showsPaper };
};
