import { isSevere, type Category, type RiskBand } from '@evenhand/api';
import type { Tone } from './palettes';

export type Rating = { label: string; tone: Tone };

export const RISK_BANDS: Record<RiskBand, Rating> = {
  low: { label: 'Low', tone: 'green' },
  medium: { label: 'Medium', tone: 'amber' },
  high: { label: 'High', tone: 'red' },
};

export const CATEGORY_ICONS = {
  auto_renewal: 'repeat',
  arbitration: 'hammer-outline',
  non_compete: 'briefcase-outline',
  personal_guarantee: 'wallet-outline',
  hidden_fee: 'cash-outline',
  one_sided: 'hand-left-outline',
  other: 'flag-outline',
} as const satisfies Record<Category, string>;

export const severityOf = ({ severity }: { severity: number }): Rating => {
  if (isSevere({ severity })) return { label: 'Severe', tone: 'red' };
  if (severity === 3) return { label: 'Serious', tone: 'amber' };
  return { label: severity === 2 ? 'Moderate' : 'Routine', tone: 'blue' };
};
