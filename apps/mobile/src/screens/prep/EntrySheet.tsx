import { prepEntryInputSchema, type PrepEntry } from '@evenhand/api';
import { useState, type ReactNode } from 'react';
import { AppText, Button, Row, Sheet, TextField } from '../../components';
import { usePackEdits } from './usePackEdits';

const WORDING = {
  item: { label: 'What you need to do', removal: 'Take this step off your checklist?' },
  exhibit: {
    label: 'What it is',
    removal:
      'Remove this exhibit? Later ones get new numbers, so check any you have already marked.',
  },
  outline: {
    label: 'In your own words',
    removal: 'Remove your words? This line goes back to how it started.',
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
  const { write, erase } = usePackEdits();
  const [typed, setTyped] = useState(text ?? '');
  // Asked in place, since iOS cannot open a dialog beside a sheet.
  const [isRemoving, setIsRemoving] = useState(false);
  const { data: tidied, error } = prepEntryInputSchema.shape.text.safeParse(typed);

  const remove = () => {
    if (!isRemoving) return setIsRemoving(true);
    if (entryId) erase(entryId);
    onClose();
  };

  const finish = () => {
    if (error) return setIsRemoving(false);
    if (entryId && !tidied && !isRemoving) return setIsRemoving(true);
    if (tidied && tidied !== text) write(entryId, { kind, target, text: tidied });
    onClose();
  };

  return (
    <Sheet
      visible
      title={title}
      onClose={finish}
      footer={
        <Row>
          {entryId ? (
            <Button
              label={isRemoving ? 'Yes, remove' : 'Remove'}
              kind={isRemoving ? 'destructive' : 'destructiveTint'}
              fill
              onPress={remove}
            />
          ) : null}
          <Button
            label={isRemoving ? 'Keep' : 'Done'}
            kind={isRemoving ? 'tint' : 'brand'}
            fill
            onPress={finish}
          />
        </Row>
      }
    >
      {isRemoving ? (
        <AppText role="alert">{WORDING[kind].removal}</AppText>
      ) : (
        <>
          <TextField
            multiline
            label={WORDING[kind].label}
            hint={hint}
            autoFocus={!children}
            value={typed}
            onChange={setTyped}
            error={error?.issues[0]?.message}
          />
          {!tidied && children?.(setTyped)}
        </>
      )}
    </Sheet>
  );
};
