import type { Case, Scan } from '@evenhand/api';
import { ErrorNotice, MenuGroup, MenuRow, QueryState } from '../../../components';
import { useCases } from '../../../services/sync/useRecords';
import { showToast } from '../../../stores/toastStore';
import { useSaveToCase } from '../useSaveToCase';

export const CaseChooser = ({ scan, onDone }: { scan: Scan; onDone: () => void }) => {
  const cases = useCases();
  const { moving } = useSaveToCase(scan);
  if (!cases.data) return <QueryState query={cases} />;

  const onSuccess = () => {
    onDone();
    showToast('Saved to the case');
  };
  const choice = (into: Case | null) => ({
    busy: moving.isPending && moving.variables?.id === into?.id,
    disabled: moving.isPending,
    onPress: () => moving.mutate(into, { onSuccess }),
  });

  return (
    <>
      <ErrorNotice error={moving.error} />
      <MenuGroup>
        <MenuRow icon="add" label="New case for this contract" {...choice(null)} />
        {cases.data
          .filter(({ id }) => id !== scan.caseId)
          .map((other) => (
            <MenuRow
              key={other.id}
              icon="briefcase-outline"
              label={other.title}
              caption={other.opposingParty}
              {...choice(other)}
            />
          ))}
      </MenuGroup>
    </>
  );
};
