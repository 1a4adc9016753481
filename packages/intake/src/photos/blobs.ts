import { heightOf, widthOf, type Box } from '../layout/boxes';
import { plainImage, WHITE, type GrayImage } from './gray-image';

/** Dark pixels side by side in one row, from `left` up to but not including `right`. */
export interface Run {
  y: number;
  left: number;
  right: number;
}

/** Runs that touch one another. */
export interface Blob<Part = Run> extends Box {
  runs: Part[];
  area: number;
}

/** On an evenly lit page, anything darker is ink. */
export const DARK = 150;
/** On paper with no grain, gray print and a letter's hairlines may be this pale. */
export const PALEST_INK = 195;

/** Most of a page is bare, and is passed over four pixels at a time. */
const FOUR_WHITES = ~0;

export const findRuns = ({ pixels, width, height }: GrayImage, dark = DARK) => {
  const runs: Run[] = [];
  const fours = new DataView(pixels.buffer, pixels.byteOffset, pixels.length);
  for (let y = 0; y < height; y++) {
    const [start, end] = [y * width, (y + 1) * width];
    for (let index = start; index < end; index++) {
      while (index + 4 < end && fours.getInt32(index, true) === FOUR_WHITES) index += 4;
      if ((pixels[index] ?? WHITE) >= dark) continue;
      const left = index - start;
      while (index < end && (pixels[index] ?? WHITE) < dark) index++;
      runs.push({ y, left, right: index - start });
    }
  }
  return runs;
};

/** A picture of a box, with the runs in black. */
export const drawRuns = (runs: Run[], box: Box): GrayImage => {
  const drawn = plainImage(widthOf(box), heightOf(box));
  for (const { y, left, right } of runs) {
    const start = (y - box.top) * drawn.width - box.left;
    drawn.pixels.fill(0, start + left, start + right);
  }
  return drawn;
};

/** The runs must be in reading order. */
export const findBlobs = <Part extends Run>(runs: Part[]): Blob<Part>[] => {
  const parents = Int32Array.from(runs.keys());
  const rootOf = (start: number) => {
    let index = start;
    while (parents[index] !== index) index = parents[index] = parents[parents[index] ?? 0] ?? 0;
    return index;
  };

  let first = 0;
  runs.forEach((run, index) => {
    for (let other = first, above = runs[other]; above && above.y < run.y; above = runs[++other]) {
      if (above.y < run.y - 1 || above.right < run.left) first = other + 1;
      else if (above.left > run.right) break;
      else parents[rootOf(index)] = rootOf(other);
    }
  });

  const blobs = new Map<number, Blob<Part>>();
  runs.forEach((run, index) => {
    const { y, left, right } = run;
    const blob = blobs.get(rootOf(index)) ?? { left, right, top: y, bottom: y, runs: [], area: 0 };
    blob.left = Math.min(blob.left, left);
    blob.right = Math.max(blob.right, right);
    blob.bottom = y + 1;
    blob.area += right - left;
    if (blob.runs.push(run) === 1) blobs.set(rootOf(index), blob);
  });
  return [...blobs.values()];
};

/** Joins runs that lie in one row and at most `maxGap` apart, and puts them in reading order. */
export const bridgeRuns = <Part extends Run>(runs: Part[], maxGap: number) => {
  const bridged: (Run & { parts: Part[] })[] = [];
  for (const run of runs.toSorted((a, b) => a.y - b.y || a.left - b.left)) {
    const last = bridged.at(-1);
    if (last?.y === run.y && run.left - last.right <= maxGap) {
      last.right = Math.max(last.right, run.right);
      last.parts.push(run);
    } else {
      bridged.push({ y: run.y, left: run.left, right: run.right, parts: [run] });
    }
  }
  return bridged;
};

/** The areas that a blob encloses, each with whatever lies inside it. */
export const holesIn = ({ runs, left, right, top, bottom }: Blob) => {
  const gaps: Run[] = [];
  runs.forEach((run, index) => {
    const { y } = run;
    const next = runs[index + 1];
    if (runs[index - 1]?.y !== y) gaps.push({ y, left: left - 1, right: run.left });
    gaps.push({ y, left: run.right, right: next?.y === y ? next.left : right + 1 });
  });
  return findBlobs(gaps).filter(
    (gap) => gap.left > left && gap.right < right && gap.top > top && gap.bottom < bottom,
  );
};
