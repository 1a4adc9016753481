import { daySchema, REMINDER_OFFSETS, type Case, type Flag, type Scan } from '@evenhand/api';
import { CLERK_HOUR, courtZoneOf, formatDay, fromCourtTime } from '@evenhand/law';
import { add, parseISO } from 'date-fns';
import { useState } from 'react';
import { Button, DateField, ErrorNotice, Notice } from '../../../components';
import { useAppNavigation } from '../../../navigation/routes';
import { useCaseFile } from '../../../services/sync/useRecords';
import { useServices } from '../../../services/useServices';
import { dayOf } from '../../../utils/dates';
import { useSaveToCase } from '../useSaveToCase';

type FlagReminderProps = {
  scan: Scan;
  reminder: NonNullable<Flag['reminder']>;
  onLeave?: () => void;
};

/** Counts a clause's last day from the contract's start, and saves it as a deadline. */
export const FlagReminder = ({
  scan,
  reminder: { title, ...offset },
  onLeave,
}: FlagReminderProps) => {
  const navigation = useAppNavigation();
  const { sync } = useServices();
  const { makeCase, moving } = useSaveToCase(scan);
  const file = useCaseFile(scan.caseId ?? moving.variables?.id).data;
  const [isOpen, setIsOpen] = useState(false);
  const [startsOn, setStartsOn] = useState<string | null>(null);

  if (!isOpen)
    return (
      <Button
        label="Remind me in time"
        kind="outline"
        size="small"
        icon="alarm-outline"
        onPress={() => setIsOpen(true)}
      />
    );

  const start = daySchema.safeParse(startsOn).data;
  const dueOn = start && dayOf(add(parseISO(start), offset));
  const dueAtIn = ({ state, county }: Case, day: string) =>
    fromCourtTime(day, CLERK_HOUR, courtZoneOf(state, county));
  const saved =
    dueOn &&
    file?.deadlines.find(
      (deadline) => deadline.title === title && deadline.dueAt === dueAtIn(file.case, dueOn),
    );

  const save = (day: string) => {
    const itsCase = file?.case ?? makeCase();
    sync.save('deadlines', {
      caseId: itsCase.id,
      title,
      kind: 'other',
      dueAt: dueAtIn(itsCase, day),
      reminderOffsets: [...REMINDER_OFFSETS],
    });
    if (itsCase.id !== scan.caseId) moving.mutate(itsCase);
  };

  if (saved && file) {
    const openCase = () => {
      onLeave?.();
      navigation.navigate('CaseDetail', { caseId: saved.caseId });
    };
    return (
      <>
        <Notice
          tone="green"
          title={`Deadline saved: ${formatDay(dueOn)}`}
          message={`It is in your case “${file.case.title}”, with reminders.`}
          action={{ label: 'Open the case', onPress: openCase }}
        />
        <ErrorNotice error={moving.error} onRetry={() => moving.mutate(file.case)} />
      </>
    );
  }

  const hasPassed = Boolean(dueOn && dueOn < dayOf(new Date()));
  return (
    <>
      <DateField
        label="Start date"
        hint="The day that the clause counts from: the start of the term, or the day you sign."
        value={startsOn}
        onChange={setStartsOn}
      />
      {dueOn ? (
        <Notice
          tone={hasPassed ? 'amber' : 'brand'}
          icon="alarm-outline"
          title={`${title}: ${formatDay(dueOn)}`}
          message={
            hasPassed
              ? 'That day has passed. If the contract has renewed, enter the start of the current term.'
              : 'Check it against the clause, and leave time for your notice to arrive.'
          }
        />
      ) : null}
      <Button
        label="Save deadline"
        size="small"
        disabled={!dueOn || hasPassed || file === undefined}
        onPress={() => dueOn && save(dueOn)}
      />
    </>
  );
};
