import { useState } from 'react';
import { AppText, Button, Column, Notice, Row, Sheet, TitleBlock } from '../../components';
import type { Refusal } from '../../services/sync/recordStore';
import { useLastSyncFailed, useSyncState } from '../../services/sync/useRecords';
import { useServices } from '../../services/useServices';
import { useIsOnline } from '../../utils/useIsOnline';
import { countOf } from '../../utils/words';

const RefusedEdit = ({ record, reason }: Refusal) => {
  const typed = ('notes' in record && record.notes) || ('text' in record && record.text);
  return (
    <Column gap="xs">
      <Row>
        <TitleBlock
          title={'title' in record ? record.title : 'A change to a prep pack'}
          caption={reason}
        />
      </Row>
      {typed ? <AppText selectable>{typed}</AppText> : null}
    </Column>
  );
};

const RefusedEdits = ({ refusals }: { refusals: Refusal[] }) => {
  const { sync } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Notice
        tone="red"
        title={`${countOf(refusals.length, 'edit')} could not be saved`}
        message="Anything you typed is kept here, to copy."
        action={{ label: 'See why', onPress: () => setIsOpen(true) }}
      />
      <Sheet
        visible={isOpen}
        title="Not saved"
        onClose={() => setIsOpen(false)}
        footer={<Button label="Dismiss" kind="outline" onPress={sync.dismissRefusals} />}
      >
        {refusals.map((refusal) => (
          <RefusedEdit key={refusal.id} {...refusal} />
        ))}
      </Sheet>
    </>
  );
};

/** Draws nothing while edits reach the server as they are made. */
export const SyncNotice = () => {
  const { queue, refusals } = useSyncState();
  const hasFailed = useLastSyncFailed();
  const isOnline = useIsOnline();
  const cause = isOnline ? 'Could not sync' : 'Offline';
  return (
    <>
      {refusals.length > 0 && <RefusedEdits refusals={refusals} />}
      {(hasFailed || !isOnline) && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message={
            queue.length > 0
              ? `${cause}. ${countOf(queue.length, 'edit')} will sync later.`
              : `${cause}. You can keep working.`
          }
        />
      )}
    </>
  );
};
