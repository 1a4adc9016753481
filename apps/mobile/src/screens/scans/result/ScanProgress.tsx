import type { Scan } from '@evenhand/api';
import { ActivityIndicator } from 'react-native';
import {
  Card,
  Column,
  EmptyState,
  ErrorNotice,
  Icon,
  OfflineNotice,
  ProgressBar,
  Row,
  TitleBlock,
} from '../../../components';
import { usePalette } from '../../../constants/theme';
import { countOf } from '../../../utils/words';
import { useScan } from '../useScan';

const MARK_SIZE = 24;

export const ScanProgress = ({ scan: { id, status, pagesDone, pageCount } }: { scan: Scan }) => {
  const palette = usePalette();
  const polling = useScan(id);
  const stages = [
    { status: 'uploading', title: 'Sending', caption: 'Stored encrypted' },
    {
      status: 'extracting',
      title: 'Reading the pages',
      caption: `${pagesDone} of ${countOf(pageCount, 'page')}`,
    },
    {
      status: 'analyzing',
      title: 'Checking every clause',
      caption: 'Renewals, fees, arbitration and more',
    },
  ];
  const current = stages.findIndex((stage) => stage.status === status);

  return (
    <>
      <OfflineNotice message="The review goes on. The result will show when you are back online." />
      {!polling.isPaused && <ErrorNotice error={polling.error} onRetry={polling.refetch} />}
      <EmptyState
        icon="document-text-outline"
        title="Reviewing your contract"
        message="You can leave this screen. The result will be under Past scans."
      />
      <Card>
        <ProgressBar label="Review progress" value={pagesDone + 1} max={pageCount + 2} />
        {stages.map(({ title, caption }, index) => (
          <Row key={title} aria-live={index === current ? 'polite' : 'off'}>
            <Column align="center" style={{ width: MARK_SIZE }}>
              {index === current ? (
                <ActivityIndicator aria-label="In progress" color={palette.brand} />
              ) : (
                <Icon
                  name={index < current ? 'checkmark-circle' : 'ellipse-outline'}
                  size={MARK_SIZE}
                  color={index < current ? 'green' : 'outline'}
                />
              )}
            </Column>
            <TitleBlock title={title} caption={caption} color={index > current ? 'faint' : 'ink'} />
          </Row>
        ))}
      </Card>
    </>
  );
};
