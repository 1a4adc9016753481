import type { Crop } from '../../services/capture';

export type Corner = { x: 'left' | 'right'; y: 'top' | 'bottom' };

const MIN_SIDE = 0.2;

export const clamp = (value: number, low: number, high: number) =>
  Math.min(high, Math.max(low, value));

/**
 * The middle part of a photo that an upright viewfinder showed. A phone held flat over a table may
 * take itself to be on its side, and then the frame lies on its side in the photo too.
 */
export const cropToFrame = (photoAspect: number, uprightAspect: number): Crop => {
  const frameAspect = photoAspect > 1 ? 1 / uprightAspect : uprightAspect;
  const side = (1 - Math.min(1, frameAspect / photoAspect)) / 2;
  const end = (1 - Math.min(1, photoAspect / frameAspect)) / 2;
  return { left: side, top: end, right: 1 - side, bottom: 1 - end };
};

/** The same part of the page after the photo turns a quarter clockwise. */
export const turnCrop = ({ left, top, right, bottom }: Crop): Crop => ({
  left: 1 - bottom,
  top: left,
  right: 1 - top,
  bottom: right,
});

export const moveCorner = (crop: Crop, { x, y }: Corner, across: number, down: number): Crop => ({
  ...crop,
  [x]:
    x === 'left'
      ? clamp(crop.left + across, 0, crop.right - MIN_SIDE)
      : clamp(crop.right + across, crop.left + MIN_SIDE, 1),
  [y]:
    y === 'top'
      ? clamp(crop.top + down, 0, crop.bottom - MIN_SIDE)
      : clamp(crop.bottom + down, crop.top + MIN_SIDE, 1),
});
