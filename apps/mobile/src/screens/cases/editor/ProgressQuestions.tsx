import { isDefending } from '@evenhand/law';
import { ChoiceField, FormField, Section } from '../../../components';
import { JUDGMENT_LABELS, JUDGMENT_QUESTION } from '../../../constants/cases';
import { optionsOf } from '../../../utils/options';
import type { QuestionsProps } from './caseForm';
import { DateQuestion } from './DateQuestion';

export const FilingQuestions = ({ control, facts }: QuestionsProps) => (
  <>
    <Section title="Your filing" />
    <DateQuestion
      control={control}
      name="filedOn"
      label={`Day you filed your ${isDefending(facts) ? 'answer' : 'claim'}`}
      hint="Leave it empty until the clerk has your papers."
    />
    {!isDefending(facts) && (
      <DateQuestion control={control} name="servedOn" label="Day the other side was served" />
    )}
  </>
);

export const HearingQuestions = ({ control, facts }: QuestionsProps) => (
  <>
    <Section title="The hearing" />
    <DateQuestion
      control={control}
      name="hearingOn"
      label="Hearing date"
      hint="Once the court sets it. We save it with reminders, and count your other dates back from it."
    />
    {facts.hearingOn ? (
      <DateQuestion control={control} name="hearingTime" label="Hearing time" />
    ) : null}
  </>
);

export const JudgmentQuestions = ({ control, facts }: QuestionsProps) => (
  <>
    <Section title="The judgment" />
    {isDefending(facts) && (
      <FormField
        control={control}
        name="judgment"
        render={(field) => (
          <ChoiceField label={JUDGMENT_QUESTION} options={optionsOf(JUDGMENT_LABELS)} {...field} />
        )}
      />
    )}
    <DateQuestion
      control={control}
      name="judgmentOn"
      label="Judgment date"
      hint="Only if there is one. The time to challenge it is counted from this day."
    />
  </>
);
