import { courtsOf, isDefending } from '@evenhand/law';
import { FormField, Section, TextField } from '../../../components';
import type { QuestionsProps } from './caseForm';
import { CourtPicker } from './CourtPicker';

export const CourtQuestions = ({ control, facts }: QuestionsProps) => (
  <>
    <Section title={isDefending(facts) ? 'The court' : 'The court, if there is one yet'} />
    {facts.type === 'small_claims' && !isDefending(facts) && (
      <CourtPicker
        control={control}
        courts={courtsOf(facts.state).filter(({ smallClaimsPart }) => smallClaimsPart)}
      />
    )}
    <FormField
      control={control}
      name="courtName"
      render={(field) => <TextField label="Court name" autoCapitalize="words" {...field} />}
    />
    <FormField
      control={control}
      name="county"
      render={(field) => <TextField label="County" autoCapitalize="words" {...field} />}
    />
    <FormField
      control={control}
      name="caseNumber"
      render={(field) => (
        <TextField label="Case number" autoCapitalize="characters" autoCorrect={false} {...field} />
      )}
    />
  </>
);
