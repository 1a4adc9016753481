import type { FieldCondition, FieldOption, TemplateWarning } from '@evenhand/api';
import { cite, type Rule, type Source } from '../../sources';
import type { Question } from '../types';

type More = Partial<Question>;

const asking =
  (kind: Question['kind'], usual: More = {}) =>
  (key: string, label: string, more: More = {}): Question => ({
    key,
    kind,
    label,
    ...usual,
    ...more,
  });

export const text = asking('text', { maxLength: 120 });
export const name = asking('text', { maxLength: 200 });
export const longText = asking('long_text', { maxLength: 2_000, accountDigits: 4 });
export const story = asking('long_text', { maxLength: 10_000 });
export const email = asking('email');
export const phone = asking('phone');
export const usState = asking('state');
export const zip = asking('zip');
export const money = asking('money');
export const date = asking('date');
export const pastDate = asking('date', { past: true });
export const yesNo = asking('yes_no');

type Labels = Record<string, string | Omit<FieldOption, 'value'>>;

const choosing =
  (kind: Question['kind'], usual: More = {}) =>
  (key: string, label: string, labels: Labels, more: More = {}): Question => {
    const options = Object.entries(labels).map(([value, option]) =>
      typeof option === 'string' ? { value, label: option } : { value, ...option },
    );
    return asking(kind, { ...usual, options })(key, label, more);
  };

export const choice = choosing('choice');
export const choices = choosing('choices', { optional: true });
export const responses = choosing('responses');

export const YES_NO_UNSURE = { yes: 'Yes', no: 'No', unsure: "I'm not sure" };

export const is = (field: string, ...values: (string | boolean)[]): FieldCondition => ({
  field,
  is: values,
});

export const answered = (field: string, given = true): FieldCondition => ({ field, given });

export const warn = (
  words: string,
  source?: Source,
  ...when: FieldCondition[]
): TemplateWarning => ({
  text: words,
  ...cite(source),
  when,
});

export const warnOf = (rule: Rule, ...when: FieldCondition[]): TemplateWarning =>
  warn(rule.text, rule, ...when);

export const onlyIf = (condition: FieldCondition, questions: Question[]): Question[] =>
  questions.map((question) => ({ ...question, when: [condition, ...(question.when ?? [])] }));
