import { useEffect, useEffectEvent, useState } from 'react';
import { TextField, type TextFieldProps } from '../../components';
import { findFormDraft, forgetFormDrafts, saveFormDraft } from '../../stores/formDraftStore';
import { useSessionStore } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';

type KeptTextFieldProps = TextFieldProps & {
  caseId?: string;
  /** Tells it from the case's other texts. */
  name: string;
};

/** A long text that comes back if the app was ended before it was saved or discarded. */
export const KeptTextField = ({ caseId, name, onChange, ...field }: KeptTextFieldProps) => {
  const key = `${caseId ?? 'new'}/${name}`;
  const [startedFrom] = useState(field.value ?? '');

  const restore = useEffectEvent(() => {
    const draft = findFormDraft(key);
    // Otherwise the text has been saved since, and the draft is the older of the two.
    if (draft?.startedFrom !== startedFrom || draft.entered.text === startedFrom) return;
    onChange(String(draft.entered.text));
    showToast('We kept the text you had not saved');
  });

  useEffect(() => {
    restore();
    return () => {
      // An expired session closes the form without asking.
      if (useSessionStore.getState().token) forgetFormDrafts((draft) => draft.key === key);
    };
  }, [key]);

  const keep = (text: string) => {
    onChange(text);
    saveFormDraft({ key, caseId, startedFrom, entered: { text } });
  };

  return <TextField multiline onChange={keep} {...field} />;
};
