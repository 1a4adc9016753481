import type { Case, Scan } from '@evenhand/api';
import { Fragment } from 'react';
import { ErrorNotice, MenuGroup, MenuRow, OfflineNotice, QueryState } from '../../../components';
import { useCases } from '../../../services/sync/useRecords';
import { showToast } from '../../../stores/toastStore';
import { useIsOnline } from '../../../utils/useIsOnline';
import { useSaveToCase } from '../useSaveToCase';

export const CaseChooser = ({ scan, onDone }: { scan: Scan; onDone: () => void }) => {
  const cases = useCases();
  const isOnline = useIsOnline();
  const { moving } = useSaveToCase(scan);
  if (!cases.data) return <QueryState query={cases} />;

  const onSuccess = () => {
    onDone();
    showToast('Saved to the case');
  };
  // A failure shows under the row that was pressed, since the top of a long list is out of sight.
  const rowFor = (into: Case | null) => {
    const isChosen = moving.variables?.id === into?.id;
    return (
      <Fragment key={into?.id}>
        <MenuRow
          icon={into ? 'briefcase-outline' : 'add'}
          label={into?.title ?? 'New case for this contract'}
          caption={into?.opposingParty}
          busy={isChosen && moving.isPending}
          disabled={moving.isPending || !isOnline}
          onPress={() => moving.mutate(into, { onSuccess })}
        />
        {isChosen && <ErrorNotice error={moving.error} />}
      </Fragment>
    );
  };

  return (
    <>
      <OfflineNotice />
      <MenuGroup>
        {rowFor(null)}
        {cases.data.filter(({ id }) => id !== scan.caseId).map(rowFor)}
      </MenuGroup>
    </>
  );
};
