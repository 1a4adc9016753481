import { heightOf, widen, widthOf, type Box } from '../layout/boxes';
import { clamp, sum } from '../statistics';
import { drawRuns, findBlobs, findRuns, type Run } from './blobs';
import { MAP_STEP } from './edge-sides';
import { spread } from './extremes';
import { toGray, toSharp, WHITE, type GrayImage } from './gray-image';
import { findPanels, paperLevel, type Panel } from './panels';

/** Room for a panel's shape to grow in. */
const MARGIN = 8;
/** Less is a dark letter that touches one of the panel's rules. */
const MIN_SOLID_AREA = 150;

/**
 * A panel in black, without the rules that run into it and with the letters that break its edge.
 * The edge itself, which would turn into a frame, lies between the inner shape and the outer.
 */
const shapeOf = (runs: Run[], box: Box) => {
  const solid = findBlobs(findRuns(spread(drawRuns(runs, box), 'light', 2)))
    .filter(({ area }) => area >= MIN_SOLID_AREA)
    .flatMap((blob) => blob.runs);
  const core = drawRuns(solid, { left: 0, top: 0, right: widthOf(box), bottom: heightOf(box) });
  const inner = spread(spread(core, 'dark', 6), 'light', 5);
  return { inner: inner.pixels, outer: spread(inner, 'dark', 3).pixels };
};

const invertPanel = (photo: GrayImage, panel: Panel, paper: number, inverted: Uint8Array) => {
  const { pixels, width, height } = photo;
  const { ground, letters, dark, light } = panel;
  const box = widen(ground, MARGIN, MARGIN);
  const { inner, outer } = shapeOf(
    [ground, ...letters].flatMap(({ runs }) => runs),
    box,
  );
  for (let y = Math.max(box.top * MAP_STEP, 0); y < Math.min(box.bottom * MAP_STEP, height); y++) {
    const rowStart = (Math.floor(y / MAP_STEP) - box.top) * widthOf(box) - box.left;
    for (let x = Math.max(box.left * MAP_STEP, 0); x < Math.min(box.right * MAP_STEP, width); x++) {
      const at = rowStart + Math.floor(x / MAP_STEP);
      if (outer[at] === WHITE) continue;
      const own = inner[at] === WHITE ? dark : (pixels[y * width + x] ?? dark);
      const share = clamp((light - own) / (light - dark), 0, 1);
      inverted[y * width + x] = Math.max(paper, light) * share;
    }
  }
};

const invertPanels = (photo: GrayImage, panels: Panel[]): GrayImage => {
  if (panels.length === 0) return photo;
  const paper = paperLevel(photo);
  const pixels = new Uint8Array(photo.pixels);
  for (const panel of panels) invertPanel(photo, panel, paper, pixels);
  return { ...photo, pixels };
};

const countLetters = (panels: Panel[]) => sum(panels.map(({ letters }) => letters.length));

/** Turns light print on a darker ground, from one heading to all of dark mode, into dark on light. */
export const withDarkText = async (photo: GrayImage) => {
  const panels = findPanels(photo);
  const area = sum(panels.map(({ ground }) => ground.area)) * MAP_STEP ** 2;
  if (area < photo.pixels.length / 2) return invertPanels(photo, panels);
  const negative = await toGray(toSharp(photo).negate());
  const lightPanels = findPanels(negative);
  // A page shown in a dark viewer is mostly dark too, yet most of its print is on the page.
  return countLetters(lightPanels) < countLetters(panels)
    ? invertPanels(negative, lightPanels)
    : invertPanels(photo, panels);
};
