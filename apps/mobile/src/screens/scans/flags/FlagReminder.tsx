import { REMINDER_OFFSETS, type Scan } from '@evenhand/api';
import { CLERK_HOUR, formatDay, fromCourtTime, toCourtTime } from '@evenhand/law';
import { useState } from 'react';
import { Button, Notice } from '../../../components';
import { useAppNavigation } from '../../../navigation/routes';
import { useCaseFile } from '../../../services/sync/useRecords';
import { useServices } from '../../../services/useServices';
import { describeError } from '../../../utils/errors';
import { zoneOf } from '../../deadlines/courtDates';
import { useSaveToCase } from '../useSaveToCase';
import { ReminderForm, type Reminder } from './ReminderForm';

type FlagReminderProps = { scan: Scan; reminder: Reminder; onLeave?: () => void };

/** Saves a clause's last day as a deadline, in the scan's case or in one made for it. */
export const FlagReminder = ({ scan, reminder, onLeave }: FlagReminderProps) => {
  const navigation = useAppNavigation();
  const { sync } = useServices();
  const { makeCase, moving } = useSaveToCase(scan);
  const file = useCaseFile(scan.caseId ?? moving.variables?.id).data;
  const [isCounting, setIsCounting] = useState(false);
  const saved =
    file?.deadlines.filter(({ title, done }) => title === reminder.title && !done) ?? [];

  const save = (day: string) => {
    const itsCase = file?.case ?? makeCase();
    const dueAt = fromCourtTime(day, CLERK_HOUR, zoneOf(itsCase));
    if (!saved.some((deadline) => deadline.dueAt === dueAt)) {
      sync.save('deadlines', {
        caseId: itsCase.id,
        title: reminder.title,
        kind: 'other',
        dueAt,
        reminderOffsets: [...REMINDER_OFFSETS],
      });
    }
    if (itsCase.id !== scan.caseId) moving.mutate(itsCase);
    setIsCounting(false);
  };

  const openCase = (caseId: string) => {
    onLeave?.();
    navigation.navigate('CaseDetail', { caseId });
  };

  if (isCounting)
    return <ReminderForm reminder={reminder} onSave={save} onCancel={() => setIsCounting(false)} />;
  return (
    <>
      {file &&
        saved.map(({ id, caseId, dueAt }) => (
          <Notice
            key={id}
            tone="green"
            title={`Deadline saved: ${formatDay(toCourtTime(dueAt, zoneOf(file.case)).day)}`}
            message={`It is in your case “${file.case.title}”.`}
            action={{ label: 'Open the case', onPress: () => openCase(caseId) }}
          />
        ))}
      {moving.error && (
        <Notice
          tone="amber"
          title="This scan is not in that case yet"
          message={describeError(moving.error)}
          action={{ label: 'Retry', onPress: () => moving.mutate(file?.case ?? null) }}
        />
      )}
      <Button
        label={saved.length > 0 ? 'Add another date' : 'Remind me in time'}
        kind="outline"
        size="small"
        icon="alarm-outline"
        disabled={file === undefined}
        onPress={() => setIsCounting(true)}
      />
    </>
  );
};
