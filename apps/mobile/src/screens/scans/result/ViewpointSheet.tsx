import { CONTRACT_KIND_LABELS, contractKindSchema, type Viewpoint } from '@evenhand/api';
import { useState } from 'react';
import { AppText, Button, ChoiceField, ErrorNotice, Sheet } from '../../../components';
import { showToast } from '../../../stores/toastStore';
import { countOf } from '../../../utils/words';
import { useScanMutation } from '../useScan';

const KINDS = contractKindSchema.options.map((value) => ({
  value,
  label: value === 'other' ? 'Something else' : CONTRACT_KIND_LABELS[value],
}));

type ViewpointSheetProps = { scanId: string; viewpoint: Viewpoint; onClose: () => void };

export const ViewpointSheet = ({ scanId, viewpoint, onClose }: ViewpointSheetProps) => {
  const [userParty, setUserParty] = useState(viewpoint.userParty ?? undefined);
  const [contractKind, setContractKind] = useState(viewpoint.contractKind);
  const correction = useScanMutation((scans) =>
    scans.correctViewpoint(scanId, { userParty, contractKind }),
  );
  const parties = viewpoint.partyChoices.map((value) => ({ value, label: value }));

  const reviewAgain = () =>
    correction.mutate(undefined, {
      onSuccess: ({ riskScore, flags }) => {
        onClose();
        showToast(`Reviewed again: score ${riskScore}, ${countOf(flags.length, 'flag')}`);
      },
    });

  return (
    <Sheet
      visible
      title="Whose side?"
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={correction.error} />
          <Button label="Review again" busy={correction.isPending} onPress={reviewAgain} />
        </>
      }
    >
      <AppText color="soft">
        A clause that hurts one side helps the other. Correcting this uses no scan.
      </AppText>
      {parties.length > 0 && (
        <ChoiceField
          label="The contract calls me"
          options={parties}
          value={userParty}
          onChange={setUserParty}
        />
      )}
      <ChoiceField
        label="Kind of contract"
        options={KINDS}
        value={contractKind}
        onChange={setContractKind}
      />
    </Sheet>
  );
};
