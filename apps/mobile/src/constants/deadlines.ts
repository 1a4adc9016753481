import type { Deadline, Nearness } from '@evenhand/api';
import type { Tone } from './palettes';

export const ESTIMATE_NOTE = 'Estimate, verify with the court';

export const DEADLINE_KIND_LABELS: Record<Deadline['kind'], string> = {
  answer_due: 'Answer due',
  hearing: 'Hearing',
  filing: 'Filing',
  other: 'Other',
};

export const NEARNESS_TONES: Record<Nearness['status'], Tone> = {
  passed: 'red',
  today: 'red',
  soon: 'amber',
  later: 'brand',
};
