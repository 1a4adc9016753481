import type { Case } from '@evenhand/api';
import { useState } from 'react';
import { Button, ChoiceField, FormField, PlainHeader, Screen, Section } from '../../components';
import { CASE_STATUS_LABELS } from '../../constants/cases';
import { useAppNavigation, type ScreenProps, type SignedInRoutes } from '../../navigation/routes';
import { optionsOf } from '../../utils/options';
import { useProfile } from '../account/useProfile';
import { BasicQuestions } from './editor/BasicQuestions';
import { caseFromPaper, factsSoFar } from './editor/caseForm';
import { PaperNotice } from './editor/PaperNotice';
import { questionGroupsFor } from './editor/questionGroups';
import { useCaseEditor } from './editor/useCaseEditor';
import { KeptTextField } from './KeptTextField';
import { PhotographPapersCard } from './PhotographPapersCard';
import { WithCase } from './WithCase';

type CaseEditorProps = NonNullable<SignedInRoutes['CaseEditor']> & { existing?: Case };

const CaseEditor = ({ existing, paper, field }: CaseEditorProps) => {
  const navigation = useAppNavigation();
  const homeState = useProfile().data?.state ?? undefined;
  const start = existing ?? (paper ? caseFromPaper(paper, homeState) : { state: homeState });
  const { form, save } = useCaseEditor(start, existing, field);
  const { control, formState } = form;
  const [soughtField, setSoughtField] = useState(field);
  const facts = factsSoFar(form.watch());

  const groups = facts ? questionGroupsFor(facts, !existing) : [];
  const sought = groups.find(({ fields }) => soughtField && fields.includes(soughtField));
  const wanted = sought
    ? [sought]
    : groups.filter(
        ({ isNeeded, fields }) =>
          isNeeded || fields.some((name) => name !== 'court' && start[name]),
      );
  const shown = groups.filter(
    (group) => wanted.includes(group) || group.fields.some((name) => name in formState.errors),
  );
  const questions =
    facts &&
    shown.map(({ Questions, fields }) => (
      <Questions key={fields[0]} control={control} facts={facts} />
    ));

  return (
    <Screen
      header={<PlainHeader title={existing ? 'Edit case' : 'New case'} />}
      footer={<Button label="Save" onPress={save} />}
    >
      {sought ? (
        <>
          {questions}
          <Button
            label="Show all case details"
            kind="text"
            onPress={() => setSoughtField(undefined)}
          />
        </>
      ) : (
        <>
          {paper ? (
            <PaperNotice paper={paper} />
          ) : (
            !existing && <PhotographPapersCard onPress={() => navigation.replace('PaperCapture')} />
          )}
          <BasicQuestions control={control} />
          {existing && (
            <FormField
              control={control}
              name="status"
              render={(status) => (
                <ChoiceField label="Status" options={optionsOf(CASE_STATUS_LABELS)} {...status} />
              )}
            />
          )}
          {questions}
          {facts && <Section title="Anything else" />}
          <FormField
            control={control}
            name="notes"
            render={(notes) => (
              <KeptTextField
                caseId={existing?.id}
                name="notes"
                label="Notes"
                placeholder="What happened, and who said what"
                {...notes}
              />
            )}
          />
        </>
      )}
    </Screen>
  );
};

export const CaseEditorScreen = ({ route: { params } }: ScreenProps<'CaseEditor'>) =>
  params?.caseId ? (
    <WithCase caseId={params.caseId} title="Edit case">
      {(file) => <CaseEditor existing={file.case} field={params.field} />}
    </WithCase>
  ) : (
    <CaseEditor key={JSON.stringify(params?.paper)} paper={params?.paper} />
  );
