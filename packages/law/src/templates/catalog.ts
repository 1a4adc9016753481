import { STATE_NAMES, TEMPLATE_KINDS, type StateCode, type Template } from '@evenhand/api';
import { courtFor, isDefending, mustAttend, type CaseFacts } from '../deadlines/case-facts';
import type { TemplateVersion } from './types';
import { findVersion, TEMPLATE_VERSIONS } from './versions';

const KINDS: Record<Template['kind'], Pick<Template, 'name' | 'summary'>> = {
  answer: {
    name: 'Answer to a lawsuit',
    summary: 'Your written reply when you are sued over a debt or other money.',
  },
  small_claims: {
    name: 'Small claims filing',
    summary: 'Start a case for money that you are owed.',
  },
  demand_letter: {
    name: 'Demand letter',
    summary: 'Ask for a deposit, a refund, unpaid money or the cost of damage.',
  },
  validation_letter: {
    name: 'Debt validation letter',
    summary: 'Dispute a debt and ask the collector for proof.',
  },
  prep_pack: {
    name: 'Prep pack to print',
    summary: 'Your timeline, checklist, exhibit index and hearing outline.',
  },
};

const NOT_AN_ANSWER = 'This starts a new case. It is not an answer to the one against you.';

const availabilityOf = (
  version: TemplateVersion,
  facts: CaseFacts,
): Pick<Template, 'available' | 'note'> => {
  const { kind, states, closedCourts, warnsToAttend } = version;
  const stateName = STATE_NAMES[facts.state];
  if (!states.includes(facts.state)) {
    const hasItsOwn = TEMPLATE_VERSIONS.some(
      (each) => each.kind === kind && each.states.includes(facts.state),
    );
    return {
      available: false,
      note: hasItsOwn
        ? `This one is not for ${stateName}, which has its own.`
        : `Not available in ${stateName}. We have answers for Arizona, California, Florida, Illinois, New York and Texas. Ask the court clerk for an answer form today: your deadline still runs.`,
    };
  }
  if (isDefending(facts)) {
    const court = courtFor(facts);
    if (kind === 'small_claims') return { available: true, note: NOT_AN_ANSWER };
    if (kind === 'answer' && mustAttend(court) && !warnsToAttend)
      return { available: !closedCourts?.includes(court.key), note: court.response.text };
  }
  return { available: true, note: version.note ?? null };
};

const toTemplate = (version: TemplateVersion, facts: CaseFacts, blanks: string[]): Template => {
  const { code, kind, states, nextSteps, courtForm } = version;
  const steps = version.steps(
    states.find((state) => state === facts.state) ?? states[0] ?? facts.state,
  );
  return {
    code,
    version: version.version,
    kind,
    ...KINDS[kind],
    states,
    ...availabilityOf(version, facts),
    free: courtForm !== undefined && !blanks.includes(courtForm.blank ?? ''),
    steps: steps.map(({ questions, ...step }) => step),
    fields: steps.flatMap(({ key, questions }) =>
      questions.map((question) => ({ ...question, step: key })),
    ),
    nextSteps,
  };
};

/** The court forms that some template can fill. */
export const FILLABLE_FORMS = TEMPLATE_VERSIONS.flatMap(({ courtForm }) => courtForm?.blank ?? []);

/** The newest version of every template. `blanks` names the court forms that the server holds. */
export const listTemplates = (facts: CaseFacts, blanks: string[]): Template[] =>
  TEMPLATE_VERSIONS.filter((version) => version === findVersion(version.code)).map((version) =>
    toTemplate(version, facts, blanks),
  );

/** What to offer in a case: one template of each kind. Only the server can tell that a fillable form is free. */
export const templatesFor = (facts: CaseFacts): Template[] => {
  const all = listTemplates(facts, FILLABLE_FORMS);
  return TEMPLATE_KINDS.flatMap((kind) => {
    const ofKind = all.filter((template) => template.kind === kind);
    return ofKind.find(({ states }) => states.includes(facts.state)) ?? ofKind.slice(0, 1);
  });
};

type MadeWith = { templateCode: string; templateVersion?: number; state: StateCode };

/** The template that made a document. Null if this release is older than that version. */
export const templateOf = (
  { templateCode, templateVersion, state }: MadeWith,
  facts?: CaseFacts,
): Template | null => {
  const version = findVersion(templateCode, templateVersion);
  return version ? toTemplate(version, { type: 'other', ...facts, state }, FILLABLE_FORMS) : null;
};
