import { touches, widen, type Box } from '../layout/boxes';
import { range } from '../lists';
import { shareOf } from '../statistics';
import { sideBySide } from './letters';

const MIN_LETTERS = 8;
const MIN_LEVEL_SHARE = 0.6;
/** Fewer may be signatures, or lines of brackets and commas. */
const MIN_RAGGED_CHAINS = 12;
// The next two are in letter heights.
const LEVEL = 0.1;
const REACH = 3;
/** In pixels. Noise makes too many chains to compare each with all the others. */
const BAND = 16;

/** In print, nearly every letter starts or ends level with the next. */
export const isRagged = (letters: Box[], tolerance: number) =>
  shareOf(
    sideBySide(letters),
    ([a, b]) => Math.min(Math.abs(a.top - b.top), Math.abs(a.bottom - b.bottom)) <= tolerance,
  ) < MIN_LEVEL_SHARE;

/** Leaves out the flecks of a picture, a carpet or a granite counter, which chain like letters. */
export const withoutTexture = <Chain extends Box & { letters: Box[] }>(
  chains: Chain[],
  letterHeight: number,
) => {
  const isLong = ({ letters }: Chain) => letters.length >= MIN_LETTERS;
  const tolerance = Math.max(letterHeight * LEVEL, 1);
  const ragged = chains.filter((chain) => isLong(chain) && isRagged(chain.letters, tolerance));
  if (ragged.length < MIN_RAGGED_CHAINS) return chains;

  // A chain too short to judge is texture if it lies among texture.
  const reach = letterHeight * REACH;
  const bandsOf = ({ top, bottom }: Box) => {
    const first = Math.max(Math.floor(top / BAND), 0);
    return range(Math.ceil(bottom / BAND) - first).map((offset) => first + offset);
  };
  const shortByBand: Chain[][] = [];
  for (const short of chains.filter((chain) => !isLong(chain)))
    for (const band of bandsOf(short)) (shortByBand[band] ??= []).push(short);
  const texture = new Set(ragged);
  for (const chain of texture) {
    const patch = widen(chain, reach, reach);
    for (const band of bandsOf(patch))
      for (const near of shortByBand[band] ?? []) if (touches(patch, near)) texture.add(near);
  }
  return chains.filter((chain) => !texture.has(chain));
};
