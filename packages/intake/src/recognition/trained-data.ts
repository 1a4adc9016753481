import { IOBuffer } from 'iobuffer';
import { range } from '../lists';

/** One output of a layer. Its true weights are these times the scale. */
export interface Unit {
  weights: Int8Array;
  scale: number;
  bias: number;
}

export interface Language {
  /** The character that each output stands for. The last is '', for none. */
  alphabet: string[];
  isKnownWord: (word: string) => boolean;
}

/** Places in the file's table of contents. */
const PARTS = { network: 17, dictionary: 19, characters: 21, codes: 22 };
const HAS_LEARNING_RATES = 64;
const LSTM_GATES = 4;
const EDGE = { letter: 0x7f, isLast: 0x80, endsWord: 0x200, bitsBeforeNode: 10 };

const readList = <Item>(file: IOBuffer, read: () => Item) => range(file.readUint32()).map(read);

const readText = (file: IOBuffer) => file.readUtf8(file.readUint32());

const readUnits = (file: IOBuffer): Unit[] => {
  const [count, length] = [file.skip(1).readInt32(), file.readInt32()];
  file.skip(1);
  const rows = range(count).map(() => file.readArray(length, 'int8'));
  const scales = readList(file, () => file.readFloat64());
  return rows.map((row, index) => {
    const scale = scales[index] ?? 0;
    return { weights: row.subarray(0, -1), scale, bias: (row.at(-1) ?? 0) * scale };
  });
};

const readLayer = (file: IOBuffer): Unit[][] => {
  const kind = readText(file.skip(1));
  const flags = file.skip(2).readInt32();
  // Sizes and names are skipped throughout, since the weights themselves give them.
  readText(file.skip(12));
  switch (kind) {
    case 'Input':
      file.skip(20);
      return [];
    case 'Convolve':
    case 'Maxpool':
      file.skip(8);
      return [];
    case 'Tanh':
    case 'Softmax':
      return [readUnits(file)];
    case 'LSTM':
    case 'SummLSTM':
      file.skip(4);
      return [range(LSTM_GATES).flatMap(() => readUnits(file))];
    default: {
      const inner = readList(file, () => readLayer(file)).flat();
      if (flags & HAS_LEARNING_RATES) readList(file, () => file.readFloat32());
      return inner;
    }
  }
};

/** The dictionary is a graph of letters. A node is a run of edges, and each edge is one number. */
const readDictionary = (file: IOBuffer, characters: string[]) => {
  const halves = file.readArray(2 * file.skip(6).readInt32(), 'uint32');
  const follow = (node: number, letter: number): number | undefined => {
    const edge = halves[2 * node] ?? EDGE.isLast;
    if ((edge & EDGE.letter) === letter) return edge;
    return edge & EDGE.isLast ? undefined : follow(node + 1, letter);
  };
  const has = (word: string, node = 0): boolean => {
    const edge = follow(node, characters.indexOf(word.charAt(0))) ?? 0;
    const next = edge >>> EDGE.bitsBeforeNode;
    return word.length === 1 ? (edge & EDGE.endsWord) > 0 : next > 0 && has(word.slice(1), next);
  };
  return (word: string) => has(word);
};

/** The weighted layers of a Tesseract model in order, and what their outputs mean. */
export const readTrainedData = (bytes: Buffer) => {
  const startOf = (part: number) => Number(bytes.readBigInt64LE(4 + 8 * part));
  const open = (part: number) => new IOBuffer(bytes).seek(startOf(part));
  const characters = bytes
    .toString('utf8', startOf(PARTS.characters), startOf(PARTS.codes))
    .split('\n')
    .slice(1)
    .map((line) => line.split(' ', 1).join().replace('NULL', ' '));
  const coding = open(PARTS.codes);
  const codes = readList(coding, () => coding.skip(5).readInt32());
  const language: Language = {
    alphabet: [
      ...range(Math.max(...codes)).map((code) => characters[codes.indexOf(code)] ?? ''),
      '',
    ],
    isKnownWord: readDictionary(open(PARTS.dictionary), characters),
  };
  return { layers: readLayer(open(PARTS.network)), language };
};
