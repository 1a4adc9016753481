import type { Deadline } from '@evenhand/api';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAppNavigation } from '../../navigation/routes';
import { addToCalendar, removeFromCalendar } from '../../services/reminders/calendarEvents';
import type { CaseFile } from '../../services/sync/caseFiles';
import { useServices } from '../../services/useServices';
import { useCalendarStore } from '../../stores/calendarStore';
import { askToConfirm } from '../../stores/dialogStore';
import { showFailureToast, showInvalidToast, showToast } from '../../stores/toastStore';
import { useDiscardGuard } from '../../utils/useDiscardGuard';
import { zoneOf } from './courtDates';
import { deadlineFormSchema, toDeadlineForm, toDue } from './deadlineForm';
import { saveDeadline } from './saveDeadline';

export const useDeadlineEditor = (file: CaseFile, start: Partial<Deadline>) => {
  const navigation = useAppNavigation();
  const { sync, calendar, haptics, ids } = useServices();
  const zone = zoneOf(file.case);
  // Named now, so that a second tap on Save cannot make a second deadline.
  const [id] = useState(() => start.id ?? ids.uuid());
  const wasInCalendar = useCalendarStore(({ events }) => id in events);
  const form = useForm({
    resolver: zodResolver(deadlineFormSchema),
    defaultValues: { ...toDeadlineForm(start, zone), inCalendar: wasInCalendar },
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const leave = () => {
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  };

  const setEvent = async (deadline: Deadline, inCalendar: boolean) => {
    if (!inCalendar) await removeFromCalendar(calendar, id);
    const calendarEventId = (inCalendar && (await addToCalendar(calendar, deadline))?.id) || null;
    if (calendarEventId !== deadline.calendarEventId)
      sync.save('deadlines', { ...deadline, calendarEventId });
  };

  const save = form.handleSubmit(async ({ inCalendar, ...values }) => {
    const saved = saveDeadline(sync, file, {
      ...start,
      ...values,
      ...toDue(start, values, zone),
      id,
      caseId: file.case.id,
    });
    try {
      if (inCalendar || wasInCalendar) await setEvent(saved, inCalendar);
      showToast('Deadline saved');
    } catch {
      showFailureToast('Deadline saved, but your calendar could not be changed');
    }
    leave();
  }, showInvalidToast);

  const confirmDeletion = async () => {
    const confirmed = await askToConfirm({
      title: 'Delete this deadline?',
      message: 'Its reminders and calendar event are removed with it.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!confirmed) return;
    sync.remove('deadlines', id);
    haptics.removed();
    leave();
  };

  return { form, save, confirmDeletion };
};
