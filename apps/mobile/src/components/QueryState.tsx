import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE, usePalette } from '../constants/theme';
import { describeError } from '../utils/errors';
import { AppText } from './AppText';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';

type QueryStateProps = { query: { error: unknown; isPaused: boolean; refetch: () => unknown } };

export const LoadingState = ({ label = 'Loading' }: { label?: string }) => {
  const palette = usePalette();
  return (
    <Column align="center" style={styles.loading}>
      <ActivityIndicator aria-hidden size="large" color={palette.brand} />
      <AppText role="status" color="soft" align="center">
        {label}
      </AppText>
    </Column>
  );
};

/** Stands in for a query that has no data yet, and says why: offline, failed or loading. */
export const QueryState = ({ query }: QueryStateProps) => {
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="amber"
        title="Needs connection"
        message="This will load as soon as you are back online."
      />
    );
  }
  if (!query.error) return <LoadingState />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title="This did not load"
      message={describeError(query.error)}
    >
      <Button label="Retry" icon="refresh" onPress={query.refetch} />
    </EmptyState>
  );
};

const styles = StyleSheet.create({ loading: { padding: SPACE.huge } });
