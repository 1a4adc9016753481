import type { Case } from '@evenhand/api';
import { isDefending } from '@evenhand/law';
import { ChoiceField, FormField, MoneyField, Section, TextField } from '../../../components';
import { CLAIM_KIND_LABELS, DEBT_KIND_LABELS } from '../../../constants/cases';
import { optionsOf } from '../../../utils/options';
import type { QuestionsProps } from './caseForm';
import { DateQuestion } from './DateQuestion';

const AROSE_LABELS: Record<NonNullable<Case['claimKind']>, string> = {
  deposit: 'Move-out day',
  unpaid_loan: 'Day repayment was due',
  bad_work: 'Day the work was done',
  damage: 'Day of the damage',
  refund: 'Day of the purchase',
  other: 'Day the problem began',
};

export const ClaimQuestions = ({ control, facts }: QuestionsProps) => {
  const isDebt = facts.type === 'debt_lawsuit';
  return (
    <>
      <Section title="What it is about" />
      <FormField
        control={control}
        name="opposingParty"
        render={(field) => (
          <TextField
            label="Opposing party"
            placeholder={isDefending(facts) ? 'Who is suing you' : 'A person or business'}
            autoCapitalize="words"
            {...field}
          />
        )}
      />
      <FormField
        control={control}
        name="amountCents"
        render={(field) => (
          <MoneyField
            label={isDefending(facts) ? 'Amount they ask for' : 'Amount in dispute'}
            {...field}
          />
        )}
      />
      {isDebt && (
        <FormField
          control={control}
          name="debtKind"
          render={(field) => (
            <ChoiceField label="Kind of debt" options={optionsOf(DEBT_KIND_LABELS)} {...field} />
          )}
        />
      )}
      {!isDebt && (
        <FormField
          control={control}
          name="claimKind"
          render={(field) => (
            <ChoiceField
              label="Kind of dispute"
              options={optionsOf(CLAIM_KIND_LABELS)}
              {...field}
            />
          )}
        />
      )}
      <DateQuestion
        control={control}
        name="aroseOn"
        label={isDebt ? 'Day of the last payment' : AROSE_LABELS[facts.claimKind ?? 'other']}
        hint="If you know it. We check it against the time limit to sue."
      />
    </>
  );
};
