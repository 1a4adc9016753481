import { createGraph, type Graph } from './onnx-graph';
import type { Unit } from './trained-data';

/** In pixels, for a line as the network takes it. */
export const LINE_HEIGHT = 36;
export const STEP_WIDTH = 3;

/** Where Tesseract keeps the gates that ONNX wants in order: input, output, forget and cell. */
const GATE_ORDER = [1, 3, 2, 0];

const trueWeights = (units: Unit[]) =>
  units.flatMap(({ weights, scale }) => Array.from(weights, (weight) => weight * scale));

const biases = (units: Unit[]) => units.map(({ bias }) => bias);

/** A matrix with a column for each unit. */
const asColumns = (graph: Graph, columns: Int8Array[]) => {
  const height = columns[0]?.length ?? 0;
  const matrix = new Int8Array(height * columns.length);
  columns.forEach((column, x) =>
    column.forEach((weight, y) => (matrix[y * columns.length + x] = weight)),
  );
  return graph.bytes(matrix, [1, height, columns.length]);
};

interface Pass {
  direction?: 'forward' | 'reverse';
  /** How many steps each sequence has. Without it, all are run and only the last is kept. */
  lengths?: string;
}

const applyLstm = (
  graph: Graph,
  steps: string,
  gates: Unit[],
  { direction = 'forward', lengths = '' }: Pass = {},
) => {
  const size = gates.length / GATE_ORDER.length;
  const units = GATE_ORDER.flatMap((gate) => gates.slice(gate * size, (gate + 1) * size));
  const onInput = asColumns(
    graph,
    units.map(({ weights }) => weights.subarray(0, -size)),
  );
  const onState = asColumns(
    graph,
    units.map(({ weights }) => weights.subarray(-size)),
  );
  const bias = graph.floats([...biases(units), ...units.map(() => 0)], [1, 2 * units.length]);
  const scaling = [
    graph.floats(
      units.map(({ scale }) => scale),
      [1, units.length],
    ),
    graph.bytes(new Int8Array(units.length), [1, units.length]),
  ];
  const states = graph.apply(
    'DynamicQuantizeLSTM',
    [steps, onInput, onState, bias, lengths, '', '', '', ...scaling, ...scaling],
    { hidden_size: size, direction },
    { domain: 'com.microsoft', outputIndex: lengths ? 0 : 1 },
  );
  return graph.apply('Squeeze', [states, graph.indexes(lengths ? 1 : 0)]);
};

/**
 * Tesseract's English network, `[1,36,0,1 Ct3,3,16 Mp3,3 Lfys64 Lfx96 Lrx96 Lfx512 O1c1]`, as an
 * ONNX model. It takes pixels by line, column and row, and gives chances by line, step and character.
 */
export const buildNetwork = (layers: Unit[][]) => {
  const [filters = [], down = [], ahead = [], back = [], aheadAgain = [], characters = []] = layers;
  const graph = createGraph();
  const { apply, floats, indexes } = graph;
  const pixels = graph.input('pixels', 'float32');
  const lengths = graph.input('lengths', 'int32');

  const kernels = floats(trueWeights(filters), [filters.length, 1, 3, 3]);
  const edges = apply('Conv', [pixels, kernels, floats(biases(filters))], { pads: [1, 1, 1, 1] });
  const window = [STEP_WIDTH, STEP_WIDTH];
  // The largest is the same before tanh as after, and pooling first leaves a ninth of the work.
  const pooled = apply('Tanh', [
    apply('MaxPool', [edges], { kernel_shape: window, strides: window }),
  ]);

  // Each column of each line is read from top to bottom, and becomes one step.
  const byRow = apply('Transpose', [pooled], { perm: [3, 2, 0, 1] });
  const columns = applyLstm(graph, apply('Reshape', [byRow, indexes(0, -1, filters.length)]), down);
  const byStep = apply('Concat', [apply('Shape', [byRow], { start: 1, end: 3 }), indexes(-1)], {
    axis: 0,
  });

  let steps = apply('Reshape', [columns, byStep]);
  steps = applyLstm(graph, steps, ahead, { lengths });
  steps = applyLstm(graph, steps, back, { lengths, direction: 'reverse' });
  steps = applyLstm(graph, steps, aheadAgain, { lengths });

  const weights = trueWeights(characters);
  const byCharacter = floats(weights, [characters.length, weights.length / characters.length]);
  const scores = apply('MatMul', [steps, apply('Transpose', [byCharacter])]);
  const chances = apply('Softmax', [apply('Add', [scores, floats(biases(characters))])]);
  return graph.encode(apply('Transpose', [chances], { perm: [1, 0, 2] }));
};
