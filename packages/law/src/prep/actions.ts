import type { CaseInput, PrepAction } from '@evenhand/api';
import { link } from '../states/shorthand';

export const editCase = (field: keyof CaseInput, label: string): PrepAction => ({
  type: 'edit_case',
  field,
  label,
});

export const WRITE_ANSWER = {
  type: 'wizard',
  templateKind: 'answer',
  label: 'Write my answer',
} satisfies PrepAction;
export const WRITE_CLAIM = {
  type: 'wizard',
  templateKind: 'small_claims',
  label: 'Prepare my claim',
} satisfies PrepAction;
export const WRITE_DEMAND = {
  type: 'wizard',
  templateKind: 'demand_letter',
  label: 'Write a demand letter',
} satisfies PrepAction;
export const WRITE_VALIDATION = {
  type: 'wizard',
  templateKind: 'validation_letter',
  label: 'Write a validation letter',
} satisfies PrepAction;

export const ADD_DATE = {
  served: editCase('servedOn', 'Add the day of service'),
  printed: editCase('appearOn', 'Add the date on my papers'),
  filed: editCase('filedOn', 'Add the day I filed'),
  hearing: editCase('hearingOn', 'Add the hearing date'),
  judgment: editCase('judgmentOn', 'Add the judgment date'),
};

export const FIND_LEGAL_AID = link('Find free legal aid', 'https://www.usa.gov/legal-aid');
