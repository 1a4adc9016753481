import { caseInputSchema, type Case } from '@evenhand/api';
import { isDefending, formatDay } from '@evenhand/law';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/useServices';
import { askToConfirm } from '../../../stores/dialogStore';
import { showInvalidToast } from '../../../stores/toastStore';
import { useDiscardGuard } from '../../../utils/useDiscardGuard';
import { courtToday } from '../../deadlines/courtDates';
import { saveCase } from '../saveCase';
import {
  caseFormSchema,
  fromCaseForm,
  toCaseForm,
  type CaseFormInput,
  type CaseFormOutput,
} from './caseForm';

const confirmFutureService = (servedOn: string) =>
  askToConfirm({
    title: 'Served in the future?',
    message: `${formatDay(servedOn, 'full')} has not come yet. If that is a slip, the real deadline is sooner than we would show.`,
    confirmLabel: 'Save anyway',
    cancelLabel: 'Check the date',
  });

/** The fields left alone here, as they are now: another phone may have changed them meanwhile. */
const keptFrom = (current: Case, opened: Case, draft: Partial<Case>): Partial<Case> => {
  const untouched = caseInputSchema.keyof().options.filter((name) => draft[name] === opened[name]);
  return Object.fromEntries(untouched.map((name) => [name, current[name]]));
};

export const useCaseEditor = (start: Partial<Case>, existing?: Case, field?: keyof Case) => {
  const navigation = useAppNavigation();
  const { sync, ids } = useServices();
  // Named now, so that a second tap on Save cannot make a second case.
  const [id] = useState(() => existing?.id ?? ids.uuid());
  const [opened] = useState(existing);
  const side =
    existing?.type === 'small_claims' && (isDefending(existing) ? 'defendant' : 'plaintiff');
  const startValues = {
    ...toCaseForm({ ...start, ...(side && { role: side }) }),
    ...(field === 'appearOn' && { printsDate: true }),
  };
  const form = useForm<CaseFormInput, unknown, CaseFormOutput>({
    resolver: zodResolver(caseFormSchema),
    defaultValues: startValues,
  });
  const { watch, setValue, formState } = form;
  const allowLeaving = useDiscardGuard(Object.keys(formState.dirtyFields).length > 0);

  useEffect(() => {
    const touched = { shouldDirty: true };
    return watch(({ type, printsDate }, { name }) => {
      if (name === 'state') setValue('court', null, touched);
      if (name === 'type' && type === 'debt_lawsuit') setValue('role', 'defendant', touched);
      if (name === 'printsDate' && !printsDate) {
        setValue('appearOn', null, touched);
        setValue('appearTime', null, touched);
      }
    }).unsubscribe;
  }, [watch, setValue]);

  const save = form.handleSubmit(async (values) => {
    const draft = fromCaseForm(values, opened);
    const { servedOn } = draft;
    const isDoubtful = servedOn && servedOn !== opened?.servedOn && servedOn > courtToday(draft);
    if (isDoubtful && !(await confirmFutureService(servedOn))) return;

    saveCase(sync, {
      ...draft,
      ...(opened && existing && keptFrom(existing, opened, draft)),
      id,
    });
    allowLeaving();
    if (!navigation.isFocused()) return;
    if (existing) navigation.goBack();
    else navigation.replace('CaseDetail', { caseId: id });
  }, showInvalidToast);

  return { form, save };
};
