import type { ErrorCode, ScanSummary } from '@evenhand/api';
import { AppText, IconButton, RowCard } from '../../components';
import type { Rating } from '../../constants/risk';
import { useAppNavigation } from '../../navigation/routes';
import { formatMadeOn } from '../../utils/dates';
import { countOf } from '../../utils/words';
import { useDeleteScan } from './useDeleteScan';
import { isUnderWay } from './useScan';
import { verdictOf } from './verdict';

const NOT_CONTRACTS: Partial<Record<ErrorCode, Rating>> = {
  court_paper: { label: 'Court paper', tone: 'amber' },
  urgent_court_paper: { label: 'Urgent court paper', tone: 'red' },
  collection_letter: { label: 'Collection letter', tone: 'blue' },
};

const statusOf = (scan: ScanSummary): Rating => {
  if (isUnderWay(scan)) return { label: 'In progress', tone: 'blue' };
  if (scan.status === 'done') return verdictOf(scan);
  return (scan.errorCode && NOT_CONTRACTS[scan.errorCode]) ?? { label: 'Failed', tone: 'neutral' };
};

export const describeScan = ({ createdAt, pageCount }: ScanSummary) =>
  `${formatMadeOn(createdAt)} · ${countOf(pageCount, 'page')}`;

export const ScanRow = ({ scan }: { scan: ScanSummary }) => {
  const navigation = useAppNavigation();
  const deleteScan = useDeleteScan(scan);
  const { label, tone } = statusOf(scan);
  return (
    <RowCard
      stripe={tone}
      title={scan.title}
      caption={describeScan(scan)}
      badges={
        <AppText variant="label" color={tone}>
          {scan.riskScore === null ? label : `Score ${scan.riskScore} · ${label}`}
        </AppText>
      }
      actions={
        <IconButton
          icon="trash-outline"
          kind="bare"
          label={`Delete ${scan.title}`}
          onPress={deleteScan}
        />
      }
      onPress={() => navigation.navigate('ScanResult', { scanId: scan.id })}
    />
  );
};
