import { heightOf, widen, widthOf } from '../layout/boxes';
import { quantile, sum } from '../statistics';
import { bridgeRuns, drawRuns, findBlobs, findRuns, holesIn, type Blob } from './blobs';
import { DARK_SIDE, FLAT, LIGHT_SIDE, MAP_STEP, mapEdgeSides } from './edge-sides';
import { spread } from './extremes';
import { samplePixels, type GrayImage } from './gray-image';

/** A ground with lighter print on it. Like the sizes below, it is measured on the map of edges. */
export interface Panel {
  ground: Blob;
  letters: Blob[];
  /** The ground's level of gray, and the print's. */
  dark: number;
  light: number;
}

const MIN_GROUND_AREA = 400;
const MIN_LETTER_AREA = 8;
const MIN_CELL_DEPTH = 13;
const MIN_LETTERS = 3;
const MIN_FORKED_LETTERS = 5;
/** A rule has no pixel this far from its edge. */
const SOLID_DEPTH = 2;
const MIN_SOLID_SHARE = 0.03;
// Print stands out this far or is nearly as light as paper. The grain of a table does neither.
const MIN_CONTRAST = 75;
const MIN_PAPER_SHARE = 0.85;

export const paperLevel = ({ pixels }: GrayImage) => quantile(samplePixels(pixels, 1009), 0.9);

const levelsOf = ({ pixels, width }: GrayImage, blobs: Blob[]) =>
  blobs
    .flatMap(({ runs }) => runs)
    .map(({ y, left, right }) => pixels[(y * width + ((left + right) >> 1)) * MAP_STEP] ?? 0);

const inspectHole = (hole: Blob, { pixels, width }: GrayImage) => {
  let [edges, strokes, light] = [0, 0, 0];
  for (const { y, left, right } of hole.runs) {
    if (pixels[y * width + left - 1] === DARK_SIDE) edges++;
    let side = LIGHT_SIDE;
    for (let index = y * width + left; index < y * width + right; index++) {
      const own = pixels[index] ?? FLAT;
      if (own === DARK_SIDE && side === LIGHT_SIDE) strokes++;
      if (own !== FLAT) side = own;
      if (side === LIGHT_SIDE) light++;
    }
  }
  return {
    ...hole,
    isLighter: edges > hole.runs.length * 0.8,
    holdsDarkPrint: strokes > hole.runs.length * 1.2,
    isBlock:
      hole.area > Math.max(widthOf(hole), heightOf(hole)) * MIN_CELL_DEPTH &&
      light > sum(bridgeRuns(hole.runs, Infinity).map(widthOf)) * 0.75,
  };
};

const lettersIn = (ground: Blob, sides: GrayImage) => {
  const holes = holesIn(ground)
    .map((hole) => inspectHole(hole, sides))
    .filter((hole) => hole.isLighter && !hole.holdsDarkPrint);
  // A block is a table's cell or a sheet of paper, unless it is an I among letters of its size.
  const areas = holes.filter((hole) => !hole.isBlock).map(({ area }) => area);
  const maxArea = quantile(areas, 1) * 1.5;
  return holes.filter(({ area }) => area <= maxArea);
};

/** Like an n or a w, and unlike the hole in a dark letter or the gap between two lines in a shadow. */
const isForked = (letter: Blob) =>
  letter.runs.length > heightOf(letter) * 1.25 + 1 && widthOf(letter) < heightOf(letter) * 4;

/** Dark letters have holes too, and many of them where they run together. */
const isPanel = ({ ground, letters: all }: Pick<Panel, 'ground' | 'letters'>) => {
  const letters = all.filter(({ area }) => area >= MIN_LETTER_AREA);
  const innerEdge = sum(letters.map(({ runs }) => runs.length));
  const outerEdge = ground.runs.length - innerEdge;
  const isSparseCell =
    widthOf(ground) > heightOf(ground) * 2 &&
    outerEdge < heightOf(ground) * 1.3 &&
    sum(letters.map(({ area }) => area)) < ground.area * 0.15;
  return (
    (letters.length > 0 && isSparseCell) ||
    (letters.length >= MIN_LETTERS && innerEdge > outerEdge * 1.2) ||
    letters.filter(isForked).length >= Math.max(MIN_FORKED_LETTERS, letters.length * 0.2)
  );
};

/** Unlike a table's rules or a cloth's threads, which enclose light shapes too. */
const isSolid = (ground: Blob) => {
  const drawn = drawRuns(ground.runs, widen(ground, SOLID_DEPTH, SOLID_DEPTH));
  const core = findRuns(spread(drawn, 'light', SOLID_DEPTH));
  return sum(core.map(widthOf)) > ground.area * MIN_SOLID_SHARE;
};

export const findPanels = (photo: GrayImage): Panel[] => {
  const sides = mapEdgeSides(photo);
  const nearlyPaper = paperLevel(photo) * MIN_PAPER_SHARE;
  return findBlobs(findRuns(sides, LIGHT_SIDE))
    .filter(({ area }) => area >= MIN_GROUND_AREA)
    .map((ground) => ({ ground, letters: lettersIn(ground, sides) }))
    .filter((panel) => isPanel(panel) && isSolid(panel.ground))
    .map((panel) => ({
      ...panel,
      dark: quantile(levelsOf(photo, [panel.ground]), 0.1),
      light: quantile(levelsOf(photo, panel.letters), 0.98),
    }))
    .filter(
      ({ dark, light }) => light - dark >= MIN_CONTRAST || (light > dark && light >= nearlyPaper),
    );
};
