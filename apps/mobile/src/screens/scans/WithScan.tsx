import type { Scan } from '@evenhand/api';
import type { ReactNode } from 'react';
import { Button, EmptyState, PlainHeader, QueryState, Screen } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import { hasErrorCode } from '../../utils/errors';
import { useScan } from './useScan';

type WithScanProps = { scanId: string; title: string; children: (scan: Scan) => ReactNode };

/** Stands in for a screen until its scan has loaded. */
export const WithScan = ({ scanId, title, children }: WithScanProps) => {
  const navigation = useAppNavigation();
  const scan = useScan(scanId);
  const isGone = hasErrorCode(scan.error, 'not_found');
  if (scan.data && !isGone) return children(scan.data);
  return (
    <Screen header={<PlainHeader title={title} />}>
      {isGone ? (
        <EmptyState
          icon="document-outline"
          title="This scan is not here"
          message="It may have been deleted, alone or with its case."
        >
          <Button
            label="Go to my scans"
            onPress={() => navigation.popTo('Home', { screen: 'Scan' })}
          />
        </EmptyState>
      ) : (
        <QueryState query={scan} />
      )}
    </Screen>
  );
};
