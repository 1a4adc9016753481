import { editPhoto } from './editPhoto';

const mockHeld = new Set();

// Sizes follow the native module's: it throws on a crop that passes the edge or a released image.
jest.mock('expo-image-manipulator', () => {
  const held = (shared) => {
    mockHeld.add(shared);
    return Object.assign(shared, { release: () => mockHeld.delete(shared) });
  };
  const manipulate = (source) => {
    if (typeof source !== 'string' && !mockHeld.has(source)) throw new Error('Already released');
    let [width, height] =
      typeof source === 'string' ? source.split('x').map(Number) : [source.width, source.height];
    const sized = (...size) => {
      [width, height] = size;
      return context;
    };
    const context = held({
      rotate: (degrees) => (degrees % 180 ? sized(height, width) : context),
      resize: (to) => sized(to.width, Math.round((height * to.width) / width)),
      crop: (area) => {
        if (area.originX + area.width > width || area.originY + area.height > height)
          throw new Error('Invalid crop');
        return sized(area.width, area.height);
      },
      renderAsync: async () => {
        if (!width) throw new Error('Could not load the image');
        return held({
          width,
          height,
          saveAsync: async ({ format }) => ({ uri: `${width}x${height}.${format}` }),
        });
      },
    });
    return context;
  };
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

const WHOLE = { left: 0, top: 0, right: 1, bottom: 1 };

afterEach(() => expect(mockHeld.size).toBe(0));

test.each([
  ['a large photo shrinks', '3000x4000', 0, WHOLE, '1936x2581.jpeg'],
  ['a small one is not enlarged', '600x800', 0, WHOLE, '600x800.jpeg'],
  ['a long screenshot keeps a readable width', '1000x5000', 0, WHOLE, '1000x5000.jpeg'],
  ['the crop applies after the turn', '800x600', 1, { ...WHOLE, bottom: 0.5 }, '600x400.jpeg'],
  [
    'rounding never passes the edge',
    '1001x1001',
    0,
    { ...WHOLE, left: 0.5, top: 0.5 },
    '500x500.jpeg',
  ],
])('%s', async (_, photo, quarterTurns, crop, uri) => {
  expect(await editPhoto(photo, { quarterTurns, cropFor: () => crop })).toMatchObject({
    uri,
    crop,
  });
});

test('a photo that cannot be decoded rejects', async () => {
  await expect(editPhoto('damaged', { quarterTurns: 0, cropFor: () => WHOLE })).rejects.toThrow(
    'Could not load',
  );
});
