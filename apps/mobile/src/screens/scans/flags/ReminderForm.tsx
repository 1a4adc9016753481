import type { Flag } from '@evenhand/api';
import { formatDay } from '@evenhand/law';
import { add, parseISO } from 'date-fns';
import { useState } from 'react';
import { Button, DateField, Notice, Row } from '../../../components';
import { dayOf } from '../../../utils/dates';
import { typedDaySchema } from '../../deadlines/courtDates';

export type Reminder = NonNullable<Flag['reminder']>;

type ReminderFormProps = {
  reminder: Reminder;
  onSave: (day: string) => void;
  onCancel: () => void;
};

export const ReminderForm = ({
  reminder: { title, months, days },
  onSave,
  onCancel,
}: ReminderFormProps) => {
  const [startsOn, setStartsOn] = useState<string | null>(null);
  const { data: start, error } = typedDaySchema.nullable().safeParse(startsOn);
  const dueOn = start && dayOf(add(parseISO(start), { months, days }));
  const hasPassed = Boolean(dueOn && dueOn < dayOf(new Date()));

  return (
    <>
      <DateField
        label="Start date"
        hint="The day that the clause counts from: the start of the term, or the day you sign."
        error={error?.issues[0]?.message}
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
      <Row gap="sm">
        <Button label="Cancel" kind="text" size="small" onPress={onCancel} />
        <Button
          fill
          label="Save deadline"
          size="small"
          disabled={!dueOn || hasPassed}
          onPress={() => dueOn && onSave(dueOn)}
        />
      </Row>
    </>
  );
};
