import { env, InferenceSession, Tensor } from 'onnxruntime-web';
import { inkDepths, pickInked } from './inked-steps';
import { BAND_ENDS, buildNetwork, LINE_HEIGHT } from './network';
import { featureCount, joinLine, SLICE_STEPS, toSlices, type Line, type Slice } from './slices';
import type { Unit } from './trained-data';

type Sweep = ReturnType<typeof buildNetwork>['sweeps'][number];

// A second thread adds a third to the CPU time.
env.wasm.numThreads = 1;

const floatsOf = (output: Tensor | undefined) =>
  (output?.data ?? new Float32Array()) as Float32Array;

/** Lines that have ended drop off the end of a state, and those that begin join it with zeros. */
const carryOver = (state: Tensor | undefined, lineCount: number, size: number) => {
  const values = new Float32Array(lineCount * size);
  values.set(floatsOf(state).subarray(0, values.length));
  return new Tensor(values, [1, lineCount, size]);
};

const startSweep = async ({ model, direction, size }: Sweep) => {
  const session = await InferenceSession.create(model);
  const inTurn = (slices: Slice[]) => (direction === 'reverse' ? slices.toReversed() : slices);
  return async (slices: Slice[]) => {
    const swept: Slice[] = [];
    let outputs: InferenceSession.ReturnType = {};
    for (const slice of inTurn(slices)) {
      const { lengths, values } = slice;
      const count = lengths.length;
      outputs = await session.run({
        steps: new Tensor(values, [count, SLICE_STEPS, featureCount(slice)]),
        lengths: new Tensor('int32', lengths),
        hidden: carryOver(outputs.lastHidden, count, size),
        cell: carryOver(outputs.lastCell, count, size),
      });
      swept.push({ lengths, values: floatsOf(outputs.result) });
    }
    return inTurn(swept);
  };
};

export const startNetwork = async (layers: Unit[][]) => {
  const models = buildNetwork(layers);
  const downward = await InferenceSession.create(models.downward);
  const sweeps = await Promise.all(models.sweeps.map(startSweep));
  return {
    /** A line's features, from its pixels by column and row. */
    readDown: async (pixels: Float32Array): Promise<Line> => {
      const depths = inkDepths(pixels);
      const feeds: Record<string, Tensor> = {
        pixels: new Tensor(pixels, [1, 1, pixels.length / LINE_HEIGHT, LINE_HEIGHT]),
      };
      BAND_ENDS.forEach((endRow, band) => {
        for (const [name, steps] of Object.entries(pickInked(depths, endRow)))
          feeds[`${name}${band}`] = new Tensor('int32', steps);
      });
      const withBlank = floatsOf((await downward.run(feeds)).result);
      const steps = depths.length;
      return { steps, values: withBlank.subarray(withBlank.length / (steps + 1)) };
    },
    /**
     * Each character's chances, from the features of lines that are longest first. They are run a
     * slice at a time, so that a short line isn't padded to the longest.
     */
    readAlong: async (lines: Line[]) => {
      let slices = toSlices(lines);
      for (const sweep of sweeps) slices = await sweep(slices);
      return lines.map((_, place) => joinLine(slices, place));
    },
  };
};
