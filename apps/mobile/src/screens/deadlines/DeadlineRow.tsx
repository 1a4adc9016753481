import type { Deadline } from '@evenhand/api';
import { nearnessOf } from '@evenhand/law';
import type { ReactNode } from 'react';
import { Badge, RowCard } from '../../components';
import { NEARNESS_TONES } from '../../constants/deadlines';
import { useNow } from '../../utils/useNow';
import { describeDue } from './courtDates';
import { EstimateBadge, NearnessBadge } from './DeadlineBadges';

type DeadlineRowProps = {
  deadline: Pick<Deadline, 'title' | 'dueAt' | 'kind' | 'estimate' | 'done'>;
  zone: string;
  actions?: ReactNode;
  onPress?: () => void;
};

export const DeadlineRow = ({ deadline, zone, ...row }: DeadlineRowProps) => {
  const nearness = nearnessOf(deadline, zone, useNow());
  return (
    <RowCard
      title={deadline.title}
      caption={describeDue(deadline, zone)}
      stripe={deadline.done ? 'green' : NEARNESS_TONES[nearness.status]}
      badges={
        deadline.done ? (
          <Badge label="Done" tone="green" icon="checkmark" />
        ) : (
          <>
            <NearnessBadge nearness={nearness} />
            {deadline.estimate && <EstimateBadge />}
          </>
        )
      }
      {...row}
    />
  );
};
