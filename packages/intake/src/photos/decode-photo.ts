import { AppError } from '@evenhand/api';
import sharp from 'sharp';
import { clamp } from '../statistics';
import { toGray } from './gray-image';

const MAX_MEGAPIXELS = 65;
/** Recognition misses small type below the first, and gains nothing above the second. */
const MIN_WORKING_PIXELS = 3_000_000;
const MAX_WORKING_PIXELS = 5_000_000;
const MAX_ENLARGEMENT = 2;
const MAX_WORKING_SIDE = 20_000;
/** Both black and white text show against it. */
const BEHIND_TRANSPARENCY = '#bbbbbb';

const ENDINGS: Record<string, string> = { jpeg: 'ffd9', png: '6082' };

/** Reads only the header. */
const measurePhoto = async (file: Uint8Array) => {
  const photo = await sharp(file, { limitInputPixels: false }).metadata();
  if (photo.width * photo.height > MAX_MEGAPIXELS * 1e6) {
    throw new AppError(
      'file_too_large',
      `A photo can have ${MAX_MEGAPIXELS} megapixels at most. Retake it at the camera's standard size.`,
    );
  }
  return photo;
};

/** sharp's own builds leave out the decoder that iPhone photos need. */
const openHeic = async (file: Uint8Array) => {
  const { default: decodeHeic } = await import('heic-decode');
  const { data, width, height } = await decodeHeic({ buffer: file });
  return sharp(data, { raw: { width, height, channels: 4 } });
};

export const decodePhoto = async (file: Uint8Array) => {
  const { width, height, compression } = await measurePhoto(file);
  const area = width * height;
  const workingArea = clamp(area, MIN_WORKING_PIXELS, MAX_WORKING_PIXELS);
  const scale = Math.min(Math.sqrt(workingArea / area), MAX_ENLARGEMENT);
  const side = Math.min(Math.round(Math.max(width, height) * scale), MAX_WORKING_SIDE);
  const photo =
    compression === 'hevc'
      ? await openHeic(file)
      : sharp(file, { autoOrient: true, failOn: 'truncated' });
  return toGray(
    photo.flatten({ background: BEHIND_TRANSPARENCY }).resize(side, side, { fit: 'inside' }),
  );
};

/** Decodes a photo only if it doesn't end as a whole JPEG or PNG does. */
export const checkPhoto = async (file: Uint8Array) => {
  const { format } = await measurePhoto(file);
  const ending = ENDINGS[format];
  if (ending && Buffer.from(file.subarray(-2)).toString('hex') !== ending) await decodePhoto(file);
};
