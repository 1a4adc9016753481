import { LIMITS } from '@evenhand/api';
import { GlassPanel } from '../../components';
import { usePaywall } from '../billing/usePaywall';
import { useScanAllowance } from './useScanAllowance';

export const AllowancePanel = () => {
  const { used, freeLeft, isPro } = useScanAllowance();
  const openPaywall = usePaywall();
  if (isPro)
    return <GlassPanel caption="Evenhand Pro" value={`${LIMITS.proScansPerMonth} scans a month`} />;

  const counter = { caption: 'Free scans used', value: `${used} of ${LIMITS.freeScans}` };
  if (freeLeft > 0) return <GlassPanel {...counter} />;
  return (
    <GlassPanel
      {...counter}
      detail="Get Pro to keep scanning"
      icon="diamond"
      onPress={() => openPaywall('scan')}
    />
  );
};
