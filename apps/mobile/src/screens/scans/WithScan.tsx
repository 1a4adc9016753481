import type { Scan } from '@evenhand/api';
import type { ReactNode } from 'react';
import { PlainHeader, QueryState, Screen } from '../../components';
import { hasErrorCode } from '../../utils/errors';
import { useScan } from './useScan';

type WithScanProps = { scanId: string; title: string; children: (scan: Scan) => ReactNode };

/** Stands in for a screen until its scan has loaded. */
export const WithScan = ({ scanId, title, children }: WithScanProps) => {
  const scan = useScan(scanId);
  if (scan.data && !hasErrorCode(scan.error, 'not_found')) return children(scan.data);
  return (
    <Screen header={<PlainHeader title={title} />}>
      <QueryState query={scan} />
    </Screen>
  );
};
