import sharp, { type Sharp } from 'sharp';

/** One byte a pixel, row by row; 0 is black. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export const WHITE = 255;

export const toSharp = ({ pixels, width, height }: GrayImage) =>
  sharp(pixels, { raw: { width, height, channels: 1 } });

export const toGray = async (image: Sharp): Promise<GrayImage> => {
  const { data, info } = await image.grayscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
};
