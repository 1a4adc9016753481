import { CASE_STATUSES, type Case } from '@evenhand/api';
import { useState } from 'react';
import {
  Button,
  Chip,
  ChipStrip,
  EmptyState,
  FloatingButton,
  ListScreen,
  QueryState,
} from '../../components';
import { CASE_STATUS_LABELS } from '../../constants/cases';
import { useAppNavigation } from '../../navigation/routes';
import { useCaseFiles } from '../../services/sync/useRecords';
import { useNow } from '../../utils/useNow';
import { InAppAlerts } from '../deadlines/InAppAlerts';
import { CaseListHero } from './CaseListHero';
import { PhotographPapersCard } from './PhotographPapersCard';
import { SwipeableCase } from './SwipeableCase';
import { SyncNotice } from './SyncNotice';

export const CaseListScreen = () => {
  const navigation = useAppNavigation();
  const now = useNow();
  const query = useCaseFiles();
  const [filter, setFilter] = useState<Case['status'] | null>(null);
  const files = query.data ?? [];
  const withStatus = (status: typeof filter) =>
    files.filter((file) => !status || file.case.status === status);
  const newCase = () => navigation.navigate('CaseEditor');

  const renderEmpty = () => {
    if (!query.data) return <QueryState query={query} />;
    if (files.length > 0) {
      return (
        <EmptyState
          icon="filter-outline"
          title="None with this status"
          message="You can change a case's status when you edit it."
        >
          <Button label="Show all cases" kind="tint" onPress={() => setFilter(null)} />
        </EmptyState>
      );
    }
    return (
      <>
        <EmptyState
          icon="briefcase-outline"
          title="No cases yet"
          message="A case keeps your deadlines, documents and steps for court in one place."
        >
          <Button label="New case" icon="add" onPress={newCase} />
          <Button
            label="Scan a contract"
            icon="scan-outline"
            kind="outline"
            onPress={() => navigation.navigate('Home', { screen: 'Scan' })}
          />
        </EmptyState>
        <PhotographPapersCard onPress={() => navigation.navigate('PaperCapture')} />
      </>
    );
  };

  return (
    <ListScreen
      hero={<CaseListHero files={files} now={now} />}
      items={withStatus(filter).map((file) => ({ id: file.case.id, file }))}
      renderItem={({ file }) => <SwipeableCase file={file} now={now} />}
      empty={renderEmpty()}
      floating={
        files.length > 0 && <FloatingButton icon="add" label="New case" onPress={newCase} />
      }
      onRefresh={query.refetch}
    >
      {query.data && <SyncNotice />}
      <InAppAlerts files={files} />
      {files.length > 0 && (
        <ChipStrip label="Status">
          {[null, ...CASE_STATUSES].map((status) => (
            <Chip
              key={status ?? 'all'}
              label={status ? CASE_STATUS_LABELS[status] : 'All'}
              count={withStatus(status).length}
              selected={status === filter}
              onPress={() => setFilter(status)}
            />
          ))}
        </ChipStrip>
      )}
    </ListScreen>
  );
};
