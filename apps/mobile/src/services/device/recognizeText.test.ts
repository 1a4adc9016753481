jest.mock('./editPhoto', () => ({
  editPhoto: async (_, { quarterTurns }) => {
    const { File, Paths } = require('expo-file-system');
    const copy = new File(Paths.cache, `turned-${quarterTurns}.jpg`);
    copy.create();
    return { uri: copy.uri };
  },
}));

const TILT = 0.05;

const blockOf = (left, top, ...texts) => ({
  text: texts.join('\n'),
  lines: texts.map((text, row) => {
    const corner = (x, y) => ({ x, y: top + row * 30 + y + x * TILT });
    const right = left + text.length * 12;
    return {
      text,
      cornerPoints: [corner(left, 0), corner(right, 0), corner(right, 24), corner(left, 24)],
    };
  }),
});

// The library looks for its native module once, when it is imported.
const recognizeWith = (nativeModule) => {
  jest.resetModules();
  require('react-native').NativeModules.TextRecognition = nativeModule;
  return require('./recognizeText').recognizeText('file:///page.jpg');
};

const textOf = (...blocks) => recognizeWith({ recognize: async () => ({ blocks }) });

test('the photo goes to the Latin model, and a blank page gives no text', async () => {
  const recognize = jest.fn(async () => ({ text: '', blocks: [] }));
  expect(await recognizeWith({ recognize })).toBe('');
  expect(recognize).toHaveBeenCalledWith('file:///page.jpg', 'Latin');
});

test('a tilted fee table is read row by row', async () => {
  const text = await textOf(
    blockOf(0, 0, 'Late fee', 'Lost key', 'Parking'),
    blockOf(0, 120, 'Fees are due at once.'),
    blockOf(700, 0, '$50', '$25.00', 'Included'),
  );
  expect(text).toBe('Late fee\t$50\nLost key\t$25.00\nParking\tIncluded\n\nFees are due at once.');
});

test('two columns of prose stay apart, though one names a sum', async () => {
  const left = blockOf(0, 0, 'The tenant keeps the home clean', 'and reports leaks.');
  const right = blockOf(500, 0, 'A late fee of $50 applies after the', 'fifth day.');
  expect(await textOf(left, right)).toBe(`${left.text}\n\n${right.text}`);
});

const turnedLeft = ({ x, y }, times) =>
  times === 0 ? { x, y } : turnedLeft({ x: y, y: 2_000 - x }, times - 1);

test.each([1, 2, 3])('a page that is %i quarter turns off is read in order', async (turns) => {
  const upright = [blockOf(0, 0, 'This lease renews', 'each year.'), blockOf(0, 90, 'Signed')];
  const asTaken = upright.toReversed().map(({ text, lines }) => ({
    text,
    lines: lines.toReversed().map((line) => ({
      ...line,
      cornerPoints: line.cornerPoints.map((corner) => turnedLeft(corner, turns)),
    })),
  }));
  const recognize = async (uri) => ({
    blocks: uri.includes(`turned-${turns}`) ? upright : asTaken,
  });

  expect(await recognizeWith({ recognize })).toBe('This lease renews\neach year.\n\nSigned');
  expect(require('expo-file-system').Paths.cache.list()).toEqual([]);
});

test('a build without ML Kit rejects, where the library would throw at once', async () => {
  await expect(recognizeWith(undefined)).rejects.toThrow('linked');
});
