import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  AppText,
  Button,
  DateField,
  FormField,
  Icon,
  Row,
  Sheet,
  TitleBlock,
} from '../../../components';
import { useServices } from '../../../services/useServices';
import { showToast } from '../../../stores/toastStore';
import {
  courtToday,
  describeDue,
  NOT_IN_THE_FUTURE,
  typedDaySchema,
  zoneOf,
} from '../../deadlines/courtDates';
import type { DocumentInCase } from '../WithDocument';
import { deadlinesMetBy, needsFilingDay, recordFiling } from './filing';

const filingSchema = (today: string) =>
  z.object({
    filedOn: z
      .string('Enter the day you filed')
      .pipe(typedDaySchema)
      .refine((day) => day <= today, NOT_IN_THE_FUTURE),
  });

export const FilingSheet = ({ onClose, ...found }: DocumentInCase & { onClose: () => void }) => {
  const { sync } = useServices();
  const today = courtToday(found.file.case);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(filingSchema(today)),
    defaultValues: { filedOn: today },
  });

  const updateCase = handleSubmit(({ filedOn }) => {
    recordFiling(sync, found, filedOn);
    onClose();
    showToast('Case updated');
  });

  return (
    <Sheet
      visible
      title="Update your case?"
      onClose={onClose}
      footer={
        <>
          <Button label="Update case" onPress={updateCase} />
          <Button label="Not now" kind="text" onPress={onClose} />
        </>
      }
    >
      <AppText color="soft">
        If the clerk has accepted your papers, your prep pack can move on to what comes next.
      </AppText>
      {deadlinesMetBy(found).map((deadline) => (
        <Row key={deadline.id}>
          <Icon name="checkmark-circle" size={24} color="green" />
          <TitleBlock
            title={`Completes “${deadline.title}”`}
            caption={`${describeDue(deadline, zoneOf(found.file.case))}. Its reminders stop.`}
          />
        </Row>
      ))}
      {needsFilingDay(found) && (
        <FormField
          control={control}
          name="filedOn"
          render={(field) => <DateField label="Day you filed" {...field} />}
        />
      )}
    </Sheet>
  );
};
