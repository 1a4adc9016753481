import { courtsOf, isDefending, serviceMethodsOf } from '@evenhand/law';
import { useWatch } from 'react-hook-form';
import { ChoiceField, FormField, Notice, PickList, Section } from '../../../components';
import { courtToday } from '../../deadlines/courtDates';
import { AnswerDuePreview } from './AnswerDuePreview';
import type { QuestionsProps } from './caseForm';
import { CourtPicker } from './CourtPicker';
import { DateQuestion } from './DateQuestion';

const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

const ServiceQuestions = ({ control, facts }: QuestionsProps) => {
  const courts = courtsOf(facts.state);
  const methods = serviceMethodsOf(facts.state);
  return (
    <>
      <CourtPicker control={control} courts={courts} fromPapers />
      {courts.length > 0 && (
        <FormField
          control={control}
          name="service"
          render={(field) => (
            <PickList
              label="How the papers came"
              icon="mail-outline"
              options={methods.map(({ key, label }) => ({ value: key, label }))}
              {...field}
            />
          )}
        />
      )}
      <DateQuestion
        control={control}
        name="servedOn"
        label="Served on"
        hint={
          methods.find(({ key }) => key === facts.service)?.dateHelp ??
          'The day the first papers came. If you are not sure, use the earliest it could be.'
        }
      />
      {facts.servedOn && facts.servedOn > courtToday(facts) ? (
        <Notice
          tone="red"
          title="That day has not come yet"
          message="Check the month and year. A date that is too late hides how little time you have."
        />
      ) : null}
    </>
  );
};

export const PaperQuestions = ({ control, facts }: QuestionsProps) => {
  const printsDate = useWatch({ control, name: 'printsDate' });
  return (
    <>
      <Section title={isDefending(facts) ? 'Your deadline' : 'Any court papers'} />
      {isDefending(facts) && <ServiceQuestions control={control} facts={facts} />}
      <FormField
        control={control}
        name="printsDate"
        render={(field) => (
          <ChoiceField
            label="Do the papers print a date to answer or appear?"
            hint={
              isDefending(facts)
                ? 'Look for an exact date, not a number of days.'
                : 'We do not count deadlines for this type. An eviction can leave only days, so call the clerk and legal aid today.'
            }
            options={YES_OR_NO}
            {...field}
          />
        )}
      />
      {printsDate && (
        <>
          <DateQuestion control={control} name="appearOn" label="Date on the papers" />
          <DateQuestion control={control} name="appearTime" label="Time on the papers, if any" />
        </>
      )}
      {isDefending(facts) && <AnswerDuePreview facts={facts} />}
    </>
  );
};
