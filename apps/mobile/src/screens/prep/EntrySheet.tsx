import { prepEntryInputSchema, type PrepEntry } from '@evenhand/api';
import { useState, type ReactNode } from 'react';
import { Button, Row, Sheet } from '../../components';
import { askToConfirm } from '../../stores/dialogStore';
import { showFailureToast } from '../../stores/toastStore';
import { KeptTextField } from '../cases/KeptTextField';
import { usePack } from './PackProvider';
import { usePackEdits } from './usePackEdits';

const WORDING = {
  item: {
    label: 'What you need to do',
    removal: { title: 'Remove this step?', message: 'It comes off your checklist.' },
  },
  exhibit: {
    label: 'What it is',
    removal: {
      title: 'Remove this exhibit?',
      message: 'Later ones get new numbers, so check any you have already marked.',
    },
  },
  outline: {
    label: 'In your own words',
    removal: { title: 'Remove your words?', message: 'This line goes back to how it started.' },
  },
};

type EntrySheetProps = Pick<PrepEntry, 'target' | 'text'> & {
  kind: keyof typeof WORDING;
  /** Null until the user has written one. */
  entryId: string | null;
  title: string;
  hint?: string;
  onClose: () => void;
  /** Other ways to fill in the text. */
  children?: (setText: (text: string) => void) => ReactNode;
};

/** Closing it saves, so a stray tap loses nothing. */
export const EntrySheet = ({
  kind,
  target,
  entryId,
  text,
  title,
  hint,
  onClose,
  children,
}: EntrySheetProps) => {
  const { file } = usePack();
  const { write, erase } = usePackEdits();
  const [typed, setTyped] = useState(text ?? '');
  const { data: tidied, error } = prepEntryInputSchema.shape.text.safeParse(typed);
  const fault = error?.issues[0]?.message;
  const { label, removal } = WORDING[kind];

  const saveAndClose = () => {
    if (tidied && tidied !== text) write(entryId, { kind, target, text: tidied });
    onClose();
  };

  const remove = async (id: string) => {
    saveAndClose();
    const choices = { confirmLabel: 'Yes, remove', cancelLabel: 'Keep', destructive: true };
    if (await askToConfirm({ ...removal, ...choices })) erase(id);
  };

  const finish = () => {
    if (fault) return showFailureToast(fault);
    return entryId && !tidied ? remove(entryId) : saveAndClose();
  };

  return (
    <Sheet
      visible
      title={title}
      onClose={finish}
      footer={
        <Row>
          {entryId ? (
            <Button label="Remove" kind="destructiveTint" fill onPress={() => remove(entryId)} />
          ) : null}
          <Button label="Done" fill onPress={finish} />
        </Row>
      }
    >
      <KeptTextField
        caseId={file.case.id}
        name={entryId ?? `${kind}/${target}`}
        label={label}
        hint={hint}
        autoFocus={!children}
        value={typed}
        onChange={setTyped}
        error={fault}
      />
      {!typed.trim() && children?.(setTyped)}
    </Sheet>
  );
};
