import { Button, Column, EmptyState, QueryState } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import { ScanRow } from '../scans/ScanRow';
import { useScans } from '../scans/useScans';

export const CaseScans = ({ caseId }: { caseId: string }) => {
  const navigation = useAppNavigation();
  const scans = useScans(caseId);

  return (
    <Column>
      <Button
        label="Scan a contract"
        icon="scan-outline"
        kind="tint"
        onPress={() => navigation.navigate('ScanCapture', { caseId })}
      />
      {scans.data ? (
        scans.data.map((scan) => <ScanRow key={scan.id} scan={scan} />)
      ) : (
        <QueryState query={scans} />
      )}
      {scans.data?.length === 0 && (
        <EmptyState
          icon="scan-outline"
          title="No scans yet"
          message="Scan the contract behind this case to see its risky clauses and use them as exhibits."
        />
      )}
      {scans.hasNextPage && (
        <Button
          label="Show earlier scans"
          kind="text"
          busy={scans.isFetchingNextPage}
          onPress={scans.fetchNextPage}
        />
      )}
    </Column>
  );
};
