import { WHOLE_PHOTO } from '../../services/capture';
import { cropToFrame, moveCorner, turnCrop } from './crop';

test('a photo is cut to the part that the frame showed', () => {
  expect(cropToFrame(2, 1)).toEqual({ left: 0.25, top: 0, right: 0.75, bottom: 1 });
  expect(cropToFrame(0.5, 1)).toEqual({ left: 0, top: 0.25, right: 1, bottom: 0.75 });
});

test('a photo that comes out sideways loses none of what the frame showed', () => {
  expect(cropToFrame(2, 0.8)).toEqual(turnCrop(cropToFrame(0.5, 0.8)));
});

test('the top left of a photo is at the top right after a turn', () => {
  expect(turnCrop({ left: 0, top: 0, right: 0.5, bottom: 0.25 })).toEqual({
    left: 0.75,
    top: 0,
    right: 1,
    bottom: 0.5,
  });
});

test('a corner neither leaves the photo nor crosses the opposite one', () => {
  expect(moveCorner(WHOLE_PHOTO, { x: 'left', y: 'bottom' }, 5, 5)).toEqual({
    ...WHOLE_PHOTO,
    left: 0.8,
  });
  expect(moveCorner(WHOLE_PHOTO, { x: 'right', y: 'top' }, -5, -5)).toEqual({
    ...WHOLE_PHOTO,
    right: 0.2,
  });
});
