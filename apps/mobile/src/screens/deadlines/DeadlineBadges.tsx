import type { Nearness } from '@evenhand/api';
import { Badge } from '../../components';
import { NEARNESS_TONES } from '../../constants/deadlines';

export const NearnessBadge = ({ nearness }: { nearness: Nearness }) => (
  <Badge label={nearness.label} tone={NEARNESS_TONES[nearness.status]} />
);

export const EstimateBadge = () => (
  <Badge label="Estimate" tone="amber" icon="calculator-outline" />
);
