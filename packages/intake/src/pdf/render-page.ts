import { WHITE, type GrayImage } from '../photos/gray-image';
import type { AnnotatedPage } from './annotations';
import { readMarkedUpWords } from './marked-up-text';
import { readArtwork } from './page-artwork';
import { pixelsIn, rasterize } from './rasterize';

/** A letter page at about 230 dots an inch. */
const PIXELS = 5_000_000;

/** The page without its struck words, which recognition would read like the rest. */
export const renderPage = (page: AnnotatedPage): GrayImage => {
  const image = rasterize(page, PIXELS);
  for (const box of readMarkedUpWords(page, readArtwork(page)).struckBoxes) {
    for (const row of pixelsIn(page, image, box)) row.fill(WHITE);
  }
  return image;
};
