import { STATE_NAMES, type TemplateField } from '@evenhand/api';
import {
  DateField,
  MoneyField,
  PickList,
  TextField,
  type TextFieldProps,
} from '../../../components';
import { optionsOf } from '../../../utils/options';
import { OneOption, SeveralOptions, YesOrNo } from './OptionQuestions';
import { ParagraphResponses } from './ParagraphResponses';
import { labelOf, type QuestionProps } from './questionProps';

const KEYBOARDS: Partial<Record<TemplateField['kind'], Partial<TextFieldProps>>> = {
  text: { autoCapitalize: 'words', autoCorrect: false },
  long_text: { multiline: true },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  zip: { inputMode: 'numeric' },
};

const AUTOFILL: Record<string, TextFieldProps['autoComplete']> = {
  yourName: 'name',
  yourStreet: 'street-address',
  yourZip: 'postal-code',
  yourPhone: 'tel',
  yourEmail: 'email',
};

export const Question = (question: QuestionProps) => {
  const { field, answer, error, onChange } = question;
  const value = typeof answer === 'string' ? answer : '';
  const control = { label: labelOf(field), hint: field.hint, error, value, onChange };

  switch (field.kind) {
    case 'choice':
      return <OneOption {...question} />;
    case 'choices':
      return <SeveralOptions {...question} />;
    case 'responses':
      return <ParagraphResponses {...question} />;
    case 'yes_no':
      return <YesOrNo {...question} />;
    case 'state':
      return (
        <PickList {...control} options={optionsOf(STATE_NAMES)} placeholder="Choose a state" />
      );
    case 'date':
      return (
        <DateField
          {...control}
          clearable={field.optional}
          onChange={(day) => onChange(day ?? '')}
        />
      );
    case 'money':
      return <MoneyField {...control} />;
    default:
      return (
        <TextField
          {...KEYBOARDS[field.kind]}
          {...control}
          autoComplete={AUTOFILL[field.key] ?? 'off'}
        />
      );
  }
};
