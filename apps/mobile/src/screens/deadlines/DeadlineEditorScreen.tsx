import { REMINDER_OFFSETS, REMINDER_WAITS, type Deadline } from '@evenhand/api';
import { zoneNameOf } from '@evenhand/law';
import { useState } from 'react';
import {
  Button,
  ChoiceField,
  DateField,
  FormField,
  IconButton,
  MenuGroup,
  MultiChoiceField,
  Notice,
  PlainHeader,
  Screen,
  SwitchRow,
  TextField,
} from '../../components';
import { DEADLINE_KIND_LABELS, ESTIMATE_NOTE } from '../../constants/deadlines';
import type { ScreenProps, SignedInRoutes } from '../../navigation/routes';
import type { CaseFile } from '../../services/sync/caseFiles';
import { optionsOf } from '../../utils/options';
import { WithCase } from '../cases/WithCase';
import { CalendarSwitch } from './CalendarSwitch';
import { zoneOf } from './courtDates';
import { dueSchema, toDue } from './deadlineForm';
import { DeadlineRow } from './DeadlineRow';
import { ReminderPlan } from './ReminderPlan';
import { useDeadlineEditor } from './useDeadlineEditor';

const REMINDER_OPTIONS = REMINDER_OFFSETS.map((value) => ({
  value,
  label: `${REMINDER_WAITS[value]} before`,
}));

type DeadlineEditorProps = SignedInRoutes['DeadlineEditor'] & { file: CaseFile };

const DeadlineEditor = ({ file, deadlineId }: DeadlineEditorProps) => {
  const [start] = useState<Partial<Deadline>>(
    file.deadlines.find(({ id }) => id === deadlineId) ?? {},
  );
  const { form, save, confirmDeletion } = useDeadlineEditor(file, start);
  const { control } = form;
  const { title, kind, reminderOffsets = [], done = false, ...typed } = form.watch();
  const zone = zoneOf(file.case);
  const { data: chosen } = dueSchema.safeParse(typed);
  const due = chosen && toDue(start, chosen, zone);

  return (
    <Screen
      header={
        <PlainHeader
          title={start.id ? 'Edit deadline' : 'New deadline'}
          actions={
            start.id && (
              <IconButton icon="trash-outline" label="Delete deadline" onPress={confirmDeletion} />
            )
          }
        />
      }
      footer={<Button label="Save" busy={form.formState.isSubmitting} onPress={save} />}
    >
      <FormField
        control={control}
        name="title"
        render={(field) => <TextField label="Title" placeholder="What is due" {...field} />}
      />
      <FormField
        control={control}
        name="day"
        render={(field) => <DateField label="Due date" {...field} />}
      />
      <FormField
        control={control}
        name="time"
        render={(field) => (
          <DateField
            mode="time"
            label="Time"
            hint={`On the court's clock: ${zoneNameOf(zone)}`}
            {...field}
          />
        )}
      />
      {due && (
        <DeadlineRow
          deadline={{ ...due, title: title.trim() || 'Untitled', kind, done }}
          zone={zone}
        />
      )}
      {due?.estimate && (
        <Notice
          tone="amber"
          title={ESTIMATE_NOTE}
          message="We counted this date, and move it when your case changes. If the clerk gives you another, enter it above and we keep yours."
        />
      )}
      <FormField
        control={control}
        name="kind"
        render={(field) => (
          <ChoiceField label="Kind" options={optionsOf(DEADLINE_KIND_LABELS)} {...field} />
        )}
      />
      <FormField
        control={control}
        name="reminderOffsets"
        render={(field) => (
          <MultiChoiceField label="Remind me" options={REMINDER_OPTIONS} {...field} />
        )}
      />
      {due && !done && (
        <ReminderPlan dueAt={due.dueAt} reminderOffsets={reminderOffsets} zone={zone} />
      )}
      <FormField
        control={control}
        name="inCalendar"
        render={(field) => <CalendarSwitch {...field} />}
      />
      {start.id && (
        <MenuGroup>
          <FormField
            control={control}
            name="done"
            render={(field) => (
              <SwitchRow
                icon="checkmark-done-outline"
                label="Done"
                caption="Stops its reminders"
                {...field}
              />
            )}
          />
        </MenuGroup>
      )}
    </Screen>
  );
};

export const DeadlineEditorScreen = ({ route: { params } }: ScreenProps<'DeadlineEditor'>) => (
  <WithCase caseId={params.caseId} title="Deadline">
    {(file) => <DeadlineEditor file={file} {...params} />}
  </WithCase>
);
