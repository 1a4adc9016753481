import {
  CASE_TYPES,
  caseInputSchema,
  formatCents,
  type Case,
  type Paper,
  type StateCode,
} from '@evenhand/api';
import { isDefending, type CaseFacts } from '@evenhand/law';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { typedCentsSchema } from '../../../components';
import { courtToday, NOT_IN_THE_FUTURE, typedDaySchema } from '../../deadlines/courtDates';

const typedDay = typedDaySchema.nullable().default(null);

export const caseFormSchema = caseInputSchema
  .omit({ updatedAt: true })
  .extend({
    type: z.enum(CASE_TYPES, 'Choose a type'),
    amountCents: typedCentsSchema,
    printsDate: z.boolean().nullable(),
    servedOn: typedDay,
    appearOn: typedDay,
    aroseOn: typedDay,
    filedOn: typedDay,
    hearingOn: typedDay,
    judgmentOn: typedDay,
  })
  .refine(({ type, role }) => type !== 'small_claims' || role, {
    path: ['role'],
    error: 'Choose your side',
  })
  .refine((values) => !(mayPrintDate(values) && values.printsDate && !values.appearOn), {
    path: ['appearOn'],
    error: 'Enter the date, or choose No above',
  })
  // A planned filing day would end the answer's reminders, and a late judgment day add time to appeal.
  .superRefine((values, context) => {
    for (const name of ['filedOn', 'judgmentOn'] as const) {
      if (values[name] && values[name] > courtToday(values))
        context.addIssue({ code: 'custom', path: [name], message: NOT_IN_THE_FUTURE });
    }
  });

export type CaseFormInput = z.input<typeof caseFormSchema>;
export type CaseFormOutput = z.output<typeof caseFormSchema>;

/** What each group of questions is given. `facts` holds the answers so far. */
export type QuestionsProps = {
  control: Control<CaseFormInput, unknown, CaseFormOutput>;
  facts: CaseFacts;
};

export const isInCourt = ({ type }: CaseFacts): boolean =>
  type === 'debt_lawsuit' || type === 'small_claims';

export const mayPrintDate = (facts: CaseFacts): boolean =>
  isDefending(facts) || facts.type === 'other';

const BLANK = caseInputSchema
  .omit({ title: true, type: true, state: true, updatedAt: true })
  .parse({});

const STARTS: Record<Paper['kind'], { type?: Case['type']; noun?: string }> = {
  summons: { type: 'debt_lawsuit', noun: 'Lawsuit' },
  default: { type: 'debt_lawsuit', noun: 'Lawsuit' },
  eviction: { type: 'other', noun: 'Eviction' },
  collection_letter: { type: 'other', noun: 'Collection letter' },
  contract: { type: 'contract' },
  unknown: {},
};

export const caseFromPaper = (paper: Paper, homeState?: StateCode): Partial<Case> => {
  const { kind, state, court, caseNumber, plaintiff, amountCents, appearOn } = paper;
  const { type, noun } = STARTS[kind];
  const { data: title } = caseInputSchema.shape.title.safeParse(
    noun && plaintiff && `${noun} from ${plaintiff}`,
  );
  return {
    title: title ?? noun,
    type,
    role: type === 'debt_lawsuit' ? 'defendant' : null,
    state: state ?? homeState,
    court,
    caseNumber,
    opposingParty: plaintiff,
    amountCents,
    // The time to answer is over by then, so the date on a default paper must not stand in for it.
    ...(kind === 'default' ? { hearingOn: appearOn, judgment: 'unknown' } : { appearOn }),
  };
};

export const toCaseForm = ({ id, createdAt, updatedAt, ...start }: Partial<Case>) => ({
  ...BLANK,
  ...start,
  title: start.title ?? '',
  amountCents: typeof start.amountCents === 'number' ? formatCents(start.amountCents) : '',
  printsDate: start.appearOn ? true : null,
});

/** The facts to count from while the form is being filled in. Null until it has a type and state. */
export const factsSoFar = ({ amountCents, ...typed }: CaseFormInput): CaseFacts | null => {
  const { data: known } = caseInputSchema.pick({ type: true, state: true }).safeParse(typed);
  if (!known || (known.type === 'small_claims' && !typed.role)) return null;
  const dayOf = (day: unknown) => typedDay.safeParse(day).data;
  return { ...typed, ...known, servedOn: dayOf(typed.servedOn), appearOn: dayOf(typed.appearOn) };
};

/** Drops the answers that a change of type or side has hidden, so that no date is counted from them. */
export const fromCaseForm = ({ printsDate, ...values }: CaseFormOutput, before?: Case) => {
  const wasServed = !before || isDefending(before);
  return {
    ...values,
    opposingParty: values.opposingParty || null,
    courtName: values.courtName || null,
    county: values.county || null,
    caseNumber: values.caseNumber || null,
    notes: values.notes || null,
    ...(wasServed && !isDefending(values) && { service: null, servedOn: null, judgment: null }),
    ...((!before || mayPrintDate(before)) &&
      !mayPrintDate(values) && { appearOn: null, appearTime: null }),
  };
};
