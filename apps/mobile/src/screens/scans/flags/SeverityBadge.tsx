import type { Flag } from '@evenhand/api';
import { Badge } from '../../../components';
import { severityOf } from '../../../constants/risk';

export const SeverityBadge = ({ flag }: { flag: Flag }) => {
  const { label, tone } = severityOf(flag);
  return <Badge label={`${label} · ${flag.severity}/5`} tone={tone} />;
};
