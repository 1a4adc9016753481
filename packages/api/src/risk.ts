import { z } from 'zod';

export const riskBandSchema = z.enum(['low', 'medium', 'high']);

export type RiskBand = z.infer<typeof riskBandSchema>;

const SEVERITY_SUM_AT_FULL_RISK = 25;

export const pointsFor = (severity: number): number =>
  Math.round((severity * 100) / SEVERITY_SUM_AT_FULL_RISK);

export const riskScoreOf = (flags: readonly { severity: number }[]): number =>
  Math.min(100, pointsFor(flags.reduce((sum, flag) => sum + flag.severity, 0)));

export const riskBandOf = (score: number): RiskBand => {
  if (score <= 33) return 'low';
  return score <= 66 ? 'medium' : 'high';
};

/** One such clause keeps a result from being shown as safe, whatever its score. */
export const isSevere = (flag: { severity: number }): boolean => flag.severity >= 4;
