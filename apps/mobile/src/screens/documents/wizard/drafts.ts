import type { Template } from '@evenhand/api';
import { askToConfirm } from '../../../stores/dialogStore';
import { forgetFormDrafts, useFormDraftStore } from '../../../stores/formDraftStore';

/** For a new document. Corrections to an existing one are kept under its ID. */
export const draftKeyOf = (caseId: string, { code }: Template) => `${caseId}/${code}`;

export const useIsStarted = () => {
  const drafts = useFormDraftStore((store) => store.drafts);
  return (key: string) =>
    drafts.some((draft) => draft.key === key && Object.keys(draft.entered).length > 0);
};

export const askToDiscard = async (key: string) => {
  const agreed = await askToConfirm({
    title: 'Discard what you entered?',
    message: 'Documents that you have already generated stay as they are.',
    confirmLabel: 'Discard',
    destructive: true,
  });
  if (agreed) forgetFormDrafts((draft) => draft.key === key);
};
