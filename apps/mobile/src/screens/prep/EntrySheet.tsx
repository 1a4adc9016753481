import { prepEntryInputSchema } from '@evenhand/api';
import { useState, type ReactNode } from 'react';
import { Button, Row, Sheet, TextField } from '../../components';

type EntrySheetProps = {
  title: string;
  label: string;
  hint?: string;
  /** The text so far. */
  text?: string | null;
  onSave: (text: string) => void;
  onRemove?: () => unknown;
  onClose: () => void;
  /** Other ways to fill in the text. */
  children?: (setText: (text: string) => void) => ReactNode;
};

/** Takes an item, an exhibit or a line of the outline. Closing it saves, so a stray tap loses nothing. */
export const EntrySheet = ({
  title,
  text,
  onSave,
  onRemove,
  onClose,
  children,
  ...field
}: EntrySheetProps) => {
  const [typed, setTyped] = useState(text ?? '');
  const { data: tidied, error } = prepEntryInputSchema.shape.text.safeParse(typed);

  const remove = () => {
    onClose();
    onRemove?.();
  };

  const finish = () => {
    if (error) return;
    if (!tidied) return remove();
    if (tidied !== text) onSave(tidied);
    onClose();
  };

  return (
    <Sheet
      visible
      title={title}
      onClose={finish}
      footer={
        <Row>
          {onRemove && <Button label="Remove" kind="destructiveTint" fill onPress={remove} />}
          <Button label="Done" fill onPress={finish} />
        </Row>
      }
    >
      <TextField
        multiline
        autoFocus={!children}
        value={typed}
        onChange={setTyped}
        error={error?.issues[0]?.message}
        {...field}
      />
      {!tidied && children?.(setTyped)}
    </Sheet>
  );
};
