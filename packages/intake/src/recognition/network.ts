import { neighbors } from '../lists';
import { createGraph, type Graph } from './onnx-graph';
import type { Unit } from './trained-data';

/** In pixels, for a line as the network takes it. */
export const LINE_HEIGHT = 36;
export const STEP_WIDTH = 3;
/** The rows that end a line's bands: above its capitals, above its small letters, and at its foot. */
export const BAND_ENDS = [3, 9, LINE_HEIGHT];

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

type Direction = 'forward' | 'reverse';

interface Pass {
  direction?: Direction;
  /** How many steps each sequence has, and the two states that it starts with. */
  given?: [lengths: string, hidden: string, cell: string];
}

const stateSize = (gates: Unit[]) => gates.length / GATE_ORDER.length;

const applyLstm = (
  graph: Graph,
  steps: string,
  gates: Unit[],
  { direction = 'forward', given = ['', '', ''] }: Pass = {},
) => {
  const size = stateSize(gates);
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
  const [all = '', lastHidden = '', lastCell = ''] = graph.applyForMany(
    'DynamicQuantizeLSTM',
    [steps, onInput, onState, bias, ...given, '', ...scaling, ...scaling],
    { hidden_size: size, direction },
    { domain: 'com.microsoft', outputCount: 3 },
  );
  return { all, lastHidden, lastCell };
};

/** Takes one line's pixels by column and row. Gives its edges by row and step. */
const findEdges = ({ apply, floats, indexes }: Graph, pixels: string, filters: Unit[]) => {
  const kernels = floats(trueWeights(filters), [filters.length, 1, 3, 3]);
  const edges = apply('Conv', [pixels, kernels], { pads: [1, 1, 1, 1] });
  // The runtime pools several times faster along any axis but the last, so each takes its turn.
  const window = { kernel_shape: [STEP_WIDTH, 1], strides: [STEP_WIDTH, 1] };
  const byStep = apply('Transpose', [apply('MaxPool', [edges], window)], { perm: [0, 2, 3, 1] });
  const byRow = apply('Transpose', [apply('MaxPool', [byStep], window)], { perm: [0, 2, 1, 3] });
  // The largest is the same before bias and tanh as after, and pooling leaves a ninth of the work.
  const pooled = apply('Tanh', [apply('Add', [byRow, floats(biases(filters))])]);
  return apply('Squeeze', [pooled, indexes(0)]);
};

/** The middle one of three steps of bare paper. */
const blankStep = (graph: Graph, filters: Unit[]) => {
  const width = 3 * STEP_WIDTH;
  const paper = graph.floats(Array<number>(width * LINE_HEIGHT).fill(1), [
    1,
    1,
    width,
    LINE_HEIGHT,
  ]);
  return graph.apply('Gather', [findEdges(graph, paper, filters), graph.indexes(1)], { axis: 1 });
};

/** Reads down each step of a line. In each band, only the steps that are picked for it are run. */
const buildDownward = (filters: Unit[], gates: Unit[]) => {
  const graph = createGraph();
  const { apply, indexes, input } = graph;
  const line = findEdges(graph, input('pixels', 'float32'), filters);
  const edges = apply('Concat', [blankStep(graph, filters), line], { axis: 1 });
  const gather = (values: string, steps: string) =>
    values && apply('Gather', [values, steps], { axis: 1 });
  let [hidden, cell] = ['', ''];
  neighbors([0, ...BAND_ENDS]).forEach((rows, band) => {
    const [picked, sources] = [input(`picked${band}`, 'int32'), input(`sources${band}`, 'int32')];
    const own = apply('Slice', [edges, ...rows.map((row) => indexes(row / STEP_WIDTH))]);
    const { lastHidden, lastCell } = applyLstm(graph, gather(own, picked), gates, {
      given: ['', gather(hidden, picked), gather(cell, picked)],
    });
    [hidden, cell] = [gather(lastHidden, sources), gather(lastCell, sources)];
  });
  return graph.encode({ result: hidden });
};

const toChances = ({ apply, floats }: Graph, steps: string, characters: Unit[]) => {
  const weights = trueWeights(characters);
  const byCharacter = floats(weights, [characters.length, weights.length / characters.length]);
  const scores = apply('MatMul', [steps, apply('Transpose', [byCharacter])]);
  return apply('Softmax', [apply('Add', [scores, floats(biases(characters))])]);
};

/** Takes a few steps of many lines, and goes on from the states that the steps before them left. */
const buildSweep = (gates: Unit[], direction: Direction, characters?: Unit[]) => {
  const graph = createGraph();
  const { apply, indexes, input } = graph;
  const swapAxes = (values: string) => apply('Transpose', [values], { perm: [1, 0, 2] });
  const { all, ...states } = applyLstm(graph, swapAxes(input('steps', 'float32')), gates, {
    direction,
    given: [input('lengths', 'int32'), input('hidden', 'float32'), input('cell', 'float32')],
  });
  const steps = apply('Squeeze', [all, indexes(1)]);
  const result = swapAxes(characters ? toChances(graph, steps, characters) : steps);
  return { model: graph.encode({ result, ...states }), direction, size: stateSize(gates) };
};

/**
 * Tesseract's English network, `[1,36,0,1 Ct3,3,16 Mp3,3 Lfys64 Lfx96 Lrx96 Lfx512 O1c1]`, as ONNX
 * models. One reads down each column, and three sweep along the line. The last gives chances.
 */
export const buildNetwork = (layers: Unit[][]) => {
  const [filters = [], down = [], ahead = [], back = [], aheadAgain = [], characters = []] = layers;
  return {
    downward: buildDownward(filters, down),
    sweeps: [
      buildSweep(ahead, 'forward'),
      buildSweep(back, 'reverse'),
      buildSweep(aheadAgain, 'forward', characters),
    ],
  };
};
