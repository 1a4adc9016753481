import { BIAS } from '@evenhand/reviewer/stages';
import { shuffle, type Random } from './random';
import type { Input } from './vocabulary';

export interface Case {
  /** At least one of these has the label; the one that fits best is learned from. */
  inputs: Input[];
  isPositive: boolean;
  cost: number;
}

const ROUNDS = 12;
const FULL_ROUND_EVERY = 4;
const CHOOSING_ROUND = 2;
const AVERAGED_ROUNDS = 6;
const SETTLED_SLACK = 0.05;

const sumAt = (values: Float32Array, rows: Int32Array): number => {
  let sum = 0;
  for (let index = 0; index < rows.length; index++) sum += values[rows[index] ?? 0] ?? 0;
  return sum;
};

const addAt = (
  values: Float32Array,
  rows: Int32Array,
  amount: number,
  scales?: Float32Array,
): void => {
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index] ?? 0;
    values[row] = (values[row] ?? 0) + amount * (scales?.[row] ?? 1);
  }
};

export const marginOf = (weights: Float32Array, { rows, value }: Input): number =>
  sumAt(weights, rows) * value + BIAS;

/** Gives more freedom to features that are much more, or much less, common in positive cases. */
const sharpened = (freedom: Float32Array, cases: Case[]): Float32Array => {
  const inAll = new Float32Array(freedom.length);
  const inPositive = new Float32Array(freedom.length);
  for (const { inputs, isPositive } of cases) {
    for (const { rows } of inputs) {
      addAt(inAll, rows, 1 / inputs.length);
      if (isPositive) addAt(inPositive, rows, 1 / inputs.length);
    }
  }
  const share = inPositive.reduce((a, b) => a + b, 0) / inAll.reduce((a, b) => a + b, 1);
  return freedom.map((base, row) => {
    const lift = ((inPositive[row] ?? 0) + 1) / ((inAll[row] ?? 0) * share + 1);
    return base * (0.8 + 0.7 * Math.abs(Math.log(lift)));
  });
};

/** A linear support vector machine with squared loss, by dual coordinate descent (Hsieh et al., 2008). */
export const solve = (cases: Case[], baseFreedom: Float32Array, random: Random): Float32Array => {
  const freedom = sharpened(baseFreedom, cases);
  const weights = new Float32Array(freedom.length);
  let average = new Float32Array(freedom.length);

  const constraintOf = ({ inputs, isPositive, cost }: Case) => ({
    input: inputs.reduce((a, b) => (marginOf(weights, b) > marginOf(weights, a) ? b : a)),
    sign: isPositive ? 1 : -1,
    softness: 0.5 / cost,
    pull: 0,
  });
  const constraints = cases.filter(({ inputs }) => inputs.length === 1).map(constraintOf);

  let unsettled = constraints;
  for (let round = 0; round < ROUNDS; round++) {
    if (round === CHOOSING_ROUND) {
      constraints.push(...cases.filter(({ inputs }) => inputs.length > 1).map(constraintOf));
    }
    if (round % FULL_ROUND_EVERY === CHOOSING_ROUND) unsettled = constraints;
    unsettled = shuffle(unsettled, random).filter((constraint) => {
      const { input, sign, softness, pull } = constraint;
      const slack = sign * marginOf(weights, input) - 1 + softness * pull;
      if (pull === 0 && slack >= 0) return slack < SETTLED_SLACK;
      const curvature = sumAt(freedom, input.rows) * input.value ** 2 + softness;
      constraint.pull = Math.max(0, pull - slack / curvature);
      addAt(weights, input.rows, (constraint.pull - pull) * sign * input.value, freedom);
      return true;
    });
    if (round >= ROUNDS - AVERAGED_ROUNDS) {
      average = average.map((sum, row) => sum + (weights[row] ?? 0) / AVERAGED_ROUNDS);
    }
  }
  return average;
};
