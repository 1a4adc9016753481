import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import type { Capture, Crop } from '../capture';

/** About 230 dots an inch on a letter page: enough for fine print. */
const MAX_PIXELS = 5_000_000;
const JPEG_QUALITY = 0.8;

// Each edge is rounded by itself, since Android throws on a crop that is one pixel too large.
const inPixels = ({ left, top, right, bottom }: Crop, { width, height }: ImageRef) => {
  const originX = Math.round(left * width);
  const originY = Math.round(top * height);
  return {
    originX,
    originY,
    width: Math.round(right * width) - originX,
    height: Math.round(bottom * height) - originY,
  };
};

// A decoded photo takes some 50 MB, which thirty pages cannot leave to the garbage collector.
const withRendered = async <Result>(
  context: ImageManipulatorContext,
  work: (image: ImageRef) => Promise<Result>,
) => {
  const image = await context.renderAsync().finally(() => context.release());
  return work(image).finally(() => image.release());
};

// iOS redraws the whole photo on the main thread for any turn, even one of no degrees.
const turn = (photo: ImageManipulatorContext, quarterTurns: number) =>
  quarterTurns === 0 ? photo : photo.rotate(quarterTurns * 90);

export const editPhoto: Capture['editPhoto'] = async (uri, { quarterTurns, cropFor }) =>
  withRendered(turn(ImageManipulator.manipulate(uri), quarterTurns), async (turned) => {
    const uncroppedAspect = turned.width / turned.height;
    const crop = cropFor(uncroppedAspect);
    const area = inPixels(crop, turned);
    const scale = Math.sqrt(MAX_PIXELS / (area.width * area.height));
    const page = ImageManipulator.manipulate(turned).crop(area);
    if (scale < 1) page.resize({ width: Math.round(area.width * scale) });
    const saved = await withRendered(page, (image) =>
      image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
    );
    return { uri: saved.uri, quarterTurns, crop, uncroppedAspect };
  });
