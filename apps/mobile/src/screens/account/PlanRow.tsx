import { LIMITS, type Entitlement, type Profile } from '@evenhand/api';
import { MenuRow } from '../../components';
import { describeProPeriod } from '../billing/offerText';
import { usePaywall } from '../billing/usePaywall';

type PlanRowProps = { profile?: Profile; entitlement?: Entitlement };

const describePlan = ({ profile, entitlement }: PlanRowProps) => {
  if (!entitlement) return { label: 'Plans', caption: 'Pro and single documents' };
  if (entitlement.pro) return { label: 'Evenhand Pro', caption: describeProPeriod(entitlement) };
  return {
    label: 'Get Pro or a document credit',
    caption: profile && `${profile.freeScansUsed} of ${LIMITS.freeScans} free scans used`,
  };
};

export const PlanRow = (plan: PlanRowProps) => {
  const openPaywall = usePaywall();
  return (
    <MenuRow
      icon="diamond-outline"
      tone="violet"
      onPress={() => openPaywall('account')}
      {...describePlan(plan)}
    />
  );
};
