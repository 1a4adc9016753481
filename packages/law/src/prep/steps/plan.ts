import type { PrepSection } from '@evenhand/api';
import type { Step } from '../../states/types';
import type { Situation } from '../situation';

/** A step may be switched off with `&&`. */
export type PlannedStep = Step | false | null | undefined;

export type PlannedSection = { key: PrepSection['key']; title: string; steps: PlannedStep[] };

/** The state's own steps. They go before a general step of the same ID, and so replace it. */
export const stateSteps = ({ law, defending }: Situation, key: PrepSection['key']): Step[] => [
  ...(law.bothSides[key] ?? []),
  ...((defending ? law.defendant : law.plaintiff)[key] ?? []),
];
