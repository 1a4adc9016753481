import type { Answer, GeneratedDocument, Template } from '@evenhand/api';
import { prefillAnswers, type WizardStep } from '@evenhand/law';
import { useState } from 'react';
import type { CaseFile } from '../../../services/sync/caseFiles';
import { useServices } from '../../../services/useServices';
import {
  findFormDraft,
  saveFormDraft,
  useFormDraftStore,
  type FormDraft,
} from '../../../stores/formDraftStore';
import { useProfile } from '../../account/useProfile';
import { courtToday } from '../../deadlines/courtDates';
import { useDocuments } from '../useDocuments';
import { draftKeyOf } from './drafts';
import { readAnswers } from './readAnswers';

const REVIEW = '(review)';

export type WizardSubject = { file: CaseFile; template: Template; correcting?: GeneratedDocument };

export const useWizard = ({ file, template, correcting }: WizardSubject) => {
  const { ids } = useServices();
  const caseId = file.case.id;
  const key = correcting?.id ?? draftKeyOf(caseId, template);
  const draft = useFormDraftStore(() => findFormDraft(key));
  const profile = useProfile().data;
  const documents = useDocuments().data?.filter((document) => document.caseId === caseId) ?? [];
  /** How often this step has been refused. Its errors show from the first time. */
  const [refusals, setRefusals] = useState(0);
  /** The steps as they were when the user left Review to edit one. */
  const [reviewed, setReviewed] = useState<string[]>([]);

  const today = courtToday(file.case);
  const earlier = documents.find(({ kind }) => kind !== 'prep_pack')?.answers;
  const known =
    correcting?.answers ??
    (profile && prefillAnswers(template, { case: file.case, profile, today, earlier }));
  const reading = readAnswers(template, { ...known, ...draft?.entered }, today);
  const { steps, errors } = reading;

  const stepKeys = [...steps.map((step) => step.key), REVIEW];
  const stepKey = draft?.stepKey ?? (correcting ? REVIEW : '');
  const position = Math.max(0, stepKeys.indexOf(stepKey));
  const step = steps[position];
  const isFaulty = ({ fields }: WizardStep) => fields.some((field) => field.key in errors);
  // After an edit, only the steps that it changed are shown again.
  const nextStep = steps
    .slice(position + 1)
    .find((later) => isFaulty(later) || !reviewed.includes(JSON.stringify(later)));

  const save = (change: Partial<FormDraft>) => {
    const before = findFormDraft(key);
    const documentId = before?.documentId ?? correcting?.id ?? ids.uuid();
    const entered = { ...before?.entered, ...change.entered };
    const saved = { ...before, key, caseId, documentId, ...change, entered };
    saveFormDraft(saved);
    return saved;
  };

  const open = (target?: WizardStep, refused = false) => {
    save({ stepKey: target?.key ?? REVIEW });
    setRefusals((count) => (refused ? count + 1 : 0));
  };

  return {
    ...reading,
    key,
    file,
    template,
    position,
    /** Undefined at Review. */
    step,
    refusals,
    isLastStep: !nextStep,
    /** What generating will replace, which may have been made by a try whose reply was lost. */
    existing: documents.find(({ id }) => id === (draft?.documentId ?? correcting?.id)),
    /** Another document of this template, which would be free to correct. */
    similar: correcting
      ? undefined
      : documents.find(({ templateCode }) => templateCode === template.code),

    enter: (fieldKey: string, answer: Answer) => void save({ entered: { [fieldKey]: answer } }),
    back: () => {
      setReviewed([]);
      open(steps[position - 1]);
    },
    next: () => (step && isFaulty(step) ? open(step, true) : open(nextStep)),
    edit: (target: WizardStep) => {
      setReviewed(steps.map((each) => JSON.stringify(each)));
      open(target, isFaulty(target));
    },
    /** Gives the document's ID, or goes to the first step that still has an error. */
    finish: () => {
      const faulty = steps.find(isFaulty);
      return faulty ? void open(faulty, true) : save({}).documentId;
    },
    becomeNewDocument: () => void save({ documentId: ids.uuid() }),
  };
};

export type Wizard = ReturnType<typeof useWizard>;
