import { LIMITS, type Entitlement, type Profile } from '@evenhand/api';
import { MenuRow } from '../../components';
import { describeProPeriod } from '../billing/offerText';
import { usePaywall } from '../billing/usePaywall';

type PlanRowProps = { profile?: Profile; entitlement?: Entitlement };

export const PlanRow = ({ profile, entitlement }: PlanRowProps) => {
  const openPaywall = usePaywall();
  const text = entitlement?.pro
    ? { label: 'Evenhand Pro', caption: describeProPeriod(entitlement) }
    : {
        label: 'Get Pro or a document credit',
        caption: profile && `${profile.freeScansUsed} of ${LIMITS.freeScans} free scans used`,
      };

  return (
    <MenuRow
      icon="diamond-outline"
      tone="violet"
      onPress={() => openPaywall('account')}
      {...text}
    />
  );
};
