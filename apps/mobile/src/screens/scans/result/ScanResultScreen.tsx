import { Screen } from '../../../components';
import type { ScreenProps } from '../../../navigation/routes';
import { PaperReport } from '../../papers/PaperReport';
import { isUnderWay } from '../useScan';
import { WithScan } from '../WithScan';
import { Review } from './Review';
import { ScanFailure } from './ScanFailure';
import { ScanHeader } from './ScanHeader';
import { ScanProgress } from './ScanProgress';

export const ScanResultScreen = ({ route }: ScreenProps<'ScanResult'>) => (
  <WithScan scanId={route.params.scanId} title="Review">
    {(scan) => {
      const header = <ScanHeader scan={scan} />;
      if (scan.status === 'done') return <Review scan={scan} header={header} />;
      if (scan.paper)
        return (
          <PaperReport
            paper={scan.paper}
            caseId={scan.caseId ?? undefined}
            header={header}
            note="This is not a contract, so it has no score. No scan was used."
          />
        );
      return (
        <Screen header={header}>
          {isUnderWay(scan) ? <ScanProgress scan={scan} /> : <ScanFailure scan={scan} />}
        </Screen>
      );
    }}
  </WithScan>
);
